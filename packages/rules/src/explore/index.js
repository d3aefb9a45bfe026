export * from './bookings.js';
export * from './nearby.js';
