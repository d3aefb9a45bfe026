/** By the `reason` of a row of the points ledger. */
export const REASON_ICONS = {
  trip: 'bus-outline',
  run: 'walk-outline',
  event: 'medal-outline',
  redeem: 'gift-outline',
  booking: 'ticket-outline',
  refund: 'arrow-undo-outline',
};

export const STATUS_LOOKS = {
  requested: { icon: 'checkmark', tone: 'accent' },
  issued: { icon: 'checkmark', tone: 'good' },
  shipped: { icon: 'cube-outline', tone: 'info' },
  cancelled: { icon: 'arrow-undo-outline', tone: 'soft' },
};

/** A figure of a badge's measure, with its unit if it has one. */
export const wordFigure = ({ measure }, figure, format) =>
  measure === 'km_run' ? format.distance(figure * 1000) : format.count(figure);

/** What earns a badge, worded from its rule so that the two cannot disagree. */
export const wordRule = (badge, t, format) =>
  t(`rewards.rules.${badge.measure}`, {
    count: badge.threshold,
    goal: wordFigure(badge, badge.threshold, format),
  });
