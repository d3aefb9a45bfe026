import { liesInFuture } from '@bus-ticket-running/rules';
import { Refusal } from '../../platform/errors/refusal.js';
import { lockUsers } from '../../platform/calls/work.js';
import { bringHeartRate, findRunCovering } from './joining.js';
import { readRunFile } from './readingFiles.js';
import { findOwnRun } from './runs.js';
import { addRun, checkAllowance } from './saving.js';
import { measureRun } from './tracks.js';

function checkIsRun(run, now) {
  if (run.isTooFast) throw new Refusal('run_file_too_fast');
  if (liesInFuture(run, now)) {
    throw new Refusal('run_file_in_future', { details: { startedAt: run.startedAt } });
  }
}

export async function importRun(call, { file, title, visibility }) {
  await checkAllowance(call);
  const { name, readings, hasRoute } = await readRunFile(file);
  const measured = await measureRun(call, readings, { hasRoute });
  checkIsRun(measured.run, call.now);
  return call.transact(async (work) => {
    await lockUsers(work, [work.caller.id]);
    const same = await findRunCovering(work, measured);
    const gainedHeartRate = Boolean(same) && (await bringHeartRate(work, same, measured));
    const id =
      same?.id ?? (await addRun(work, measured, { title: name ?? title, visibility, source: 'import' }));
    return { run: await findOwnRun(work, id), isNew: !same, gainedHeartRate };
  });
}
