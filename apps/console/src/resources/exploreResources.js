import attractions from './attractions/index.js';
import bookingReport from './bookingReport/index.js';
import bookings from './bookings/index.js';

export const exploreResources = [attractions, bookings, bookingReport];
