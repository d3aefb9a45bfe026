import { riderFare } from '@bus-ticket-running/rules';
import { useNetwork } from '../../../hooks/useNetworks';
import { useNow } from '../../../hooks/useNow';
import { useRead } from '../../../hooks/useRead';

/** Gives a function from a full fare to what this rider pays. */
export function useOwnFare(networkCode) {
  const network = useNetwork(networkCode);
  const concession = useRead('getPass').data?.concession;
  const now = useNow(60_000);
  return (fullFareIdr) => (network ? riderFare(fullFareIdr, network, concession, now) : fullFareIdr);
}
