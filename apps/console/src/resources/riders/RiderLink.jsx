import { say, TextLink } from '../../kit/index.js';

export const riderName = (name) => name ?? say('Unnamed rider', 'Penumpang tanpa nama');

export const RiderLink = ({ userId, name }) => (
  <TextLink to={`/riders/${userId}`}>{riderName(name)}</TextLink>
);
