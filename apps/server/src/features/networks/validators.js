import { readShortCode, readValidatorQr, writeValidatorQr } from '@bus-ticket-running/contract';
import { toIso } from '@bus-ticket-running/rules';
import { compiledOnce, isAnyOf, paginate } from '../../platform/database/index.js';
import { indexBy } from '../../platform/lists.js';
import { orNotFound } from '../../platform/errors/refusal.js';
import { loadFareLookup } from './networks.js';
import { newValidator } from './newValidators.js';
import { requireRoute } from './routes.js';

const BY_ROUTE = { by: ['v.networkCode', 'sortKey', 'label', 'v.id'], direction: 'asc' };

const validators = (db) =>
  db
    .selectFrom('validators as v')
    .innerJoin('routes as r', (join) =>
      join.onRef('r.networkCode', '=', 'v.networkCode').onRef('r.code', '=', 'routeCode'),
    )
    .selectAll('v')
    .select(['r.name as routeName', 'inService']);

const selectAnyOf = (column) =>
  compiledOnce((db, values) => validators(db).where(isAnyOf(`v.${column}`, values)));
const selectBy = { id: selectAnyOf('id'), shortCode: selectAnyOf('shortCode') };

/** The validator behind each scanned QR or typed short code, in order; undefined where there is none. */
export async function findValidators(db, texts) {
  const ids = texts.map((text) => readValidatorQr(text)?.validatorId);
  const shortCodes = texts.map((text, index) => (ids[index] ? null : readShortCode(text)));
  const findBy = async (column, values) => {
    const wanted = values.filter(Boolean);
    const rows = wanted.length > 0 ? await selectBy[column](db, wanted) : [];
    return indexBy(rows, (row) => row[column]);
  };
  const [byId, byShortCode] = await Promise.all([findBy('id', ids), findBy('shortCode', shortCodes)]);
  return texts.map((text, index) => byId.get(ids[index]) ?? byShortCode.get(shortCodes[index]));
}

const printable = (fareOf) => (validator) => ({
  ...validator,
  fareIdr: fareOf(validator.networkCode, validator.routeCode),
  qr: writeValidatorQr(validator),
});

export async function listValidators(call, { networkCode, routeCode, revoked, ...page }) {
  const query = validators(call.db)
    .select('sortKey')
    .where('withdrawn', '=', false)
    .where('revokedAt', revoked ? 'is not' : 'is', null)
    .$if(networkCode, (all) => all.where('v.networkCode', '=', networkCode))
    .$if(routeCode, (all) => all.where('routeCode', '=', routeCode));
  return paginate(query, page, { order: BY_ROUTE, present: printable(await loadFareLookup(call)) });
}

async function getValidator(work, id) {
  const validator = orNotFound(await validators(work.db).where('v.id', '=', id).executeTakeFirst());
  return printable(await loadFareLookup(work))(validator);
}

export async function createValidator(work, input) {
  await requireRoute(work.db, input.networkCode, input.routeCode);
  const validator = newValidator(input);
  await work.db.insertInto('validators').values(validator).execute();
  return getValidator(work, validator.id);
}

export async function revokeValidator(work, { id }) {
  await work.db
    .updateTable('validators')
    .set({ revokedAt: toIso(work.now) })
    .where('id', '=', id)
    .where('revokedAt', 'is', null)
    .execute();
  return getValidator(work, id);
}
