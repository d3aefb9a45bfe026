import { ride } from '../../support/everyFeature.js';
import { byId, reason, reportSpan, theOwner } from '../inputs.js';
import { ADMIN, CREW, FINANCE, OWNER, SIGNED_IN } from '../outcomes.js';

const aTrip = ({ server, owner }) => ride(server, owner);
const aProblem = async (scene) =>
  (await scene.owner.reportProblem({ id: (await aTrip(scene)).id, kind: 'did_not_ride' })).problem;

async function busOnNewRoute({ server, owner }) {
  const ridden = (await owner.getBoardingSnapshot()).trips.map(({ routeCode }) => routeCode);
  return (await server.validators('jogja_bus')).find(({ routeCode }) => !ridden.includes(routeCode)).qr;
}

export const boardingRows = {
  scan: [SIGNED_IN, async ({ server }) => ({ qr: (await server.validators('bali_bus'))[1].qr })],
  getBoardingSnapshot: [SIGNED_IN],
  addCompanions: [OWNER, byId(aTrip, { count: 1 })],
  listTrips: [SIGNED_IN],
  getTrip: [OWNER, byId(({ made }) => made.trip)],
  reportProblem: [OWNER, byId(aTrip, { kind: 'did_not_ride' })],

  'checkCode of a ticket': [CREW, ({ made }) => ({ qr: made.ticket.qrToken })],
  'checkCode of a booking': [{ ...CREW, gate: 'ok' }, ({ made }) => ({ qr: made.booking.qrToken })],
  // Another organiser is told only that the BIB is not of their event.
  'checkCode of a BIB': [
    { ...CREW, organiser: 'ok', otherOrganiser: 'ok' },
    ({ made }) => ({ qr: made.entry.qrToken }),
  ],
  takeRideFromTicket: [
    CREW,
    async (scene) => ({ ticketId: scene.made.ticket.id, validator: await busOnNewRoute(scene) }),
  ],
  listRiderTrips: [ADMIN, theOwner()],
  refundTrip: [ADMIN, byId(aTrip, { reason })],
  listOwedRides: [ADMIN],
  listProblems: [ADMIN],
  answerProblem: [ADMIN, byId(aProblem, { reply: reason })],
  getRidership: [FINANCE, reportSpan],
};
