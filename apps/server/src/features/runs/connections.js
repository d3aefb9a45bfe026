import { sql } from 'kysely';
import { platformsOffered } from '../../adapters/localFitness.js';
import { insertMany, wholeList } from '../../platform/database/index.js';
import { orNotFound, Refusal } from '../../platform/errors/refusal.js';
import { lockUsers } from '../../platform/calls/work.js';
import { enqueueSyncs, linksOf } from './syncing.js';

const NEVER_LINKED = { status: null, lastSyncAt: null, pending: 0, synced: 0, failed: 0 };

export async function listConnections({ db, caller, settings }) {
  const countOf = (status) => sql`(
    select count(*) from run_syncs sync
    where (sync.user_id, sync.platform, sync.status) = (link.user_id, link.platform, ${status})) as ${sql.id(status)}`;
  const { rows } = await sql`
    select platform, status, last_sync_at, ${sql.join(['pending', 'synced', 'failed'].map(countOf))}
    from fitness_links link where user_id = ${caller.id}`.execute(db);
  const items = [...platformsOffered(settings)].map(([platform, { name }]) => ({
    platform,
    name,
    ...(rows.find((row) => row.platform === platform) ?? NEVER_LINKED),
  }));
  return wholeList(items);
}

const findPlatform = ({ settings }, platform) => orNotFound(platformsOffered(settings).get(platform));

/** Runs a change to the caller's link with a platform, and gives the link as it then is. */
const changeLink = (call, platform, change) =>
  call.transact(async (work) => {
    await lockUsers(work, [work.caller.id]);
    await change(work);
    work.markStale(work.caller.id, 'runs');
    return (await listConnections(work)).items.find((link) => link.platform === platform);
  });

export async function linkPlatform(call, { platform }) {
  const userId = call.caller.id;
  await findPlatform(call, platform).link(userId);
  const relink = 'on conflict (user_id, platform) do update set status = excluded.status';
  return changeLink(call, platform, ({ db }) =>
    insertMany(db, 'fitnessLinks', [{ userId, platform, status: 'linked' }], relink),
  );
}

/** Ours first, so that nothing more is sent even if the platform cannot be reached. */
export async function unlinkPlatform(call, { platform }) {
  const userId = call.caller.id;
  const fitnessSync = findPlatform(call, platform);
  const isThisLink = sql`user_id = ${userId} and platform = ${platform}`;
  const link = await changeLink(call, platform, async ({ db }) => {
    await db.updateTable('fitnessLinks').set({ status: 'revoked' }).where(isThisLink).execute();
    await db.deleteFrom('runSyncs').where(isThisLink).where('status', '<>', 'synced').execute();
  });
  await fitnessSync.unlink(userId);
  return link;
}

export function retryPlatform(call, { platform }) {
  findPlatform(call, platform);
  return changeLink(call, platform, async (work) => {
    const { db, caller } = work;
    const link = await linksOf(db, caller.id).where('platform', '=', platform).executeTakeFirst();
    if (!link) throw new Refusal('not_linked');
    const retried = await db
      .updateTable('runSyncs')
      .set({ status: 'pending' })
      .where('userId', '=', caller.id)
      .where('platform', '=', platform)
      .where('status', '=', 'failed')
      .returning(['runId', 'platform'])
      .execute();
    await enqueueSyncs(work, retried);
  });
}
