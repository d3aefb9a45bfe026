import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';

/** Waits for what the server does by its own timers. */
export async function eventually(isSo, withinMs = 25_000) {
  const deadline = Date.now() + withinMs;
  while (!(await isSo())) {
    assert.ok(Date.now() < deadline, `It did not come to pass: ${isSo}`);
    await sleep(50);
  }
}

/** Makes a write, such as `'update on payments'`, fail when `condition` holds. Gives the function that mends it. */
export async function breakWrites({ db }, write, condition) {
  const name = `broken_${randomUUID().replaceAll('-', '')}`;
  const run = (text) => sql.raw(text).execute(db);
  await run(`
    create function ${name}() returns trigger language plpgsql as $$ begin raise 'Sample defect'; end $$;
    create trigger ${name} before ${write} for each row when (${condition}) execute function ${name}()`);
  return () => run(`drop function ${name} cascade`);
}

/** A row of failed work that no sweep will clear. Gives its `{id}`. */
export async function plantFailure({ db }) {
  const id = randomUUID();
  await sql`
    insert into sweep_failures values (${id}, 'sample', ${id}, '{}', 1, 'Sample defect', now(), now())`.execute(
    db,
  );
  return { id };
}
