import { zoneOfPlace } from '@bus-ticket-running/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../../components/layout/Card';
import Line from '../../../components/layout/Line';
import Perforation from '../../../components/layout/Perforation';
import StatusPill from '../../../components/facts/StatusPill';
import Text from '../../../components/basics/Text';
import { useFormat } from '../../../hooks/useFormat';
import { useLargeText } from '../../../hooks/useLargeText';
import { useNow } from '../../../hooks/useNow';
import Cover from '../Cover';
import { ENTRY_TONES } from '../eventWords';
import { mainResultOf, startOfEntry, wordCategory } from './entryWords';

/** What comes next for an entry, or how it ended. */
function wordOutlook(entry, now, t, format) {
  const leftUntil = (instant) => ({ left: format.span(Math.max(0, Date.parse(instant) - now)) });
  if (entry.status === 'pending_payment') return t('events.mine.payWithin', leftUntil(entry.holdUntil));
  const isRanked = entry.status === 'finished' || (entry.status === 'confirmed' && entry.phoneResult > 0);
  if (isRanked) return mainResultOf(entry, t, format).value;
  const isAhead = entry.status === 'confirmed' && now < Date.parse(startOfEntry(entry));
  return isAhead ? t('events.mine.startsIn', leftUntil(startOfEntry(entry))) : wordCategory(entry, format);
}

export default function EntryCard({ entry }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isLarge = useLargeText();
  const navigation = useNavigation();
  const now = useNow();
  const { event, status } = entry;

  return (
    <Card onPress={() => navigation.navigate('Entry', { registrationId: entry.id })}>
      <Line>
        {!isLarge && <Cover event={event} style={styles.cover} />}
        <View style={styles.words}>
          <Text variant="strong" numberOfLines={isLarge ? 4 : 2}>
            {event.name}
          </Text>
          <Text variant="caption" tone="soft">
            {format.dateTime(startOfEntry(entry), zoneOfPlace(event))}
          </Text>
        </View>
      </Line>
      <Perforation />
      <Line spread wrap>
        <View style={styles.number}>
          <Text variant="heading" tone={entry.qrToken ? 'accent' : 'soft'} style={styles.bib}>
            {entry.qrToken ? entry.bib : entry.categoryCode}
          </Text>
          <Text variant="caption" tone="soft">
            {wordOutlook(entry, now, t, format)}
          </Text>
        </View>
        <StatusPill tone={ENTRY_TONES[status]} label={t(`events.statuses.${status}`)} />
      </Line>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { width: 76, height: 52, borderRadius: 12 },
  words: { flex: 1, gap: 2 },
  number: { flexShrink: 1 },
  bib: { letterSpacing: 1.5 },
});
