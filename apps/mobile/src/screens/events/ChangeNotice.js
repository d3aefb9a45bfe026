import { zoneOfPlace } from '@bus-ticket-running/rules';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/states/Notice';
import { useFormat } from '../../hooks/useFormat';

/** Says that an event was cancelled, or that it is still to come on a new date. `more` follows a cancellation. */
export default function ChangeNotice({ event, more }) {
  const { t } = useTranslation();
  const format = useFormat();
  const zone = zoneOfPlace(event);

  if (event.status === 'cancelled') {
    return (
      <Notice
        tone="bad"
        title={t('refusals.event_cancelled')}
        message={[event.cancelMessage, more].filter(Boolean).join('\n')}
      />
    );
  }
  if (!event.postponedFrom || event.status !== 'upcoming') return null;
  return (
    <Notice
      tone="accent"
      icon="calendar-outline"
      title={t('events.detail.postponed')}
      message={t('events.detail.postponedFrom', {
        from: format.dateTime(event.postponedFrom, zone),
        to: format.dateTime(event.startsAt, zone),
      })}
    />
  );
}
