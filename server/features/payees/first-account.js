import { and, eq, min } from 'drizzle-orm';
import { CHANGE_WAIT } from '#domain/accounts/waiting-changes.js';
import { later } from '#domain/basics/time.js';
import { payees, upiIds } from './tables.js';

async function earliest({ db }, table, where) {
  const [{ at }] = await db
    .select({ at: min(table.createdAt) })
    .from(table)
    .where(where);
  return at;
}

/**
 * Whether a payout account or UPI ID needs no wait: it is the first of its kind, and its owner has
 * never been in doubt. Added beside the other kind, it would turn away rent that already has
 * somewhere to go, so it waits unless both are being set up together.
 * @param {'payout_account' | 'upi_id'} kind
 */
export async function mayStartAtOnce(services, user, kind) {
  const couldBePaid = and(
    eq(payees.userId, user.id),
    eq(payees.category, 'payout'),
    eq(payees.status, 'registered'),
  );
  const firstAdded = {
    payout_account: await earliest(services, payees, couldBePaid),
    upi_id: await earliest(services, upiIds, eq(upiIds.userId, user.id)),
  };
  const isEstablished = (addedAt) => addedAt && later(addedAt, CHANGE_WAIT) <= services.clock.now();
  return (
    !user.weaklyProvedAt && !firstAdded[kind] && !Object.values(firstAdded).some(isEstablished)
  );
}
