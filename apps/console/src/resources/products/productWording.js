import { counted, t } from '../../kit/index.js';

export const PRODUCT_TYPES = {
  single: t('products.single'),
  day: t('products.day'),
  multi: t('products.multiRide'),
};

export const describeRides = ({ type, rides }) =>
  type === 'day' ? t('products.unlimitedRides') : counted(rides ?? 1, 'ride');

export const describeValidity = ({ validHours }) =>
  validHours > 24 && validHours % 24 === 0 ? counted(validHours / 24, 'day') : counted(validHours, 'hour');

export const describePayOff = ({ paysOffFromRides }) =>
  paysOffFromRides === null
    ? t('products.never')
    : t('products.fromRides', { rides: counted(paysOffFromRides, 'ride') });
