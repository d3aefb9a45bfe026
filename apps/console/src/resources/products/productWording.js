import { counted } from '../../kit/index.js';

export const PRODUCT_TYPES = { single: 'Single', day: 'Day', multi: 'Multi-ride' };

export const describeRides = ({ type, rides }) =>
  type === 'day' ? 'Unlimited rides' : counted(rides ?? 1, 'ride');

export const describeValidity = ({ validHours }) =>
  validHours > 24 && validHours % 24 === 0 ? counted(validHours / 24, 'day') : counted(validHours, 'hour');

export const describePayOff = ({ paysOffFromRides }) =>
  paysOffFromRides === null ? 'Never' : `From ${counted(paysOffFromRides, 'ride')}`;
