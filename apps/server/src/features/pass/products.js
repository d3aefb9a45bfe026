import { changeInForce, riderFare, ridesToPayOff } from '@bus-ticket-running/rules';
import { isAnyOf, paginate } from '../../platform/database/index.js';
import { newId } from '../../platform/ids.js';
import { groupBy } from '../../platform/lists.js';
import { orNotFound, Refusal } from '../../platform/errors/refusal.js';
import { refuseStaleSave } from '../../platform/calls/staleSaves.js';
import { loadNetworks, startOfChange } from '../networks/index.js';
import { findRunningConcession } from './concessions.js';

const AS_CREATED = { by: ['id'], direction: 'asc' };

const products = (db) => db.selectFrom('fareProducts').selectAll().select('networkCode as networkId');

/** Adds each product's price now, and from how many rides it pays off for a rider with this concession. */
async function withPrices(call, rows, concession = null) {
  const [prices, networks] = await Promise.all([
    call.db
      .selectFrom('fareProductPrices')
      .selectAll()
      .where(
        isAnyOf(
          'fareProductId',
          rows.map((row) => row.id),
        ),
      )
      .orderBy('startsAt')
      .orderBy('id')
      .execute(),
    loadNetworks(call),
  ]);
  const pricesOf = groupBy(prices, (price) => price.fareProductId);
  return rows.map((row) => {
    const network = networks.get(row.networkCode);
    const prices = pricesOf(row.id);
    const product = { ...row, prices, priceIdr: (changeInForce(prices, call.now) ?? prices[0]).priceIdr };
    const fareIdr = riderFare(network.fareIdr, network, concession, call.now);
    return { ...product, paysOffFromRides: ridesToPayOff(product, { ...network, fareIdr }) };
  });
}

async function listProducts(call, query, { networkCode, ...page }, concession) {
  const filtered = query.$if(networkCode, (all) => all.where('networkCode', '=', networkCode));
  const { items, nextCursor } = await paginate(filtered, page, { order: AS_CREATED });
  return { items: await withPrices(call, items, concession), nextCursor };
}

export const listFareProducts = async (call, input) =>
  listProducts(
    call,
    products(call.db).where('onSale', '=', true),
    input,
    await findRunningConcession(call, call.caller.id),
  );

export const listAllFareProducts = (call, input) => listProducts(call, products(call.db), input);

export async function getFareProduct(call, { id }) {
  const row = orNotFound(await products(call.db).where('id', '=', id).executeTakeFirst());
  return (await withPrices(call, [row]))[0];
}

async function changed(work, id) {
  work.broadcast('networks');
  return getFareProduct(work, { id });
}

function addPrice(work, product, { priceIdr, startsOn }) {
  const startsAt = startOfChange(work, product.networkCode, startsOn);
  return work.db
    .insertInto('fareProductPrices')
    .values({ id: newId(), fareProductId: product.id, priceIdr, startsAt })
    .execute();
}

export async function createFareProduct(work, { priceIdr, rides, ...terms }) {
  const product = { id: newId(), ...terms, rides: { single: 1, day: null, multi: rides }[terms.type] };
  await work.db.insertInto('fareProducts').values(product).execute();
  await addPrice(work, product, { priceIdr });
  return changed(work, product.id);
}

export async function updateFareProduct(work, product) {
  await work.db
    .selectFrom('fareProducts')
    .select('id')
    .where('id', '=', product.id)
    .forNoKeyUpdate()
    .execute();
  await refuseStaleSave(work, () => getFareProduct(work, product));
  await work.db.updateTable('fareProducts').set(product).where('id', '=', product.id).execute();
  return changed(work, product.id);
}

export async function schedulePrice(work, { id, ...price }) {
  await addPrice(work, await getFareProduct(work, { id }), price);
  return changed(work, id);
}

export async function cancelPrice(work, { id, priceId }) {
  const { prices } = await getFareProduct(work, { id });
  const price = orNotFound(prices.find((candidate) => candidate.id === priceId));
  if (Date.parse(price.startsAt) <= work.now) throw new Refusal('already_started');
  await work.db.deleteFrom('fareProductPrices').where('id', '=', priceId).execute();
  return changed(work, id);
}
