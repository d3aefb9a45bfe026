import { zoneOfCity, zoneOfNetwork } from '@bus-ticket-running/rules';

/** What a post can link to, by its field: the reads that list it and find one, and a row's words for it. */
export const LINKS = {
  runId: {
    icon: 'footsteps-outline',
    words: 'community.link.run',
    postType: 'run',
    list: ['listRuns', { shareable: true }],
    find: (id) => ['getRun', { id, points: false }],
    describe: (run, format) => ({
      title: run.title,
      subtitle: `${format.distance(run.distanceM, { decimals: 2 })} · ${format.date(run.startedAt, zoneOfCity(run.city))}`,
    }),
  },
  tripId: {
    icon: 'bus-outline',
    words: 'community.link.trip',
    postType: 'journey',
    list: ['listTrips'],
    find: (id) => ['getTrip', { id }],
    describe: (trip, format) => ({
      title: `${trip.routeCode} · ${format.network(trip.networkCode)}`,
      subtitle: format.dateTime(trip.boardedAt, zoneOfNetwork(trip.networkCode)),
    }),
  },
};
