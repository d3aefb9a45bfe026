import { inBoth } from '../../kit/index.js';

export const RIDE_VERDICTS = {
  boarded: { tone: 'good', headline: inBoth('checking.boarded') },
  under_way: { tone: 'warn', headline: inBoth('checking.rideUnderWay') },
  not_boarded: { tone: 'warn', headline: inBoth('checking.notBoarded') },
  expired: { tone: 'bad', headline: inBoth('checking.expired') },
  not_valid: { tone: 'bad', headline: inBoth('checking.notValid') },
  not_checked: { tone: 'info', headline: inBoth('checking.notChecked') },
};

export const RIDE_REASONS = {
  not_ours: inBoth('checking.notOurs'),
  forged: inBoth('checking.forged'),
  old_picture: inBoth('checking.oldPicture'),
  ride_over: inBoth('checking.rideOver'),
  refunded: inBoth('checking.wasRefunded'),
  fare_owed: inBoth('checking.fareOwed'),
  not_settled: inBoth('checking.notSettled'),
  ticket_only: inBoth('checking.ticketOnly'),
  ticket_in_use: inBoth('checking.ticketInUse'),
  caps_lock: inBoth('checking.capsLock'),
  bib_number: inBoth('checking.bibNumber'),
  sign_only: inBoth('checking.signOnly'),
  sign_revoked: inBoth('checking.signRevoked'),
  route_suspended: inBoth('checking.routeSuspended'),
  unknown_sign: inBoth('checking.unknownSign'),
  not_started: inBoth('checking.notStarted'),
  no_rides_left: inBoth('checking.noRidesLeft'),
  ticket_expired: inBoth('checking.thisTicketHasEnded'),
};

export const CONCESSION_CARDS = {
  student: inBoth('checking.studentCard'),
  senior: inBoth('checking.seniorCard'),
};

export const headCount = (number) => inBoth('counted.person', { count: number, figure: number });

export const otherRoute = (boarded, checked) => ({
  tone: 'warn',
  headline: inBoth('checking.anotherRoute'),
  reason: inBoth('checking.otherRoute', { boarded, checked }),
});
