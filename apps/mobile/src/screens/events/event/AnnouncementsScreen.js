import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/states/EmptyState';
import Loaded from '../../../components/states/Loaded';
import PagedList from '../../../components/layout/PagedList';
import Screen from '../../../components/frame/Screen';
import Text from '../../../components/basics/Text';
import { usePagedRead, useRead, useWatch } from '../../../hooks/useRead';
import AnnouncementCard from './AnnouncementCard';

export default function AnnouncementsScreen({ route: { params } }) {
  const { t } = useTranslation();
  const query = useRead('getEvent', { id: params.eventId });
  const list = usePagedRead('listAnnouncements', { id: params.eventId }, { staleTime: 0 });
  useWatch('events', params.eventId);

  return (
    <Screen title={t('events.announcements.title')} scroll={!query.data}>
      <Loaded query={query} showAge={false}>
        {(event) => (
          <PagedList
            list={list}
            header={
              <Text variant="strong" tone="soft" style={{ paddingHorizontal: 4 }}>
                {event.name}
              </Text>
            }
            renderItem={(announcement) => <AnnouncementCard event={event} announcement={announcement} />}
            empty={
              <EmptyState
                icon="megaphone-outline"
                title={t('events.announcements.empty')}
                message={t('events.announcements.emptyHelp')}
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
