import { zoneOfPlace } from '@bus-ticket-running/rules';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/layout/Card';
import Text from '../../../components/basics/Text';
import { useFormat } from '../../../hooks/useFormat';

/** `lines` cuts the message short. */
export default function AnnouncementCard({ event, announcement, lines }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card style={{ gap: 4 }}>
      <Text variant="strong">{announcement.title ?? t(`events.announcements.${announcement.kind}`)}</Text>
      <Text numberOfLines={lines}>{announcement.message}</Text>
      <Text variant="caption" tone="faint">
        {format.dateTime(announcement.createdAt, zoneOfPlace(event))}
      </Text>
    </Card>
  );
}
