import { and, inArray, isNull, sql } from 'drizzle-orm';
import { users } from '../../server/features/accounts/tables.js';
import { inBatches } from '../../server/plumbing/db/batches.js';
import { addToCount } from '../../server/plumbing/limits/counters.js';

// Enough that no sample owner is flagged for having many listings.
const POOL_SIZE = 1000;
const FOR_GOOD = new Date('2200-01-01');

/** "Owner 1" has the number +91 90000 01001. */
const pooledOwner = (turn) => ({
  phoneE164: `+91900000${1001 + (turn % POOL_SIZE)}`,
  name: `Owner ${1 + (turn % POOL_SIZE)}`,
});

export const POOLED_PHONES = Array.from(
  { length: POOL_SIZE },
  (_, turn) => pooledOwner(turn).phoneE164,
);

/** Those of the ids that are accounts. */
export async function existingOwnerIds({ db }, ids) {
  const found = await db
    .select({ id: users.id })
    .from(users)
    .where(and(inArray(users.id, [...new Set(ids)]), isNull(users.deletedAt)));
  return new Set(found.map(({ id }) => id));
}

/** Makes the accounts that are missing, and gives every account's id by its number. */
async function ensureOwners({ db, clock }, profiles) {
  const distinct = [...new Map(profiles.map((profile) => [profile.phoneE164, profile])).values()];
  const ids = new Map();
  for (const batch of inBatches(distinct.sort((a, b) => a.phoneE164 - b.phoneE164))) {
    const accounts = await db
      .insert(users)
      .values(batch.map((profile) => ({ ...profile, createdAt: clock.now() })))
      .onConflictDoUpdate({ target: users.phoneE164, set: { name: sql`${users.name}` } })
      .returning();
    for (const { phoneE164, id } of accounts) ids.set(phoneE164, id);
  }
  return ids;
}

/**
 * An owner's id for each row: its `ownerId`, the account of its `ownerPhone`, or the next of a pool
 * of owners, whose turns carry on from one load to the next.
 */
export async function ownerIdsFor(services, rows) {
  const amount = rows.filter(({ ownerId, ownerPhone }) => !ownerId && !ownerPhone).length;
  const { count } = await addToCount(services, 'pooled-owners', { until: FOR_GOOD, amount });
  let turn = count - amount;
  const profiles = rows.map(({ ownerId, ownerPhone, cityId }) => {
    if (ownerId) return null;
    if (!ownerPhone) return { ...pooledOwner(turn++), cityId };
    return { phoneE164: ownerPhone, name: 'Owner', cityId };
  });
  const ids = await ensureOwners(services, profiles.filter(Boolean));
  return rows.map(({ ownerId }, index) => ownerId ?? ids.get(profiles[index].phoneE164));
}
