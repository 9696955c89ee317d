// A claim tells colleagues to keep off, and no decision checks it: each is guarded by its item's own
// status and version, so a client that never claims still works.
import { and, eq, gt, inArray, lte, ne, notExists } from 'drizzle-orm';
import { later } from '#domain/basics/time.js';
import { CLAIM } from '#domain/staff/desk.js';
import { lockName } from '../../plumbing/db/locks.js';
import { pageOf } from '../../plumbing/db/paging.js';
import { purgeRows } from '../../plumbing/db/purge.js';
import { transaction } from '../../plumbing/services.js';
import { users } from '../accounts/tables.js';
import { staffClaims } from './tables.js';

const { itemId, staffId, expiresAt } = staffClaims;

const selectClaims = ({ db }) =>
  db
    .select({ itemId, staffId, staffName: users.name, expiresAt })
    .from(staffClaims)
    .innerJoin(users, and(eq(users.id, staffId), eq(users.isStaff, true)));

const isLive = ({ clock }) => gt(expiresAt, clock.now());

const colleaguesClaimOn = (services, staff, id) =>
  selectClaims(services).where(and(eq(itemId, id), ne(staffId, staff.id), isLive(services)));

/** A condition on a queue's `id` column: no colleague of this staff member has the item. */
export const isFreeFor = (services, staff, id) => notExists(colleaguesClaimOn(services, staff, id));

/**
 * Claims an item, or renews the claim, unless a colleague has it and it is not to be taken over.
 * @returns The claim that then stands, whoever's it is.
 */
export const claimItem = (services, staff, id, { takeOver }) =>
  transaction(services, async (services) => {
    await lockName(services, `claim ${id}`);
    const [theirs] = await colleaguesClaimOn(services, staff, id);
    if (theirs && !takeOver) return theirs;
    const claim = { staffId: staff.id, expiresAt: later(services.clock.now(), CLAIM.lasts) };
    await services.db
      .insert(staffClaims)
      .values({ itemId: id, ...claim })
      .onConflictDoUpdate({ target: itemId, set: claim });
    return { itemId: id, staffName: staff.name, ...claim };
  });

/** Leaves alone a claim that has since passed to a colleague. */
export const releaseItem = ({ db }, staff, id) =>
  db.delete(staffClaims).where(and(eq(itemId, id), eq(staffId, staff.id)));

export const listClaims = (services, paging) =>
  pageOf(selectClaims(services), { where: isLive(services), by: { expiresAt, itemId } }, paging);

export const purgeLapsedClaims = (services) =>
  purgeRows(services, itemId, { where: lte(expiresAt, services.clock.now()) });

export const claimsOfStaff = {
  id: itemId,
  of: (userId) => eq(staffId, userId),
  clear: ({ db }, { ids }) => db.delete(staffClaims).where(inArray(itemId, ids)),
};
