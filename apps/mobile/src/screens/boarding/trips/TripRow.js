import { tripOutcome } from '@bus-ticket-running/rules';
import { useTranslation } from 'react-i18next';
import LedgerRow from '../../../components/money/LedgerRow';
import RouteBadge from '../../../components/facts/RouteBadge';
import RowGroup from '../../../components/layout/RowGroup';
import { useFormat } from '../../../hooks/useFormat';
import { rideValues, STATUS_TONES } from '../rideWords';

export default function TripRow({ trip, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const values = rideValues(trip, format);
  const isPaid = trip.status === 'paid';
  const points = trip.pointsEarned > 0 && t('boarding.points.earned', { points: trip.pointsEarned });
  const details = [
    t(`boarding.fare.short.${trip.basis}`),
    trip.companions > 0 && t('boarding.riders', { count: values.riders }),
  ];

  return (
    <RowGroup>
      <LedgerRow
        testID="trip"
        leading={<RouteBadge code={trip.routeCode} />}
        title={`${values.time} · ${values.network}`}
        subtitle={details.filter(Boolean).join(' · ')}
        amount={values.fare}
        amountTone={trip.status === 'refunded' ? 'soft' : 'plain'}
        note={isPaid ? points : t(`boarding.status.${tripOutcome(trip)}`)}
        noteTone={isPaid ? 'accent' : STATUS_TONES[trip.status]}
        onPress={onPress}
      />
    </RowGroup>
  );
}
