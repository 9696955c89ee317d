import { eq, lte } from 'drizzle-orm';
import { DAY, later } from '#domain/basics/time.js';
import { lockName } from '../../plumbing/db/locks.js';
import { purgeRows } from '../../plumbing/db/purge.js';
import { conflict } from '../../plumbing/errors.js';
import { keyedHash } from '../../plumbing/secret.js';
import { withAccountHeld } from '../accounts/hold.js';
import { requestKeys } from './tables.js';

const KEY_LIFETIME = 30 * DAY;

/**
 * @typedef {object} Creation
 * @property {import('drizzle-orm/pg-core').PgTable} table Holds the rows that the two below give.
 * @property {(services: object, request: object) => Promise<{ id: string }>} create
 * @property {(services: object, request: object, earlier: { id: string, version: number | null }) =>
 *   Promise<{ id: string }>} [amend] Takes a repeat whose body has changed. Without it, that is refused.
 */

export const keyReused = () =>
  conflict(
    'idempotency_key_reused',
    'Your earlier try was saved, and this one differs. Send it again only if you want both.',
  );

async function findEarlier({ db }, table, keyHash) {
  const [earlier] = await db
    .select({ item: table, bodyHash: requestKeys.bodyHash, version: requestKeys.itemVersion })
    .from(requestKeys)
    .innerJoin(table, eq(table.id, requestKeys.itemId))
    .where(eq(requestKeys.keyHash, keyHash));
  return earlier?.item.deletedAt ? undefined : earlier;
}

function noteKey({ db, clock }, item, use) {
  const row = {
    ...use,
    itemId: item.id,
    itemVersion: item.version,
    expiresAt: later(clock.now(), KEY_LIFETIME),
  };
  return db
    .insert(requestKeys)
    .values(row)
    .onConflictDoUpdate({ target: requestKeys.keyHash, set: row });
}

/**
 * Creates something, unless the request's key has already made a thing that is still there.
 * @param {Creation} creation
 * @returns {Promise<{ item: object, isNew: boolean }>}
 */
export async function createOnce(services, request, { table, create, amend }) {
  const { user, params, body, headers, routeOptions } = request;
  const key = headers['idempotency-key'];
  // A key is its sender's own, and nothing tells one guest from another. They have `Write-Id`.
  if (!key || !user) return { item: await create(services, request), isNew: true };

  const [keyHash, bodyHash] = [[user.id, routeOptions.url, params, key], body].map((value) =>
    keyedHash(services.config, 'request', JSON.stringify(value)),
  );
  return withAccountHeld(services, user, async (services) => {
    // A repeat may arrive while the first request is still at work.
    await lockName(services, `request:${keyHash}`);
    const earlier = await findEarlier(services, table, keyHash);
    if (earlier?.bodyHash === bodyHash) return { item: earlier.item, isNew: false };
    if (earlier && !amend) throw keyReused();
    const item = earlier
      ? await amend(services, request, { id: earlier.item.id, version: earlier.version })
      : await create(services, request);
    await noteKey(services, item, { keyHash, bodyHash, userId: user.id });
    return { item, isNew: !earlier };
  });
}

export const dropOldKeys = (services) =>
  purgeRows(services, requestKeys.keyHash, {
    where: lte(requestKeys.expiresAt, services.clock.now()),
  });

export const forgetKeysOfAccount = ({ db }, { user }) =>
  db.delete(requestKeys).where(eq(requestKeys.userId, user.id));
