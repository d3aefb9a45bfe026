import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AgeNote from '../../../components/states/AgeNote';
import Card from '../../../components/layout/Card';
import Loaded from '../../../components/states/Loaded';
import Screen from '../../../components/frame/Screen';
import Section from '../../../components/layout/Section';
import Text from '../../../components/basics/Text';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { useRead, useWatch } from '../../../hooks/useRead';
import ChangeNotice from '../ChangeNotice';
import { wordRefundTerms } from '../eventWords';
import PackCard from '../PackCard';
import WaitingNotice from '../WaitingNotice';
import CategoryCard from './CategoryCard';
import CourseSection from './CourseSection';
import EventAction from './EventAction';
import EventSummary from './EventSummary';
import GettingThere from './GettingThere';
import LatestAnnouncement from './LatestAnnouncement';

export default function EventScreen({ route: { params } }) {
  const { t } = useTranslation();
  const query = useRead('getEvent', { id: params.eventId }, { staleTime: 0 });
  useWatch('events', params.eventId);

  if (query.data) return <EventDetail key={params.eventId} query={query} />;
  return (
    <Screen title={t('events.one')}>
      <Loaded query={query} skeleton={[180, 140, 100, 100]} />
    </Screen>
  );
}

/** The choice is made once, so that it never moves under a thumb as places go. */
function useChosenCategory({ categories, myRegistration, myWaiting }) {
  const [code, choose] = useState(
    (myRegistration ?? myWaiting)?.categoryCode ?? categories.find((category) => category.canRegister)?.code,
  );
  return [categories.find((category) => category.code === code) ?? categories[0], choose];
}

function EventDetail({ query }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const event = query.data;
  const [chosen, choose] = useChosenCategory(event);
  const hasFees = event.categories.some((category) => category.feeIdr > 0);
  const isAhead = event.status === 'upcoming' || event.status === 'under_way';

  return (
    <Screen title={t(`events.kinds.${event.kind}`)} footer={<EventAction event={event} category={chosen} />}>
      <AgeNote query={query} />
      <ChangeNotice event={event} more={hasFees && t('events.detail.entrantsRefunded')} />
      {event.myWaiting && <WaitingNotice event={event} waiting={event.myWaiting} />}
      <EventSummary event={event} category={chosen} />
      <Section title={t('events.detail.categories')}>
        <View role="radiogroup" aria-label={t('events.detail.categories')} style={styles.categories}>
          {event.categories.map((category) => (
            <CategoryCard
              key={category.code}
              event={event}
              category={category}
              chosen={category === chosen}
              onPress={() => choose(category.code)}
            />
          ))}
        </View>
      </Section>
      {chosen.hasCourse && <CourseSection eventId={event.id} category={chosen} />}
      <LatestAnnouncement event={event} />
      {event.description && (
        <Card label={t('events.detail.about')}>
          <Text>{event.description}</Text>
        </Card>
      )}
      {isAhead && <GettingThere event={event} />}
      {isAhead && <PackCard event={event} />}
      {isAhead && hasFees && (
        <Card label={t('events.refunds.title')}>
          <Text>{wordRefundTerms(event, now, t, format)}</Text>
          <Text variant="caption" tone="soft">
            {t('events.refunds.ifCalledOff')}
          </Text>
        </Card>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  categories: { gap: 10 },
});
