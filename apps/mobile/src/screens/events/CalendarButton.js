import { MINUTE_MS, toIso } from '@bus-ticket-running/rules';
import { useTranslation } from 'react-i18next';
import TaskButton from '../../components/buttons/TaskButton';
import { addToCalendar } from '../../services/device/calendar';
import { wordPlace } from './eventWords';

const OPENING_MS = 30 * MINUTE_MS;

function AppointmentButton({ appointment, ...button }) {
  const { t } = useTranslation();
  return (
    <TaskButton
      kind="secondary"
      size="small"
      task={() => addToCalendar(appointment)}
      failure={t('events.detail.calendarFailed')}
      {...button}
    />
  );
}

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
    <AppointmentButton
      icon="calendar-outline"
      label={t('events.detail.addToCalendar')}
      appointment={appointment}
    />
  );
}

/** The calendar does the reminding, since nothing reaches the app while it is closed. */
export function OpeningReminder({ event }) {
  const { t } = useTranslation();
  const appointment = {
    id: `${event.id}-opening`,
    title: t('events.detail.openingOf', { name: event.name }),
    startsAt: event.registrationOpensAt,
    endsAt: toIso(Date.parse(event.registrationOpensAt) + OPENING_MS),
    location: t('common.appName'),
  };
  return (
    <AppointmentButton
      icon="alarm-outline"
      label={t('events.detail.remindOfOpening')}
      appointment={appointment}
    />
  );
}
