import { zoneOfPlace } from '@bus-ticket-running/rules';
import { formatDateTime, formatDistance } from '@bus-ticket-running/text';
import { Pill } from '../../kit/index.js';

export const KIND_NAMES = { race: 'Race', challenge: 'Challenge' };
export const DETAIL_NAMES = {
  bibName: 'Name on the BIB',
  birthDate: 'Birth date',
  gender: 'Gender',
  bloodType: 'Blood type',
};
export const RESULT_NAMES = { finished: 'Finished', dnf: 'DNF', dns: 'DNS', disqualified: 'Disqualified' };
export const SOURCE_NAMES = { official: 'Official', phone: 'Phone' };
export const ENTRY_STATUS_NAMES = {
  pending_payment: 'Paying',
  confirmed: 'Confirmed',
  ...RESULT_NAMES,
  cancelled: 'Cancelled',
};

const ENTRY_TONES = { pending_payment: 'warn', confirmed: 'good', finished: 'info', cancelled: 'bad' };
const EVENT_STATES = {
  draft: ['plain', 'Draft'],
  open: ['good', 'Open'],
  registration_not_open: ['info', 'Opens later'],
  registration_closed: ['info', 'Entries closed'],
  full: ['warn', 'Full'],
  under_way: ['good', 'Under way'],
  ended: ['plain', 'Ended'],
  cancelled: ['bad', 'Cancelled'],
};

/** An instant on the clock at the venue of `place`, an event or an entry. */
export const atVenue = (instant, place) => instant && formatDateTime(instant, zoneOfPlace(place), 'en');
export const km = (distanceM) => formatDistance(distanceM, 'en');
export const runnerName = (name) => name ?? 'Unnamed runner';
export const categoryChoices = (event) => event.categories.map(({ code }) => ({ id: code, name: code }));

export function EventPill({ event: { status, whyNotOpen } }) {
  const [tone, name] = EVENT_STATES[status === 'upcoming' ? (whyNotOpen ?? 'open') : status];
  return <Pill tone={tone}>{name}</Pill>;
}

export const EntryPill = ({ status }) => <Pill tone={ENTRY_TONES[status]}>{ENTRY_STATUS_NAMES[status]}</Pill>;

/** A time or a number, which would be misread over two lines. */
export const Unbroken = ({ children }) => <div style={{ whiteSpace: 'nowrap' }}>{children}</div>;
