import { zoneOfCity } from '@bus-ticket-running/rules';
import { formatDuration } from '@bus-ticket-running/text';

const toEvent = ({ eventId }) => ['Event', { eventId }];
const toEntry = ({ registrationId }) => ['Entry', { registrationId }];

const timeOf = (name) => (data, format) => ({ time: format.dateTime(data[name], zoneOfCity(data.city)) });

const cancellation = (words) => ({
  icon: 'close-circle-outline',
  tone: 'bad',
  words: ({ refundIdr }) => (refundIdr > 0 ? `${words}Refunded` : words),
  values: ({ refundIdr }, format) => ({ refund: format.idr(refundIdr) }),
  target: toEntry,
});

function wordResult({ status, resultSec, resultSource, points }) {
  if (status !== 'finished') return `events.inbox.results.${status}`;
  if (resultSource !== 'phone')
    return points > 0 ? 'events.inbox.finishedWithPoints' : 'events.inbox.results.finished';
  return `events.inbox.${resultSec === null ? 'goalReached' : 'finishedByPhone'}${points > 0 ? 'WithPoints' : ''}`;
}

export const eventKinds = {
  registration_confirmed: {
    icon: 'ribbon-outline',
    tone: 'good',
    words: 'events.inbox.confirmed',
    target: toEntry,
  },
  registration_cancelled: cancellation('events.inbox.entryCancelled'),
  event_cancelled: cancellation('events.inbox.eventCancelled'),
  place_offered: {
    icon: 'hourglass-outline',
    tone: 'accent',
    words: 'events.inbox.offered',
    values: timeOf('offerUntil'),
    target: toEvent,
  },
  offer_lapsed: { icon: 'hourglass-outline', tone: 'soft', words: 'events.inbox.lapsed', target: toEvent },
  event_announcement: {
    icon: 'megaphone-outline',
    tone: 'info',
    words: 'events.inbox.announcement',
    target: ({ eventId }) => ['Announcements', { eventId }],
  },
  event_postponed: {
    icon: 'calendar-outline',
    tone: 'accent',
    words: ({ message }) => (message ? 'events.inbox.postponed' : 'events.inbox.moved'),
    values: timeOf('startsAt'),
    target: toEntry,
  },
  free_rides_issued: {
    icon: 'bus-outline',
    tone: 'good',
    words: 'events.inbox.freeRides',
    values: ({ dates }, format) => ({ days: dates.map(format.day).join('; ') }),
    target: toEntry,
  },
  result_published: {
    icon: 'trophy-outline',
    tone: 'accent',
    words: wordResult,
    values: ({ resultSec }) => ({ time: formatDuration(resultSec) }),
    target: toEntry,
  },
};
