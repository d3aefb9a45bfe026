import { HOUR_MS } from '@bus-ticket-running/rules';
import { asFile, enterRace } from '../../support/events.js';
import { createOpenRace, runForAnHour } from '../../support/everyFeature.js';
import { runPoints } from '../../support/runs.js';
import { byId } from '../inputs.js';
import { ITS_ORGANISER, NOT_BLOCKED, ORGANISERS, outcomes, OWNER, SIGNED_IN } from '../outcomes.js';

const platform = () => ({ platform: 'local' });
const theRun =
  (visibility) =>
  ({ made }) =>
    made.runs[visibility];
const aRun = ({ server, owner }) => runForAnHour(server, owner);
const thePrivateRunAndEntry = ({ made }) => ({ id: made.runs.private.id, registrationId: made.openEntry.id });

const newRun = ({ server }) => ({
  title: 'Sample run',
  visibility: 'public',
  points: runPoints({ endsAt: server.clock.now() - 99 * HOUR_MS }),
});

async function aRunFile(scene) {
  const runner = await scene.server.rider();
  return { file: asFile(await runner.exportRun(await runner.saveRun(newRun(scene)))) };
}

async function aHeldRun({ server, owner, organiser }) {
  await enterRace(server, owner, await createOpenRace(server, { organiser }));
  await runForAnHour(server, owner, { seconds: 600 });
  return (await organiser.listHeldRuns()).items[0];
}

export const runRows = {
  saveRun: [SIGNED_IN, newRun],
  importRun: [SIGNED_IN, aRunFile],
  listRuns: [SIGNED_IN],
  listUserRuns: [NOT_BLOCKED, byId(({ owner }) => owner)],
  getRunStats: [SIGNED_IN],
  'getRun that is public': [NOT_BLOCKED, byId(theRun('public'))],
  'getRun for followers': [outcomes('not_found', { owner: 'ok', follower: 'ok' }), byId(theRun('followers'))],
  'getRun that is private': [OWNER, byId(theRun('private'))],
  updateRun: [OWNER, byId(theRun('public'), { visibility: 'public' })],
  deleteRun: [OWNER, byId(aRun)],
  exportRun: [OWNER, byId(theRun('public'))],
  enterRun: [OWNER, thePrivateRunAndEntry],
  withdrawRun: [OWNER, thePrivateRunAndEntry],

  listConnections: [SIGNED_IN],
  linkPlatform: [SIGNED_IN, platform],
  retryPlatform: [SIGNED_IN, platform],
  syncRun: [OWNER, byId(theRun('public'))],
  unlinkPlatform: [SIGNED_IN, platform],

  getHeldRun: [ITS_ORGANISER, byId(aHeldRun)],
  listHeldRuns: [ORGANISERS],
  reviewRun: [ITS_ORGANISER, byId(aHeldRun, { isApproved: false })],
};
