import { isShipped } from '@bus-ticket-running/rules';
import { sql } from 'kysely';
import { distinct } from '../../platform/lists.js';
import { Refusal } from '../../platform/errors/refusal.js';
import { getManagedReward, lockReward } from './catalog.js';
import { readCodeFile } from './codeFile.js';
import { addCodes } from './stock.js';

const SAMPLE_SIZE = 4;

async function countNew(db, codes) {
  const keys = distinct(codes.map((code) => code.toUpperCase()));
  const { held } = await db
    .selectFrom('voucherCodes')
    .select(sql`count(*)`.as('held'))
    .where(sql`upper(code) = any(${keys})`)
    .executeTakeFirst();
  return keys.length - held;
}

/** Safe to repeat: a code is only ever held once. */
export async function importCodes(call, { id, file, preview }) {
  if (isShipped(await getManagedReward(call, { id }))) throw new Refusal('reward_has_no_codes');
  const codes = await readCodeFile(file);
  const added = preview
    ? await countNew(call.db, codes)
    : await call.transact(async (work) => addCodes(work, await lockReward(work, id), codes));
  const sample = distinct([...codes.slice(0, SAMPLE_SIZE - 1), codes.at(-1)]);
  return { added, skipped: codes.length - added, sample };
}
