import { DAY_MS, HOUR_MS, MINUTE_MS } from '@bus-ticket-running/rules';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useHomeZone } from '../../hooks/useMe';
import { useNow } from '../../hooks/useNow';

export const nameOf = (person, t) => person.displayName ?? t('community.people.unnamed');

/** How long ago, in its largest unit, and after a week the date. */
export function useAge(instant) {
  const { t } = useTranslation();
  const format = useFormat();
  const zone = useHomeZone();
  const ageMs = useNow(MINUTE_MS) - Date.parse(instant);
  if (ageMs >= 7 * DAY_MS) return format.date(instant, zone);
  const unitMs = [DAY_MS, HOUR_MS, MINUTE_MS].find((unit) => ageMs >= unit);
  return unitMs ? t('community.ago', { age: format.span(ageMs - (ageMs % unitMs)) }) : t('community.justNow');
}
