import { useTranslation } from 'react-i18next';
import Text from '../../../components/basics/Text';
import { useRides } from '../../../context/rides';
import { useFormat } from '../../../hooks/useFormat';

/** What an offline ride has yet to take off one network's balance, or off either. */
export const usePendingFareIdr = (networkCode) =>
  useRides(({ queued }) =>
    queued && (!networkCode || networkCode === queued.ride.networkCode) ? queued.ride.fareIdr : 0,
  );

export default function PendingFare({ networkCode, tone }) {
  const { t } = useTranslation();
  const format = useFormat();
  const fareIdr = usePendingFareIdr(networkCode);
  if (fareIdr === 0) return null;
  return <Text tone={tone}>{t('boarding.pending.fare', { fare: format.idr(fareIdr) })}</Text>;
}
