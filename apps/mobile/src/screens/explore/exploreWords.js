export const CATEGORY_ICONS = {
  cultural: 'flower-outline',
  adventure_park: 'rocket-outline',
  activity: 'trail-sign-outline',
};

export const BOOKING_TONES = {
  pending: 'accent',
  confirmed: 'good',
  used: 'info',
  cancelled: 'bad',
  missed: 'soft',
};

export const wordKind = ({ category, city }, t) =>
  `${t(`explore.categories.${category}`)} · ${t(`common.cities.${city}`)}`;

export const wordTotal = ({ paidWith, total }, format) =>
  paidWith === 'money' ? format.idr(total) : format.points(total);

/** `Rp50,000 or 500 points`, or the one that there is. */
export function wordPrices({ priceIdr, pricePoints }, t, format) {
  const money = priceIdr !== null && format.idr(priceIdr);
  const points = pricePoints !== null && format.points(pricePoints);
  return money && points ? t('explore.eitherPrice', { money, points }) : money || points;
}

export function wordLowestPrices({ fromIdr, fromPoints }, t, format) {
  const price = wordPrices({ priceIdr: fromIdr, pricePoints: fromPoints }, t, format);
  return price ? t('explore.from', { price }) : t('explore.notOnSale');
}

export const wordParty = ({ offerName, qty }, t) => `${offerName} · ${t('explore.people', { count: qty })}`;
