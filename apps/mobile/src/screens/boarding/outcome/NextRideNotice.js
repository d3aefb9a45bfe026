import { findShortfallOfNextRide } from '@bus-ticket-running/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/buttons/Button';
import Notice from '../../../components/states/Notice';
import { useRides } from '../../../context/rides';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { networkOf } from '../../../utils/rides';

/** Warns, while there is still time, that the balance will not cover the last ride again. */
export default function NextRideNotice() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const now = useNow(60_000);
  const snapshot = useRides((rides) => rides.snapshot);
  const ride = useRides((rides) => rides.queued?.ride) ?? snapshot?.trips[0];
  // A debt has a notice of its own.
  if (!snapshot || !ride || snapshot.owedIdr > 0) return null;

  const shortfall = findShortfallOfNextRide(snapshot, networkOf(snapshot, ride), ride, now);
  if (!shortfall) return null;
  const { networkCode, amountIdr, moveFromNetworkCode: fromNetworkCode } = shortfall;
  const words = {
    network: format.network(networkCode),
    amount: format.idr(amountIdr),
    riders: 1 + ride.companions,
  };
  return (
    <Notice
      tone="accent"
      icon="wallet-outline"
      message={t(ride.companions > 0 ? 'boarding.next.groupShort' : 'boarding.next.short', words)}
    >
      {fromNetworkCode ? (
        <Button
          kind="secondary"
          size="small"
          label={t('boarding.next.move', { other: format.network(fromNetworkCode) })}
          onPress={() => navigation.navigate('MoveMoney', { fromNetworkCode })}
        />
      ) : (
        <Button
          kind="secondary"
          size="small"
          label={t('boarding.next.topUp', words)}
          onPress={() => navigation.navigate('TopUp', { networkCode, amountIdr })}
        />
      )}
    </Notice>
  );
}
