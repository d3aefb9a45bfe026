import { zoneOfPlace } from '@bus-ticket-running/rules';
import { useTranslation } from 'react-i18next';
import Card from '../../components/layout/Card';
import Row from '../../components/layout/Row';
import Text from '../../components/basics/Text';
import { useFormat } from '../../hooks/useFormat';
import { wordPeriod } from './eventWords';

export default function PackCard({ event }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!event.packDetails && !event.packFrom) return null;
  const period = event.packFrom && wordPeriod(event.packFrom, event.packUntil, zoneOfPlace(event), t, format);

  return (
    <Card label={t('events.pack.title')} style={{ gap: 6 }}>
      {period && <Row icon="bag-handle-outline" title={period.days} subtitle={period.hours} />}
      {event.packDetails && <Text>{event.packDetails}</Text>}
    </Card>
  );
}
