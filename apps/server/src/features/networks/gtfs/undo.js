import { toIso } from '@bus-ticket-running/rules';
import { isAnyOf, wholeList } from '../../../platform/database/index.js';
import { newId } from '../../../platform/ids.js';
import { Refusal } from '../../../platform/errors/refusal.js';
import { lockNetwork } from '../networks.js';
import { describeChanges } from './changes.js';
import { byId, loadLayout, saveLayout } from './layout.js';
import { noteOn } from './notes.js';

// What an admin may also change by hand. Only imports change stops.
const EDITABLE = { name: 'name', color: 'colour', inService: 'status', ownFareIdr: 'fare' };
const WITHDRAWN = { withdrawn: true, inService: false, feedKey: null, ownFareIdr: null, directions: [] };

export async function keepForUndo({ db, now }, networkCode, before, after) {
  const routes = after.routes.map((route) => ({ ...route, directions: undefined }));
  await db.deleteFrom('gtfsImports').where('networkCode', '=', networkCode).execute();
  await db
    .insertInto('gtfsImports')
    .values({
      id: newId(),
      networkCode,
      importedAt: toIso(now),
      layoutBefore: JSON.stringify(before),
      layoutAfter: JSON.stringify({ fareIdr: after.fareIdr, routes }),
    })
    .execute();
}

/** Gives `{layout, notes}`: the network as it was before the import, but for what was edited since. */
function planUndo(current, { layoutBefore: before, layoutAfter: after }) {
  const [routesBefore, routesAfter] = [byId(before.routes), byId(after.routes)];
  const edits = [];
  function undone(field, [old, imported, now], label) {
    if (now[field] === imported[field]) return old[field];
    if (old[field] !== imported[field] && old[field] !== now[field]) edits.push(label);
    return now[field];
  }

  const fareIdr = undone('fareIdr', [before, after, current], 'the standard fare');
  const routes = current.routes.map((route) => {
    const [old, imported] = [routesBefore.get(route.id), routesAfter.get(route.id)];
    if (!imported || imported.withdrawn) return route;
    if (!old || old.withdrawn) return { ...route, ...WITHDRAWN };
    const fields = Object.entries(EDITABLE).map(([field, word]) => [
      field,
      undone(field, [old, imported, route], `the ${word} of ${route.code}`),
    ]);
    return { ...old, ...Object.fromEntries(fields) };
  });
  const notes = noteOn(edits, 'These have been edited since the import, and stay as they are');
  if (fareIdr === null && current.fareIdr !== null)
    notes.push('The standard fare stays, because the network had none before.');
  return { layout: { fareIdr: fareIdr ?? current.fareIdr, routes, stops: before.stops }, notes };
}

async function findImport(db, id, columns) {
  const found = await db.selectFrom('gtfsImports').select(columns).where('id', '=', id).executeTakeFirst();
  if (!found) throw new Refusal('not_last_import');
  return found;
}

async function prepareUndo(call, id) {
  const last = await findImport(call.db, id, ['networkCode', 'layoutBefore', 'layoutAfter']);
  const current = await loadLayout(call, last.networkCode);
  const { layout, notes } = planUndo(current, last);
  return { current, layout, report: { changes: describeChanges(current, layout), notes } };
}

export async function listGtfsImports({ db }) {
  const imports = db.selectFrom('gtfsImports').select(['id', 'networkCode', 'importedAt']);
  return wholeList(await imports.orderBy('networkCode').execute());
}

export const previewGtfsUndo = async (call, { id }) => (await prepareUndo(call, id)).report;

export async function undoGtfsImport(work, { id }) {
  const { db } = work;
  const { networkCode } = await findImport(db, id, ['networkCode']);
  await lockNetwork(work, networkCode);
  const { current, layout, report } = await prepareUndo(work, id);
  await saveLayout(work, networkCode, current, layout);

  const withdrawnCodes = layout.routes.filter((route) => route.withdrawn).map((route) => route.code);
  await db
    .deleteFrom('fares')
    .where('networkCode', '=', networkCode)
    .where(isAnyOf('routeCode', withdrawnCodes))
    .where('startsAt', '>', toIso(work.now))
    .execute();
  await db.deleteFrom('gtfsImports').where('id', '=', id).execute();
  return report;
}
