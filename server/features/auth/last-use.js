// A request notes its session's use in memory and a sweep stores it, so that no read waits for a
// write, or fails on a full disk.
import { sql } from 'drizzle-orm';
import { inBatches } from '../../plumbing/db/batches.js';
import { users } from '../accounts/tables.js';
import { sessions } from './tables.js';

const unstoredByServer = new WeakMap();

/** @returns {Map<string, { sessionId: string, userId: string, at: Date }>} */
function unstoredUses({ config }) {
  if (!unstoredByServer.has(config)) unstoredByServer.set(config, new Map());
  return unstoredByServer.get(config);
}

export function noteUse(services, { id: userId, sessionId }) {
  unstoredUses(services).set(sessionId, { sessionId, userId, at: services.clock.now() });
}

export function lastUseOf(services, { id, lastUsedAt }) {
  const unstored = unstoredUses(services).get(id)?.at;
  return unstored > lastUsedAt ? unstored : lastUsedAt;
}

/** Gives the ids that it reached. It passes over locked rows, since waiting could deadlock. */
async function moveLastUse({ db }, table, uses, idName) {
  const { rows } = await db.execute(sql`
    with used as (
      select id, max(at) as at
      from unnest(
        ${sql.param(uses.map((use) => use[idName]))}::uuid[],
        ${sql.param(uses.map(({ at }) => at.toISOString()))}::timestamptz[]
      ) as uses (id, at)
      group by id
    ), free as (
      select id from ${table} where id = any(array(select id from used))
      for no key update skip locked
    )
    update ${table} set last_used_at = greatest(last_used_at, used.at) from used
    where ${table.id} = used.id and ${table.id} = any(array(select id from free))
    returning used.id`);
  return new Set(rows.map(({ id }) => id));
}

export async function storeUses(services) {
  const unstored = unstoredUses(services);
  for (const uses of inBatches([...unstored.values()])) {
    await moveLastUse(services, sessions, uses, 'sessionId');
    const reached = await moveLastUse(services, users, uses, 'userId');
    for (const use of uses) {
      const isLatest = unstored.get(use.sessionId) === use;
      if (isLatest && reached.has(use.userId)) unstored.delete(use.sessionId);
    }
  }
}
