import { bookAndPay, dateIn, publishAttraction } from '../../support/attractions.js';
import { byId, reason, reportSpan } from '../inputs.js';
import { ADMIN, CREW, FINANCE, outcomes, OWNER, SIGNED_IN } from '../outcomes.js';

const theAttraction = ({ made }) => made.attraction;
const anAttraction = ({ server }) => publishAttraction(server);
const aDraft = ({ server }) => publishAttraction(server, { published: false });
const aBookingIn =
  (days) =>
  ({ server, owner, made }) =>
    bookAndPay(server, owner, made.attraction, { visitDate: dateIn(server, days) });
const newClosure = async (scene) => ({
  id: (await anAttraction(scene)).id,
  date: dateIn(scene.server, 5),
  reason,
});

export const exploreRows = {
  listAttractions: [SIGNED_IN],
  listAttractionPins: [SIGNED_IN],
  getAttraction: [SIGNED_IN, byId(theAttraction)],
  'getAttraction that is a draft': [outcomes('not_found'), byId(aDraft)],
  getVisitDay: [SIGNED_IN, ({ server, made }) => ({ id: made.attraction.id, visitDate: dateIn(server, 3) })],
  createBooking: [
    SIGNED_IN,
    ({ server, made }) => ({
      offerId: made.attraction.offer.id,
      visitDate: dateIn(server, 3),
      qty: 1,
      paidWith: 'money',
    }),
  ],
  listBookings: [SIGNED_IN],
  getBooking: [OWNER, byId(({ made }) => made.booking)],
  cancelBooking: [OWNER, byId(aBookingIn(3))],

  listAllAttractions: [ADMIN],
  getAnyAttraction: [ADMIN, byId(aDraft)],
  createAttraction: [
    ADMIN,
    () => ({
      name: 'Sample Park',
      city: 'bali',
      category: 'activity',
      description: reason,
      lat: -8.6,
      lng: 115.2,
      hours: 'All day',
    }),
  ],
  updateAttraction: [ADMIN, byId(anAttraction, { hours: 'Mornings' })],
  deleteAttraction: [ADMIN, byId(aDraft)],
  closeAttraction: [ADMIN, newClosure],
  reopenAttraction: [
    ADMIN,
    async (scene) => {
      const { id, date } = await newClosure(scene);
      await scene.admin.closeAttraction({ id, date, reason });
      return { id, date };
    },
  ],
  createOffer: [ADMIN, byId(anAttraction, { name: 'Tour', priceIdr: 50_000, dailyQuota: 5 })],
  updateOffer: [ADMIN, byId(async (scene) => (await anAttraction(scene)).offer, { dailyQuota: 5 })],
  listAllBookings: [ADMIN],
  cancelAnyBooking: [ADMIN, byId(aBookingIn(3), { reason })],
  admitBooking: [{ ...CREW, gate: 'other_attraction' }, byId(aBookingIn(0))],
  getBookingReport: [FINANCE, reportSpan],
  exportBookingReport: [FINANCE, reportSpan],
};
