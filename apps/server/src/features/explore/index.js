import { GATES, QR_KINDS } from '@bus-ticket-running/contract';
import { transactional } from '../../platform/http/index.js';
import * as attractions from './attractions.js';
import { cancelBooking, createBooking } from './book.js';
import { getBooking, listBookings } from './bookings.js';
import { bookingInvariants } from './invariants.js';
import { closeAttraction, closedDateSweep, reopenAttraction } from './closures.js';
import { admitBooking, cancelAnyBooking, checkBooking, listAllBookings } from './desk.js';
import * as editing from './editing.js';
import { bookingPayments } from './lifeCycle.js';
import { eraseUser, exportUser } from './personalData.js';
import { exportBookingReport, getBookingReport } from './report.js';

export { addAttractions } from './editing.js';
export { findHeldBookings } from './personalData.js';

export const exploreFeature = () => ({
  routes: {
    listAttractions: attractions.listAttractions,
    listAttractionPins: attractions.listAttractionPins,
    getAttraction: attractions.getAttraction,
    getVisitDay: attractions.getVisitDay,
    createBooking: transactional(createBooking),
    listBookings,
    getBooking,
    cancelBooking: transactional(cancelBooking),

    listAllAttractions: attractions.listAllAttractions,
    getAnyAttraction: attractions.getAnyAttraction,
    createAttraction: transactional(editing.createAttraction),
    updateAttraction: transactional(editing.updateAttraction),
    deleteAttraction: transactional(editing.deleteAttraction),
    closeAttraction: transactional(closeAttraction),
    reopenAttraction: transactional(reopenAttraction),
    createOffer: transactional(editing.createOffer),
    updateOffer: transactional(editing.updateOffer),
    listAllBookings,
    cancelAnyBooking: transactional(cancelAnyBooking),
    admitBooking: transactional(admitBooking),
    getBookingReport,
    exportBookingReport,
  },
  paymentPurposes: { attraction: bookingPayments },
  qrCheckers: { [QR_KINDS.booking]: { access: GATES, check: checkBooking } },
  sweeps: [closedDateSweep],
  invariants: bookingInvariants,
  eraseUser,
  exportUser,
});
