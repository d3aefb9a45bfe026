import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Section from '../../../components/layout/Section';
import Shelf from '../../../components/layout/Shelf';
import { usePagedRead, useRead } from '../../../hooks/useRead';
import EntryCard from '../entry/EntryCard';
import { useEntries } from '../entry/useEntries';
import WaitingNotice from '../WaitingNotice';
import EventCard from './EventCard';

const MOST_SHOWN = 5;

/** A place on offer, the runner's next entry, and the next events that they have not entered. */
export default function HomeEvents() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [nextEntry] = useEntries().upcoming;
  const offers = useRead('listWaiting').data?.items.filter(({ status }) => status === 'offered');
  const events = usePagedRead('listEvents')
    .items.filter((event) => !event.myRegistration && event.status !== 'cancelled')
    .slice(0, MOST_SHOWN);
  const seeAll = (screen) => ({ label: t('common.seeAll'), onPress: () => navigation.navigate(screen) });

  return (
    <>
      {offers?.map((offer) => (
        <WaitingNotice key={offer.event.id} event={offer.event} waiting={offer} />
      ))}
      {nextEntry && (
        <Section title={t('events.mine.title')} action={seeAll('MyEvents')}>
          <EntryCard entry={nextEntry} />
        </Section>
      )}
      {events.length > 0 && (
        <Section title={t('events.list.next')} action={seeAll('Events')}>
          <Shelf>
            {events.map((event) => (
              <EventCard key={event.id} event={event} compact />
            ))}
          </Shelf>
        </Section>
      )}
    </>
  );
}
