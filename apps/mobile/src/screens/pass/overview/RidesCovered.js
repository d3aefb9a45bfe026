import { riderFare } from '@bus-ticket-running/rules';
import { useTranslation } from 'react-i18next';
import Text from '../../../components/basics/Text';
import { useFormat } from '../../../hooks/useFormat';
import { useNetwork } from '../../../hooks/useNetworks';
import { useNow } from '../../../hooks/useNow';
import { usePendingFareIdr } from '../../boarding/offline/PendingFare';

/** A balance in rides, at this rider's fare. */
export default function RidesCovered({ networkCode, balanceIdr, concession, ...text }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const pendingIdr = usePendingFareIdr(networkCode);
  const network = useNetwork(networkCode);
  const fareIdr = network?.fareIdr && riderFare(network.fareIdr, network, concession, now);
  if (!fareIdr) return null;
  const rides = Math.floor((balanceIdr - pendingIdr) / fareIdr);
  return (
    <Text tone="soft" {...text}>
      {t(rides > 0 ? 'pass.wallet.rides' : 'pass.wallet.fare', {
        count: rides,
        rides: format.count(rides),
        fare: format.idr(fareIdr),
      })}
    </Text>
  );
}
