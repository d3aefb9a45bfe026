import { changeInForce, zoneOfNetwork } from '@bus-ticket-running/rules';
import { DateInput } from 'react-admin';
import { serverNow } from '../../api/client.js';
import { day, Pill, t } from '../../kit/index.js';

// What fares and ticket prices share: a change starts on a date, and the past stays on record.

export const isPlanned = (change) => Date.parse(change.startsAt) > serverNow();

/** @param history the changes of the same fare or price, earliest first */
export function ChangePill({ change, history }) {
  if (isPlanned(change)) return <Pill tone="info">{t('fares.planned')}</Pill>;
  const isInForce = changeInForce(history, serverNow()) === change;
  return isInForce ? <Pill tone="good">{t('fares.inForce')}</Pill> : <Pill>{t('fares.past')}</Pill>;
}

export const StartsOnInput = ({ networkCode }) => (
  <DateInput
    source="startsOn"
    label={t('fares.startsOn')}
    helperText={t('fares.startsOnHelp', { zone: zoneOfNetwork(networkCode).name })}
  />
);

export const describeStart = (startsOn, networkCode) =>
  startsOn
    ? t('fares.fromDate', { zone: zoneOfNetwork(networkCode).name, startsOn: day(startsOn) })
    : t('fares.fromNow');
