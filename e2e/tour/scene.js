import { namedRider } from '../../apps/server/test/support/community.js';
import { runForAnHour, useEveryFeature } from '../../apps/server/test/support/everyFeature.js';
import { oweRefund } from '../../apps/server/test/support/refunds.js';

const words = (label) => `Sample ${label || 'BIB'}`;

async function pickSamples(rider) {
  const { items: events } = await rider.listEvents();
  const { items: places } = await rider.listAttractions({ search: 'Prambanan' });
  const { routes } = await rider.getRouteGuide({ code: 'jogja_bus' });
  return {
    sampleEvent: events.find((event) => event.name === 'Sample Jogja Heritage Run'),
    samplePlace: await rider.getAttraction(places[0]),
    route: routes[0],
  };
}

/** A rider who has used every feature and is on a bus now, with the people and things around them. */
export async function setTourScene(server) {
  const rider = await server.rider({ identifier: 'rider@example.test' });
  const friend = await namedRider(server, 'Sample Friend With A Long Name');
  const foe = await namedRider(server, 'Sample Pest');
  const made = await useEveryFeature(server, { rider, friend, foe, words });
  await runForAnHour(server, friend);
  await namedRider(server, 'Sample Stranger');

  const samples = await pickSamples(rider);
  const refund = await oweRefund(server, rider);
  const { payment: unpaid } = await rider.startTopUp({ networkCode: 'bali_bus', amountIdr: 50_000 });
  const [{ qr }] = await server.validators('jogja_bus');
  const { trip: ride } = await rider.scan({ qr, companions: 1 });
  // A badge that arrived later would put a toast over some screen.
  await server.sweep();
  return { ...made, ...samples, rider, friend, unpaid, refund, ride };
}
