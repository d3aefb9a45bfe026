import { zoneOfEvent } from '@bus-ticket-running/rules';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import Fact from '../../components/Fact';
import Text from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';

export default function PackCard({ event }) {
  const { t } = useTranslation();
  const format = useFormat();
  const zone = zoneOfEvent(event);
  if (!event.packDetails && !event.packFrom) return null;

  return (
    <Card label={t('events.pack.title')}>
      {event.packDetails && <Text>{event.packDetails}</Text>}
      {event.packFrom && (
        <>
          <Fact label={t('events.pack.from')} value={format.dateTime(event.packFrom, zone)} />
          <Fact label={t('events.pack.until')} value={format.dateTime(event.packUntil, zone)} />
        </>
      )}
    </Card>
  );
}
