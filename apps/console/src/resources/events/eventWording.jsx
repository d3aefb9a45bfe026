import { zoneOfPlace } from '@bus-ticket-running/rules';
import { formatDateTime, formatDistance } from '@bus-ticket-running/text';
import { language, Pill, t } from '../../kit/index.js';

export const KIND_NAMES = { race: t('events.race'), challenge: t('events.challenge') };
export const DETAIL_NAMES = {
  bibName: t('events.nameOnTheBib'),
  birthDate: t('events.birthDate'),
  gender: t('events.gender'),
  bloodType: t('events.bloodType'),
};
export const RESULT_NAMES = {
  finished: t('events.finished'),
  dnf: 'DNF',
  dns: 'DNS',
  disqualified: t('events.disqualified'),
};
export const SOURCE_NAMES = { official: t('events.official'), phone: t('common.phone') };
export const ENTRY_STATUS_NAMES = {
  pending_payment: t('common.paying'),
  confirmed: t('common.confirmed'),
  ...RESULT_NAMES,
  cancelled: t('common.cancelled'),
};

const ENTRY_TONES = { pending_payment: 'warn', confirmed: 'good', finished: 'info', cancelled: 'bad' };
const EVENT_STATES = {
  draft: ['plain', t('common.draft')],
  open: ['good', t('common.open')],
  registration_not_open: ['info', t('events.opensLater')],
  registration_closed: ['info', t('events.entriesClosed')],
  full: ['warn', t('events.full')],
  under_way: ['good', t('events.underWay')],
  ended: ['plain', t('events.ended')],
  cancelled: ['bad', t('common.cancelled')],
};

/** An instant on the clock at the venue of `place`, an event or an entry. */
export const atVenue = (instant, place) => instant && formatDateTime(instant, zoneOfPlace(place), language);
export const km = (distanceM) => formatDistance(distanceM, language);
export const runnerName = (name) => name ?? t('events.unnamedRunner');
export const categoryChoices = (event) => event.categories.map(({ code }) => ({ id: code, name: code }));

export function EventPill({ event: { status, whyNotOpen } }) {
  const [tone, name] = EVENT_STATES[status === 'upcoming' ? (whyNotOpen ?? 'open') : status];
  return <Pill tone={tone}>{name}</Pill>;
}

export const EntryPill = ({ status }) => <Pill tone={ENTRY_TONES[status]}>{ENTRY_STATUS_NAMES[status]}</Pill>;

/** A time or a number, which would be misread over two lines. */
export const Unbroken = ({ children }) => <div style={{ whiteSpace: 'nowrap' }}>{children}</div>;
