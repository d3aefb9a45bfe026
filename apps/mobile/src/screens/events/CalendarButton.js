import { useTranslation } from 'react-i18next';
import TaskButton from '../../components/TaskButton';
import { addToCalendar } from '../../services/calendar';
import { wordPlace } from './eventWords';

/** `startsAt` is the runner's own start, where their category has one. */
export default function CalendarButton({ event, startsAt, notes }) {
  const { t } = useTranslation();
  if (event.status !== 'upcoming' && event.status !== 'under_way') return null;
  const appointment = {
    id: event.id,
    title: event.name,
    startsAt: startsAt ?? event.startsAt,
    endsAt: event.endsAt,
    location: wordPlace(event, t),
    notes,
  };
  return (
    <TaskButton
      kind="secondary"
      size="small"
      icon="calendar-outline"
      label={t('events.detail.addToCalendar')}
      task={() => addToCalendar(appointment)}
      failure={t('events.detail.calendarFailed')}
    />
  );
}
