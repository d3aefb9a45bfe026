import { monthSpan, NETWORK_CODES, toIso, zoneOfNetwork } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { pageQuery, paginate, toPage } from '../../platform/database/index.js';

const AS_RECORDED = { by: ['createdAt', 'id'], direction: 'desc' };

const linesOf = (db, userId, networkCode) =>
  db.selectFrom('moneyLedger').where('userId', '=', userId).where('networkCode', '=', networkCode);

function inMonth(query, month, networkCode) {
  if (!month) return query;
  const { from, until } = monthSpan(month, zoneOfNetwork(networkCode));
  return query.where('createdAt', '>=', toIso(from)).where('createdAt', '<', toIso(until));
}

/** Takes a page from each network's index and merges them, so its cost ignores the ledger's length. */
export async function listStatement({ db }, userId, { networkCode, month, ...page }) {
  const pageOn = (code) =>
    pageQuery(inMonth(linesOf(db, userId, code), month, code).selectAll(), page, AS_RECORDED);
  const pages = await Promise.all(
    (networkCode ? [networkCode] : NETWORK_CODES).map((code) => pageOn(code).execute()),
  );
  const merged = pages
    .flat()
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt) || b.id - a.id);
  return toPage(merged, page, AS_RECORDED);
}

async function summariseNetwork(db, userId, networkCode, month) {
  const { from } = monthSpan(month, zoneOfNetwork(networkCode));
  const lastBefore = linesOf(db, userId, networkCode)
    .select('balanceAfterIdr')
    .where('createdAt', '<', toIso(from))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(1);
  const { openingIdr, inIdr, outIdr } = await inMonth(linesOf(db, userId, networkCode), month, networkCode)
    .select([
      sql`coalesce(${lastBefore}, 0)`.as('openingIdr'),
      sql`coalesce(sum(greatest(delta_idr, 0)), 0)`.as('inIdr'),
      sql`coalesce(sum(greatest(-delta_idr, 0)), 0)`.as('outIdr'),
    ])
    .executeTakeFirst();
  return { networkCode, openingIdr, inIdr, outIdr, closingIdr: openingIdr + inIdr - outIdr };
}

export async function summariseStatement({ db }, userId, { month }) {
  return {
    networks: await Promise.all(NETWORK_CODES.map((code) => summariseNetwork(db, userId, code, month))),
  };
}

export const listPoints = ({ db }, userId, page) =>
  paginate(db.selectFrom('pointsLedger').selectAll().where('userId', '=', userId), page);

export async function listXp({ db }, userId, input) {
  const own = db.selectFrom('pointsLedger').where('userId', '=', userId);
  const page = await paginate(own.selectAll().where('xpDelta', '<>', 0), input);
  // Counted back from today's XP, so that the first page costs the same however long the ledger is.
  const since = own.select(sql`coalesce(sum(xp_delta), 0)`.as('xp')).where('id', '>', page.items[0]?.id ?? 0);
  let { xp } = await db
    .selectFrom('users')
    .select(sql`xp - ${since}`.as('xp'))
    .where('id', '=', userId)
    .executeTakeFirst();
  for (const line of page.items) {
    line.xpAfter = xp;
    xp -= line.xpDelta;
  }
  return page;
}
