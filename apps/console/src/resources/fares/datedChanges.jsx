import { changeInForce, zoneOfNetwork } from '@bus-ticket-running/rules';
import { DateInput } from 'react-admin';
import { serverNow } from '../../api/client.js';
import { day, Pill } from '../../kit/index.js';

// What fares and ticket prices share: a change starts on a date, and the past stays on record.

export const isPlanned = (change) => Date.parse(change.startsAt) > serverNow();

/** @param history the changes of the same fare or price, earliest first */
export function ChangePill({ change, history }) {
  if (isPlanned(change)) return <Pill tone="info">Planned</Pill>;
  const isInForce = changeInForce(history, serverNow()) === change;
  return isInForce ? <Pill tone="good">In force</Pill> : <Pill>Past</Pill>;
}

export const StartsOnInput = ({ networkCode }) => (
  <DateInput
    source="startsOn"
    label="Starts on"
    helperText={`At 00:00 ${zoneOfNetwork(networkCode).name}. Empty starts it now.`}
  />
);

export const describeStart = (startsOn, networkCode) =>
  startsOn ? `from 00:00 ${zoneOfNetwork(networkCode).name} on ${day(startsOn)}` : 'from now';
