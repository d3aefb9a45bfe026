import { t, TextLink } from '../../kit/index.js';

export const riderName = (name) => name ?? t('riders.unnamedRider');

export const RiderLink = ({ userId, name }) => (
  <TextLink to={`/riders/${userId}`}>{riderName(name)}</TextLink>
);
