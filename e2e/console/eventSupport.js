import { createRace, enterRace } from '../../apps/server/test/support/events.js';
import { signIn } from './support.js';

export const title = (page) => page.getByRole('heading', { level: 1 });
export const tab = (page, name) => page.getByRole('tab', { name, exact: true });
export const region = (within, name) => within.getByRole('region', { name, exact: true });
export const asUpload = (name, content) => ({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });

export const TWO_CATEGORIES = [
  { code: '10K', distanceM: 10_000, feeIdr: 150_000, quota: 100 },
  { code: 'HM', name: 'Half marathon', distanceM: 21_098, feeIdr: 300_000, quota: 50 },
];

/** An organiser and their race, made at 09:00 WIB on 10 March 2059. It starts at that time on the 20th. */
export async function organise(server, fields) {
  server.clock.set('2059-03-10T09:00:00+07:00');
  const organiser = await server.operator('organiser');
  const dates = {
    startsAt: '2059-03-20T09:00',
    endsAt: '2059-03-20T14:00',
    registrationClosesAt: '2059-03-17T09:00',
  };
  const event = await createRace(server, { organiser, ...dates, ...fields });
  /** Signs the organiser in, on one of the event's pages. */
  const visit = (page, path = '') =>
    signIn(page, { as: organiser.credentials, path: `events/${event.id}/${path}` });
  return { organiser, event, visit };
}

/** A confirmed runner's client, with its `entry`. */
export async function enterAs(server, event, displayName, { identifier, ...details } = {}) {
  const rider = await server.rider({ identifier });
  await rider.updateMe({ displayName });
  return Object.assign(rider, { entry: await enterRace(server, rider, event, details) });
}
