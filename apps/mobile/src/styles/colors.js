export const colors = {
  page: '#0A0A0F',
  panel: '#13131A',
  card: '#1C1C26',
  control: '#242432',
  hairline: 'rgba(255,255,255,0.07)',
  hairlineStrong: 'rgba(255,255,255,0.13)',
  fieldEdge: 'rgba(255,255,255,0.34)',
  scrim: 'rgba(0,0,0,0.66)',
  accent: '#C9A84C',
  accentBright: '#E8C76B',
  paper: '#FFFFFF',
  print: '#000000',
};

/** What text and icons are drawn in, by the `tone` that components take. */
export const inks = {
  plain: '#F0EFE8',
  soft: '#9997A0',
  faint: '#8C8A96',
  accent: colors.accentBright,
  good: '#34C97E',
  info: '#63A0DE',
  bad: '#E77777',
  onAccent: '#000000',
  onAccentSoft: '#3A2F0E',
};

/** The wash behind a pill, a notice or an icon of the same tone. */
export const tints = {
  soft: 'rgba(255,255,255,0.06)',
  accent: 'rgba(201,168,76,0.15)',
  good: 'rgba(52,201,126,0.15)',
  info: 'rgba(99,160,222,0.15)',
  bad: 'rgba(231,119,119,0.15)',
};

/** The solid grounds of a proof of boarding: bright enough for sunlight, with black on them. */
export const signals = { paid: '#2EE583', pending: '#6FD0FF' };

export const fades = {
  card: [colors.card, colors.panel],
  accent: [colors.accent, colors.accentBright],
};
