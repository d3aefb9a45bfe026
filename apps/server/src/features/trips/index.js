// The record of trips. It lies under both boarding, which writes them, and the ledger, which pays those owed.
export { collectOwedRides } from './owed.js';
export {
  fareLine,
  findRecentTrips,
  findTrip,
  latestFirst,
  tripMessage,
  trips,
  tripsForOperators,
} from './trips.js';
