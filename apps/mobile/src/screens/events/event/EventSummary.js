import { zoneOfPlace } from '@bus-ticket-running/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Row from '../../../components/layout/Row';
import RowGroup from '../../../components/layout/RowGroup';
import Text from '../../../components/basics/Text';
import { useFormat } from '../../../hooks/useFormat';
import { radii } from '../../../styles/metrics';
import CalendarButton, { OpeningReminder } from '../CalendarButton';
import Cover from '../Cover';
import { howRunsCount, opensLater, wordPeriod, wordPlace, wordRanked } from '../eventWords';

/** The cover, the name, when and where. `category` is the one in view. */
export default function EventSummary({ event, category }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const zone = zoneOfPlace(event);
  const { days, hours } = wordPeriod(event.startsAt, event.endsAt, zone, t, format);
  const finishers = event.categories.reduce((sum, each) => sum + each.finishers, 0);
  const takesEntries = event.whyNotOpen === null || event.whyNotOpen === 'full';
  const ownCategory = event.categories.find(({ code }) => code === event.myRegistration?.categoryCode);

  return (
    <>
      <Cover event={event} style={styles.cover} />
      <View style={styles.words}>
        <Text role="heading" aria-level={2} variant="title">
          {event.name}
        </Text>
        {event.organiserName && (
          <Text tone="soft">{t('events.detail.by', { name: event.organiserName })}</Text>
        )}
      </View>
      <RowGroup>
        <Row icon="calendar-outline" title={days} subtitle={hours} />
        <Row icon="location-outline" title={wordPlace(event, t)} />
        {event.status !== 'ended' && event.status !== 'cancelled' && (
          <Row
            icon="stopwatch-outline"
            title={t(`events.runs.${howRunsCount(event)}.title`)}
            subtitle={t(`events.runs.${howRunsCount(event)}.brief`)}
          />
        )}
        {opensLater(event) && (
          <Row
            icon="time-outline"
            title={t('events.detail.opens')}
            subtitle={format.dateTime(event.registrationOpensAt, zone)}
          />
        )}
        {takesEntries && (
          <Row
            icon="time-outline"
            title={t('events.detail.closes')}
            subtitle={format.dateTime(event.registrationClosesAt, zone)}
          />
        )}
        {(finishers > 0 || event.status === 'under_way' || event.status === 'ended') && (
          <Row
            icon="podium-outline"
            title={t('events.board.title')}
            subtitle={finishers > 0 && wordRanked(event, finishers, t, format)}
            onPress={() =>
              navigation.navigate('Leaderboard', { eventId: event.id, categoryCode: category.code })
            }
          />
        )}
      </RowGroup>
      {opensLater(event) && <OpeningReminder event={event} />}
      <CalendarButton event={event} startsAt={ownCategory?.startsAt} />
    </>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 2, borderRadius: radii.card },
  words: { gap: 2, paddingHorizontal: 4 },
});
