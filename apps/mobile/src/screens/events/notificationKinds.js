import { zoneOfPlace } from '@bus-ticket-running/rules';
import { formatDuration } from '@bus-ticket-running/text';

const toEvent = ({ eventId }) => ['Event', { eventId }];
const toEntry = ({ registrationId }) => ['Entry', { registrationId }];

const atVenue = (data, name, format) => data[name] && format.dateTime(data[name], zoneOfPlace(data));
const timeOf = (name, deadlineName) => (data, format) => ({
  time: atVenue(data, name, format),
  deadline: atVenue(data, deadlineName, format),
});
const daysOf = ({ dates }, format) => ({ days: dates.map(format.day).join('; ') });
const ofLostPoints = ({ pointsLost }) => pointsLost > 0 && 'events.inbox.pointsLost';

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
    more: ({ fullRefundUntil }) => fullRefundUntil && 'events.inbox.fullRefund',
    values: timeOf('startsAt', 'fullRefundUntil'),
    target: toEntry,
  },
  event_end_changed: {
    icon: 'calendar-outline',
    tone: 'accent',
    words: 'events.inbox.newEnd',
    values: timeOf('endsAt'),
    target: toEvent,
  },
  event_venue_changed: {
    icon: 'location-outline',
    tone: 'accent',
    words: ({ venueName }) => `events.inbox.${venueName ? 'newVenue' : 'newUnnamedVenue'}`,
    target: toEvent,
  },
  event_pack_changed: {
    icon: 'calendar-outline',
    tone: 'accent',
    words: ({ packFrom }) => `events.inbox.${packFrom ? 'newPackDays' : 'newPackDetails'}`,
    values: timeOf('packFrom', 'packUntil'),
    target: toEntry,
  },
  event_distance_changed: {
    icon: 'flag-outline',
    tone: 'accent',
    words: 'events.inbox.newDistance',
    more: ({ cutOffMinutes }) => (cutOffMinutes ? 'events.inbox.cutOff' : 'events.inbox.noCutOff'),
    values: ({ distanceM, cutOffMinutes }, format) => ({
      distance: format.distance(distanceM),
      cutOff: formatDuration(cutOffMinutes * 60),
    }),
    target: toEvent,
  },
  waiting_list_cancelled: {
    icon: 'close-circle-outline',
    tone: 'bad',
    words: 'events.inbox.lineClosed',
    target: toEvent,
  },
  free_rides_cancelled: {
    icon: 'bus-outline',
    tone: 'bad',
    words: 'events.inbox.ridesWithdrawn',
    values: daysOf,
    target: toEntry,
  },
  free_rides_issued: {
    icon: 'bus-outline',
    tone: 'good',
    words: 'events.inbox.freeRides',
    values: daysOf,
    target: toEntry,
  },
  result_removed: {
    icon: 'trophy-outline',
    tone: 'soft',
    words: 'events.inbox.resultRemoved',
    more: ofLostPoints,
    target: toEntry,
  },
  result_published: {
    icon: 'trophy-outline',
    tone: 'accent',
    words: wordResult,
    more: ofLostPoints,
    values: ({ resultSec }) => ({ time: formatDuration(resultSec) }),
    target: toEntry,
  },
};
