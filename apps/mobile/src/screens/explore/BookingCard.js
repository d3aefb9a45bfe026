import { bookingPhase, stateOfBooking } from '@bus-ticket-running/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/layout/Card';
import Icon from '../../components/basics/Icon';
import Line from '../../components/layout/Line';
import Perforation from '../../components/layout/Perforation';
import StatusPill from '../../components/facts/StatusPill';
import Text from '../../components/basics/Text';
import { useFormat } from '../../hooks/useFormat';
import AttractionCover from './AttractionCover';
import { BOOKING_TONES, wordParty } from './exploreWords';

export const THUMBNAIL = { width: 56, height: 44, borderRadius: 12 };

export default function BookingCard({ booking, now }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { attractionName, scene, coverUrl } = booking;
  const state = stateOfBooking(booking, now);
  const isPast = bookingPhase(booking, now) === 'past';

  return (
    <Card onPress={() => navigation.navigate('Booking', { bookingId: booking.id })}>
      <Line>
        <AttractionCover name={attractionName} scene={scene} coverUrl={coverUrl} style={THUMBNAIL} />
        <View style={styles.words}>
          <Text variant="strong">{attractionName}</Text>
          <Text variant="caption" tone="soft">
            {wordParty(booking, t)}
          </Text>
        </View>
        <Icon name="qr-code-outline" tone={state === 'confirmed' ? 'accent' : 'faint'} />
      </Line>
      <Perforation />
      <Line spread wrap>
        <Text tone={isPast ? 'soft' : 'plain'} style={styles.date}>
          {format.day(booking.visitDate)}
        </Text>
        <StatusPill tone={BOOKING_TONES[state]} label={t(`explore.states.${state}`)} />
      </Line>
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, gap: 2 },
  date: { flexShrink: 1 },
});
