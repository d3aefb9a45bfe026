// The record of trips. It lies under both boarding, which writes them, and the ledger, which pays those owed.
export { collectOwedRides } from './owed.js';
export {
  fareEntry,
  findRecentTrips,
  findTrip,
  latestFirst,
  tripMessage,
  trips,
  tripsForOperators,
} from './trips.js';
