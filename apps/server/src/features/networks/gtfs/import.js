import { hash } from 'node:crypto';
import { Refusal } from '../../../platform/errors/refusal.js';
import { lockNetwork } from '../networks.js';
import { giveFirstValidators, withoutValidators } from '../newValidators.js';
import { describeChanges } from './changes.js';
import { loadLayout, saveLayout } from './layout.js';
import { planImport } from './plan.js';
import { readFeed } from './read.js';
import { keepForUndo } from './undo.js';
import { warnOfFarStops } from './warnings.js';

const codesOf = (layout) => layout.routes.map((route) => route.code);

async function prepareImport(call, networkCode, feed, options) {
  const before = await loadLayout(call, networkCode);
  const { layout: after, notes } = planImport(before, feed, options);
  const changes = describeChanges(before, after);
  const report = {
    routes: feed.routes.length,
    stops: feed.stops.length,
    newValidators: (await withoutValidators(call.db, networkCode, codesOf(after))).length,
    warnings: warnOfFarStops(networkCode, feed.stops),
    notes,
    changes,
    digest: hash('sha256', JSON.stringify(changes), 'base64url'),
  };
  return { before, after, report };
}

/** With the `digest` of a preview, it does just what that preview showed, or nothing. */
export async function mergeFeed(work, networkCode, feed, { digest, ...options } = {}) {
  await lockNetwork(work, networkCode);
  const { before, after, report } = await prepareImport(work, networkCode, feed, options);
  if (digest && digest !== report.digest) throw new Refusal('preview_outdated');
  await saveLayout(work, networkCode, before, after);
  await giveFirstValidators(work.db, networkCode, codesOf(after));
  return { before, after, report };
}

/** The whole feed is read and checked before anything is written. */
export async function importGtfs(call, { code, file, preview, ...options }) {
  const feed = await readFeed(file);
  if (preview) return (await prepareImport(call, code, feed, options)).report;
  return call.transact(async (work) => {
    const { before, after, report } = await mergeFeed(work, code, feed, options);
    // A feed that is sent twice must leave the undo of its first import in place.
    const isChange = Object.values(report.changes).some((list) => list.length > 0);
    if (isChange) await keepForUndo(work, code, before, after);
    return report;
  });
}
