import { createHash } from 'node:crypto';
import { balancesOf, readAllPages } from '../../apps/server/test/support/suite.js';

const pick = (item, names) => Object.fromEntries(names.split(' ').map((name) => [name, item[name]]));

async function digestOf(url) {
  const bytes = Buffer.from(await (await fetch(url)).arrayBuffer());
  return createHash('sha256').update(bytes).digest('hex');
}

/** What a rider owns, read through the API. If the API changes, change this to give the same facts. */
export async function readFacts(rider) {
  const listed = async (list, names, input) =>
    (await readAllPages(list, input)).map((item) => pick(item, names));
  const posts = await listed(rider.listUserPosts, 'id type text mediaUrls', { id: rider.session.userId });
  const describePost = async ({ mediaUrls, ...post }) => ({
    ...post,
    pictureDigests: await Promise.all(mediaUrls.map(digestOf)),
  });
  return {
    profile: pick(await rider.getMe(), 'displayName points'),
    balancesIdr: await balancesOf(rider),
    trips: await listed(rider.listTrips, 'id networkCode status fareIdr boardedAt'),
    tickets: (await rider.getPass()).tickets.map((item) => pick(item, 'id ridesLeft validUntil qrToken')),
    entries: await listed(rider.listRegistrations, 'id status bib qrToken'),
    runs: await listed(rider.listRuns, 'id title visibility distanceM movingSec'),
    bookings: await listed(rider.listBookings, 'id status visitDate qrToken'),
    redemptions: await listed(rider.listRedemptions, 'id status code'),
    posts: await Promise.all(posts.map(describePost)),
  };
}
