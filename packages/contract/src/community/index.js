import { peopleEndpoints } from './peopleEndpoints.js';
import { postEndpoints } from './postEndpoints.js';

export * from './schemas.js';

export const communityEndpoints = { ...peopleEndpoints, ...postEndpoints };

export const communityRefusals = {
  bad_image: 422,
  image_too_large: 413,
  follow_self: 422,
  following_too_many: 409,
  own_post: 422,
  block_self: 422,
  unblock_first: 409,
  run_is_private: 422,
};
