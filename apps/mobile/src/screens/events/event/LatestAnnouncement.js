import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Section from '../../../components/layout/Section';
import { usePagedRead } from '../../../hooks/useRead';
import AnnouncementCard from './AnnouncementCard';

export default function LatestAnnouncement({ event }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [latest] = usePagedRead('listAnnouncements', { id: event.id }).items;
  if (!latest) return null;

  return (
    <Section
      title={t('events.announcements.title')}
      action={{
        label: t('common.seeAll'),
        onPress: () => navigation.navigate('Announcements', { eventId: event.id }),
      }}
    >
      <AnnouncementCard event={event} announcement={latest} lines={4} />
    </Section>
  );
}
