import { randomUUID } from 'node:crypto';
import { writeProofQr } from '@bus-ticket-running/contract';
import { DAY_MS, HOUR_MS, toIso } from '@bus-ticket-running/rules';
import { zipSync } from 'fflate';
import { sql } from 'kysely';
import { book, dateIn, publishAttraction } from '../support/attractions.js';
import { plainPicture, report, uploadPicture, write } from '../support/community.js';
import { createRace, enterRace } from '../support/events.js';
import { publishReward, redeem, takeRides } from '../support/rewards.js';
import { createOngoingEvent, recordRun, runPoints } from '../support/runs.js';
import { buy } from '../support/suite.js';

const FEED = {
  'routes.txt': 'route_id,route_short_name,route_long_name\nr1,S1,Market\n',
  'stops.txt': 'stop_id,stop_name,stop_lat,stop_lon\na,Market,-8.1,115.1\nb,Beach,-8.2,115.2\n',
  'trips.txt': 'route_id,trip_id,direction_id\nr1,t1,0\n',
  'stop_times.txt': 'trip_id,stop_id,stop_sequence\nt1,a,1\nt1,b,2\n',
  'fare_attributes.txt': 'fare_id,price,currency_type\nusual,4400,IDR\n',
};
const PEOPLE = /^(user|rider|operator|follower|organiser|people|block)/;

/** A good file for an upload's path, after `change` has had the text or bytes that the server will parse. */
export async function fileFor(path, { dice, now }, change) {
  if (/media/.test(path))
    return change(
      await plainPicture()
        .toFormat(dice.pick(['jpeg', 'png', 'webp']))
        .toBuffer(),
    );
  if (/gtfs/.test(path)) {
    const files = Object.fromEntries(Object.entries(FEED).map(([name, text]) => [name, Buffer.from(text)]));
    const name = dice.pick(Object.keys(FEED));
    return dice.chance(0.3)
      ? change(Buffer.from(zipSync(files)))
      : zipSync({ ...files, [name]: change(files[name]) });
  }
  if (/results/.test(path)) return change(Buffer.from('bib,time,status\n10K-0001,0:45:10,\n10K-0002,,DNF\n'));
  if (/codes/.test(path)) return change(Buffer.from(`code\nSAMPLE-${dice.between(0, 1e9)}\n`));
  const points = runPoints({ distanceM: 300, seconds: 90, endsAt: now - dice.between(1, 900) * DAY_MS }).map(
    ({ t, lat, lng }) =>
      `<trkpt lat="${lat}" lon="${lng}"><ele>90</ele><time>${toIso(new Date(t))}</time></trkpt>`,
  );
  return change(Buffer.from(`<gpx><trk><name>Run</name><trkseg>${points.join('')}</trkseg></trk></gpx>`));
}

/** A rider who has one of everything, and the replies that say so. */
async function newRiderWithHistory(server) {
  const [rider, friend] = [await server.rider(), await server.rider()];
  await enterRace(server, rider, await createRace(server));
  server.clock.advance(10 * DAY_MS + HOUR_MS);
  await server.topUp(rider, 'jogja_bus', 500_000);
  await takeRides(server, rider, 5);
  const [bus] = await server.validators('jogja_bus');
  const { trip } = await rider.scan(bus);
  const url = await uploadPicture(rider);
  const [attraction, post] = [
    await publishAttraction(server, { offer: { pricePoints: 1 } }),
    await write(friend, 'Sample words'),
  ];
  await report(post, [rider]);
  const replies = [
    {
      qr: bus.qr,
      validator: bus.qr,
      routeCode: bus.routeCode,
      categoryCode: '10K',
      avatarUrl: url,
      mediaUrl: url,
    },
    { qr: writeProofQr(rider.session, trip.id, server.clock.now()), identifier: friend.identifier },
    { points: runPoints({ distanceM: 200, seconds: 70, endsAt: server.clock.now() - DAY_MS }) },
    await buy(rider, 'jogja_bus', 'day'),
    await rider.startTopUp({ networkCode: 'bali_bus', amountIdr: 10_000 }),
    await enterRace(server, rider, await createRace(server)),
    await book(server, rider, attraction),
    await book(server, rider, attraction, { visitDate: dateIn(server, 0) }),
    await enterRace(server, rider, await createOngoingEvent(server, { distanceM: 1000 })),
    await redeem(rider, await publishReward(server, { costPoints: 1 })),
    await recordRun(server, rider, { distanceM: 1000, seconds: 300 }),
    await write(rider, 'Sample words'),
  ];
  await createRace(server);
  await publishReward(server, { costPoints: 1 });
  await publishReward(server, { type: 'voucher', stock: undefined });
  return { rider, people: [rider.id, friend.id, (await server.operator('organiser')).id], replies };
}

/** The newest ids of every table that has them. */
async function readIds(db) {
  const { rows: tables } = await sql`
    select table_name as name from information_schema.columns
    where table_schema = 'public' and column_name = 'id' and data_type = 'uuid' order by 1`.execute(db);
  const newest = async ({ name }) => {
    const rows = await db.selectFrom(name).select('id').orderBy('id', 'desc').limit(4).execute();
    return [name.replaceAll('_', ''), rows.map((row) => row.id)];
  };
  return (await Promise.all(tables.map(newest))).filter(([, ids]) => ids.length > 0);
}

/** Fresh things to act on. It learns the texts of replies by their field's name, to send them back. */
export async function createWorld(server, dice) {
  const { rider, people, replies } = await newRiderWithHistory(server);
  const idsByTable = await readIds(server.db);
  const texts = new Map();
  function learn(value, name) {
    if (typeof value === 'string') texts.set(name, [value, ...(texts.get(name) ?? []).slice(0, 5)]);
    else if (value && typeof value === 'object')
      for (const [field, own] of Object.entries(value)) learn(own, field === 'nextCursor' ? 'cursor' : field);
  }
  learn(replies);
  learn({ refreshToken: (await server.rider()).session.refreshToken });

  function recallId(name) {
    const stem = name
      .toLowerCase()
      .replace(/[-_]/g, '')
      .replace(/(ies|y|s)?(ids?)?$/, '');
    const named = idsByTable.filter(([table]) => stem && table.replace(/(ies|s)$/, '').endsWith(stem));
    if (dice.chance(0.03)) return randomUUID();
    if (PEOPLE.test(stem)) return dice.pick(people);
    const [[, ids]] =
      named.length > 0 ? named.sort(([a], [b]) => a.length - b.length) : [dice.pick(idsByTable)];
    return dice.pick(ids);
  }

  function recall(name, { type, format }) {
    if (format === 'uuid') return recallId(name);
    if (name === 'points' && type === 'array') return replies[2].points;
    return type === 'string' && texts.has(name) && dice.chance(0.7) ? dice.pick(texts.get(name)) : undefined;
  }
  return { dice, now: server.clock.now(), rider, learn, recall };
}
