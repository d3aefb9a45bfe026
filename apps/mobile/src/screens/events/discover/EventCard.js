import { networkOfCity, zoneOfPlace } from '@bus-ticket-running/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../../components/layout/Card';
import Icon from '../../../components/basics/Icon';
import Line from '../../../components/layout/Line';
import StatusPill from '../../../components/facts/StatusPill';
import Text from '../../../components/basics/Text';
import { useFormat } from '../../../hooks/useFormat';
import { useLargeText } from '../../../hooks/useLargeText';
import { colors } from '../../../styles/colors';
import { radii } from '../../../styles/metrics';
import Cover from '../Cover';
import DateTile from '../DateTile';
import { pillOfEvent, wordFee, wordPeriod, wordPlace } from '../eventWords';

function wordLowestFee({ categories }, t, format) {
  const fees = categories.map((category) => category.feeIdr);
  const [lowest, highest] = [Math.min(...fees), Math.max(...fees)];
  return lowest === highest ? wordFee(lowest, t, format) : t('events.list.from', { fee: format.idr(lowest) });
}

/** `compact` is the smaller card of Home's shelf. */
export default function EventCard({ event, compact }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isLarge = useLargeText();
  const navigation = useNavigation();
  const linesUpTo = (most) => (isLarge ? undefined : compact ? 1 : most);
  const { days } = wordPeriod(event.startsAt, event.endsAt, zoneOfPlace(event), t, format);

  return (
    <Card
      onPress={() => navigation.navigate('Event', { eventId: event.id })}
      style={[styles.card, compact && styles.compact]}
    >
      <Cover event={event} style={styles.cover}>
        <DateTile event={event} />
        <View style={styles.pillGround}>
          <StatusPill {...pillOfEvent(event, t)} />
        </View>
      </Cover>
      <View style={styles.words}>
        <Text variant={compact ? 'strong' : 'heading'} numberOfLines={linesUpTo(3)}>
          {event.name}
        </Text>
        <Text tone="soft" numberOfLines={linesUpTo(2)}>
          {event.kind === 'challenge' && `${t('events.kinds.challenge')} · `}
          {days}
        </Text>
        <Text tone="soft" numberOfLines={linesUpTo(1)}>
          {wordPlace(event, t)}
        </Text>
        {!compact && (
          <Line spread wrap style={styles.offer}>
            <Line wrap gap={6} style={styles.codes}>
              {event.categories.map(({ code }) => (
                <Text key={code} variant="tag" style={styles.code}>
                  {code}
                </Text>
              ))}
            </Line>
            <Text variant="bodyStrong" tone="accent">
              {wordLowestFee(event, t, format)}
            </Text>
          </Line>
        )}
        {!compact && event.freeRides && (
          <Line gap={6} style={styles.perk}>
            <Icon name="bus-outline" tone="good" size={16} />
            <Text variant="caption" tone="good" style={styles.codes}>
              {t('events.list.freeRides', { network: format.network(networkOfCity(event.city)) })}
            </Text>
          </Line>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  compact: { width: 264 },
  cover: {
    aspectRatio: 2.3,
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignItems: 'flex-start',
    padding: 12,
  },
  // A tint alone cannot be read over a photo.
  pillGround: { flexShrink: 1, borderRadius: radii.pill, backgroundColor: colors.page },
  words: { padding: 16, paddingTop: 14, gap: 2 },
  offer: { marginTop: 10 },
  codes: { flexShrink: 1 },
  code: {
    paddingHorizontal: 9,
    paddingVertical: 5,
    borderRadius: 8,
    overflow: 'hidden',
    backgroundColor: colors.control,
  },
  perk: { marginTop: 8 },
});
