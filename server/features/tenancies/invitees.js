// An invitation is addressed to a number, whether or not that has an account.
import { and, desc, eq, getTableColumns, gt, ne, notExists, sql } from 'drizzle-orm';
import { otherRole } from '#domain/tenancies/parties.js';
import { users } from '../accounts/tables.js';
import { phoneKey } from '../accounts/users.js';
import { selectBlocksBetween } from '../blocks/blocks.js';
import { tenancies } from './tables.js';

const MOST_SHOWN = 20;

const inviterId = sql`coalesce(${tenancies.tenantId}, ${tenancies.landlordId})`;

/** Across a block an invitation never arrives, and to its sender it looks merely unanswered. */
export const isInvited = (services, user) =>
  and(
    eq(tenancies.inviteeKey, phoneKey(services.config, user.phoneE164)),
    gt(tenancies.invitationExpiresAt, services.clock.now()),
    ne(inviterId, user.id),
    notExists(selectBlocksBetween(services, user.id, inviterId)),
  );

/** Their senders still see the digits that they typed, and learn nothing of the new number. */
export async function readdressInvitations({ db, config }, { user, formerPhone }) {
  if (!formerPhone) return;
  await db
    .update(tenancies)
    .set({ inviteeKey: phoneKey(config, user.phoneE164) })
    .where(eq(tenancies.inviteeKey, phoneKey(config, formerPhone)));
}

export async function invitationsTo(services, user) {
  const rows = await services.db
    .select({ ...getTableColumns(tenancies), inviterName: users.name })
    .from(tenancies)
    .innerJoin(users, eq(users.id, inviterId))
    .where(isInvited(services, user))
    .orderBy(desc(tenancies.invitationExpiresAt))
    .limit(MOST_SHOWN);
  return rows.map((row) => ({
    ...row,
    role: otherRole(row.creatorRole),
    expiresAt: row.invitationExpiresAt,
  }));
}
