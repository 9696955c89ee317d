import { bigint, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../plumbing/db/columns.js';
import { userRef } from '../accounts/tables.js';

export const staffActions = pgTable(
  'staff_actions',
  {
    id: primaryId(),
    position: bigint({ mode: 'number' }).generatedByDefaultAsIdentity(),
    staffId: userRef().notNull(),
    kind: text().notNull(),
    itemId: uuid().notNull(),
    ownerId: userRef(),
    /** Null once the item's owner has deleted their account. */
    values: jsonb(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('staff_actions_in_order').on(table.position),
    index('staff_actions_by_item').on(table.itemId, table.position),
    index('staff_actions_by_owner').on(table.ownerId),
  ],
);

/** Who is working on an item of any queue. A row past `expiresAt` means nothing. */
export const staffClaims = pgTable(
  'staff_claims',
  {
    itemId: uuid().primaryKey(),
    staffId: userRef().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index('staff_claims_by_staff').on(table.staffId)],
);
