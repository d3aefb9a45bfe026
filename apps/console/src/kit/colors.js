export const colors = {
  page: '#0A0A0F',
  panel: '#13131A',
  card: '#1C1C26',
  control: '#242432',
  hairline: 'rgba(255,255,255,0.07)',
  outline: 'rgba(255,255,255,0.13)',
  fieldEdge: 'rgba(255,255,255,0.34)',
  accent: '#C9A84C',
  accentBright: '#E8C76B',
  onBright: '#0A0A0F',
  text: '#F0EFE8',
  muted: '#9997A0',
  good: '#34C97E',
  info: '#63A0DE',
  bad: '#E77777',
};

export const accentFade = `linear-gradient(100deg, ${colors.accent}, ${colors.accentBright})`;
export const cardFade = `linear-gradient(160deg, ${colors.card}, ${colors.panel})`;

/** What a status means, in colour. */
export const toneColors = {
  good: colors.good,
  info: colors.info,
  bad: colors.bad,
  warn: colors.accentBright,
  plain: colors.muted,
};
