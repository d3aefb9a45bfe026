import { TextLink } from '../../kit/index.js';

export const riderName = (name) => name ?? 'Unnamed rider';

export const RiderLink = ({ userId, name }) => (
  <TextLink to={`/riders/${userId}`}>{riderName(name)}</TextLink>
);
