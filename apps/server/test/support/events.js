import { DAY_MS, HOUR_MS, toIso } from '@bus-ticket-running/rules';

export const RUNNER_DETAILS = {
  shirtSize: 'M',
  emergencyName: 'Sample Contact',
  emergencyPhone: '0812-3456-7890',
};

/** What `createEvent` needs for a published Jogja race in 10 days that closes in 7: `10K`, Rp150,000. */
export function raceInput(server, { quota = 100, feeIdr = 150_000, ...fields } = {}) {
  const now = server.clock.now();
  return {
    name: 'Sample Test Race',
    kind: 'race',
    city: 'jogja',
    startsAt: toIso(now + 10 * DAY_MS),
    endsAt: toIso(now + 10 * DAY_MS + 5 * HOUR_MS),
    registrationClosesAt: toIso(now + 7 * DAY_MS),
    categories: [{ code: '10K', distanceM: 10_000, feeIdr, quota }],
    published: true,
    ...fields,
  };
}

/** Creates `raceInput`'s race, as the admin unless an `organiser` is given. */
export const createRace = async (server, { organiser, ...fields } = {}) =>
  (organiser ?? (await server.admin())).createEvent(raceInput(server, fields));

/** `createRace` for one that starts now and still takes entries, so that its results earn their points at once. */
export const createStartedRace = (server, fields) =>
  createRace(server, { startsAt: toIso(server.clock.now()), ...fields });

/** Registers in the event's first category, without paying: `{registration, payment?}`. */
export const holdPlace = (rider, event, details, options) =>
  rider.register(
    { id: event.id, categoryCode: event.categories[0].code, ...RUNNER_DETAILS, ...details },
    options,
  );

/** Registers and pays, and gives the confirmed registration. */
export async function enterRace(server, rider, event, details) {
  const { registration, payment } = await holdPlace(rider, event, details);
  if (payment) await server.webhook(payment);
  return rider.getRegistration({ id: registration.id });
}

/** New riders who enter one after another, so their BIBs are in order. Each client has its `entry`. */
export async function enterRunners(server, event, count, details) {
  const riders = await Promise.all(Array.from({ length: count }, () => server.rider()));
  for (const rider of riders) rider.entry = await enterRace(server, rider, event, details);
  return riders;
}

/** The data of a rider's inbox messages of one kind, oldest first. */
export const messagesOf = async (rider, kind) =>
  (await rider.listNotifications()).items
    .filter((item) => item.kind === kind)
    .map((item) => item.data)
    .reverse();

/** Text or bytes as the `file` of an upload. */
export const asFile = (content) => new Blob([content]);

/** A GPX track that runs north from a point, one `[metres along, altitude]` pair a point. */
export function gpxOf(profile, { lat = -7.8, lng = 110.36 } = {}) {
  const points = profile.map(
    ([atM, altM]) => `<trkpt lat="${lat + atM / 111_195}" lon="${lng}"><ele>${altM}</ele></trkpt>`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="test" xmlns="http://www.topografix.com/GPX/1/1">
<trk><trkseg>\n${points.join('\n')}\n</trkseg></trk>
</gpx>\n`;
}
