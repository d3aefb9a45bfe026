import { useTranslation } from 'react-i18next';
import Text from '../../components/Text';
import { useRides } from '../../context/rides';
import { useFormat } from '../../hooks/useFormat';

/** Stands under a balance that an offline ride has yet to come off. `networkCode` limits it to one. */
export default function PendingFare({ networkCode, tone }) {
  const { t } = useTranslation();
  const format = useFormat();
  const ride = useRides((rides) => rides.queued?.ride);
  if (!ride?.fareIdr || (networkCode && networkCode !== ride.networkCode)) return null;
  return <Text tone={tone}>{t('boarding.pending.fare', { fare: format.idr(ride.fareIdr) })}</Text>;
}
