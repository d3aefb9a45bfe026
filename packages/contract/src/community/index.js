import { peopleEndpoints } from './peopleEndpoints.js';
import { postEndpoints } from './postEndpoints.js';

export * from './schemas.js';

export const communityEndpoints = { ...peopleEndpoints, ...postEndpoints };

export const communityRefusals = {
  own_post: 422,
  block_self: 422,
  unblock_first: 409,
  run_is_private: 422,
};
