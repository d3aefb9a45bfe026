import { stateOfBooking, zoneOfPlace } from '@bus-ticket-running/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/buttons/Button';
import Card from '../../components/layout/Card';
import Fact from '../../components/facts/Fact';
import IconDisc from '../../components/basics/IconDisc';
import Loaded from '../../components/states/Loaded';
import Perforation from '../../components/layout/Perforation';
import QrTile from '../../components/facts/QrTile';
import Row from '../../components/layout/Row';
import RowGroup from '../../components/layout/RowGroup';
import Screen from '../../components/frame/Screen';
import StatusPill from '../../components/facts/StatusPill';
import Text from '../../components/basics/Text';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import CancelBooking from './CancelBooking';
import { BOOKING_TONES, wordParty, wordTotal } from './exploreWords';
import { RefundsOfPayment } from '../../components/money/RefundRows';
import { useBooking } from './useBookings';

const STATE_ICONS = {
  pending: 'time-outline',
  used: 'checkmark',
  cancelled: 'close',
  missed: 'calendar-outline',
};

export default function BookingScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const now = useNow(5000);
  const query = useBooking(params.bookingId);
  const state = query.data && stateOfBooking(query.data, now);
  const { paymentId, attractionId } = query.data ?? {};

  return (
    <Screen
      title={t('explore.booking.title')}
      footer={
        state === 'pending' && (
          <Button
            label={t('explore.booking.pay')}
            onPress={() => navigation.navigate('Checkout', { paymentId })}
          />
        )
      }
    >
      <Loaded query={query} skeleton={[400, 170]}>
        {(booking) => (
          <>
            <BookingFace booking={booking} state={state} />
            {state === 'cancelled' && paymentId && <RefundsOfPayment paymentId={paymentId} />}
            <BookingFacts booking={booking} />
            <RowGroup>
              <Row
                icon="compass-outline"
                title={t('explore.booking.seePlace')}
                onPress={() => navigation.navigate('Attraction', { attractionId })}
              />
              {paymentId && (
                <Row
                  icon="receipt-outline"
                  title={t('pass.tickets.seePayment')}
                  onPress={() => navigation.navigate('Payment', { paymentId })}
                />
              )}
            </RowGroup>
            {booking.canCancel && state !== 'missed' && <CancelBooking booking={booking} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function wordState(booking, state, t, format) {
  const zone = zoneOfPlace(booking);
  if (state === 'cancelled') return t(`explore.booking.cancelled.${booking.cancelReason ?? 'unpaid'}`);
  const instant = booking.usedAt ?? booking.holdUntil;
  return t(`explore.booking.help.${state}`, { time: instant && format.time(instant, zone) });
}

function BookingFace({ booking, state }) {
  const { t } = useTranslation();
  const format = useFormat();
  const tone = BOOKING_TONES[state];

  return (
    <Card style={styles.face}>
      <View style={styles.words}>
        <Text role="heading" aria-level={2} variant="heading" centered>
          {booking.attractionName}
        </Text>
        <StatusPill tone={tone} label={t(`explore.states.${state}`)} style={styles.pill} />
      </View>
      {state === 'confirmed' ? (
        <QrTile value={booking.qrToken} label={t('explore.booking.qr')} size={176} />
      ) : (
        <View style={styles.words}>
          <IconDisc name={STATE_ICONS[state]} tone={tone} size={72} />
        </View>
      )}
      <Text role="status" tone="soft" centered>
        {wordState(booking, state, t, format)}
      </Text>
      <Perforation />
      <View style={styles.words}>
        <Text variant="strong" tone={state === 'confirmed' ? 'accent' : 'plain'} centered>
          {format.day(booking.visitDate)}
        </Text>
        <Text tone="soft" centered>
          {wordParty(booking, t)}
        </Text>
      </View>
    </Card>
  );
}

function BookingFacts({ booking }) {
  const { t } = useTranslation();
  const format = useFormat();
  const zone = zoneOfPlace(booking);
  const total = wordTotal(booking, format);
  const wasPaidAndCancelled = booking.status === 'cancelled' && booking.qrToken !== null;
  return (
    <Card label={t('pass.details')}>
      <Fact label={t('explore.place.hours', { zone: zone.name })} value={booking.hours} />
      <Fact label={t('explore.booking.bookedAt')} value={format.dateTime(booking.createdAt, zone)} />
      <Fact label={t('explore.book.total')} value={total} />
      {wasPaidAndCancelled && (
        <Fact
          label={t('explore.cancel.refund')}
          value={booking.isRefunded ? total : t('explore.cancel.none')}
          tone={booking.isRefunded ? 'good' : 'plain'}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  face: { gap: 14, paddingVertical: 20 },
  words: { alignItems: 'center', gap: 2 },
  pill: { marginTop: 6 },
});
