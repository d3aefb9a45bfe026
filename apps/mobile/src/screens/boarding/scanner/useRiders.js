import { findTransferringParty } from '@bus-ticket-running/rules';
import { useState } from 'react';
import { useRides } from '../../../context/rides';
import { useNow } from '../../../hooks/useNow';
import { networkOf } from '../../../utils/rides';

/**
 * How many `companions` a scan is for. Unless the rider chooses, it is the last ride's `party`, for as long
 * as that transfers free. A party's scan has an `expectedFareIdr`, so that it never pays again unasked.
 */
export function useRiders() {
  const now = useNow();
  const snapshot = useRides((rides) => rides.snapshot);
  const [chosen, setCompanions] = useState();
  const last = snapshot?.trips.find(({ deviceId }) => deviceId === snapshot.deviceId);
  const transferring = last && findTransferringParty(snapshot, networkOf(snapshot, last), last, now);
  const companions = chosen ?? transferring?.companions ?? 0;
  const party = transferring?.companions === companions ? transferring : undefined;
  return { companions, setCompanions, party, expectedFareIdr: party?.fareIdr };
}
