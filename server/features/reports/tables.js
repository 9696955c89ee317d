import { sql } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../plumbing/db/columns.js';
import { suspensions, userRef } from '../accounts/tables.js';
import { enquiries } from '../enquiries/tables.js';
import { listings } from '../listings/tables.js';

export const reports = pgTable(
  'reports',
  {
    id: primaryId(),
    /** Null when the server made the report, or its maker has deleted their account. */
    reporterId: userRef(),
    /** Who is reported: a listing's owner, or the other party of a thread. */
    userId: userRef().notNull(),
    /** Only ever a listing of the reported person's own. */
    listingId: uuid().references(() => listings.id),
    enquiryId: uuid().references(() => enquiries.id),
    /** The thread's length when it was reported. Staff read nothing later. */
    messageCount: integer(),
    cityId: text().notNull(),
    reason: text().notNull(),
    note: text(),
    status: text().notNull(),
    /** Set while it is open. */
    dueAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => {
    const isOpen = sql`${table.dueAt} is not null`;
    return [
      index('reports_to_handle').on(table.dueAt, table.id).where(isOpen),
      index('reports_to_handle_by_city').on(table.cityId, table.dueAt, table.id).where(isOpen),
      index('reports_in_order').on(table.createdAt, table.id),
      index('reports_by_listing').on(table.listingId, table.createdAt, table.id),
      index('reports_by_user').on(table.userId, table.createdAt, table.id),
      index('reports_by_reporter').on(table.reporterId, table.createdAt, table.id),
      uniqueIndex('reports_made_once')
        .on(table.reporterId, sql`coalesce(${table.enquiryId}, ${table.listingId})`)
        .where(isOpen),
    ];
  },
);

/** Whose a suspension is and why, for as long as that account exists. */
export const suspendedAccounts = pgTable(
  'suspended_accounts',
  {
    userId: userRef().primaryKey(),
    phoneKey: text()
      .notNull()
      .references(() => suspensions.phoneKey),
    reason: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index('suspended_accounts_in_order').on(table.createdAt, table.userId)],
);

/** What staff need of a deleted account, for as long as a report about it is open. */
export const reportedLeavers = pgTable('reported_leavers', {
  userId: userRef().primaryKey(),
  phoneKey: text().notNull(),
  /** The latest account to have had that number since. */
  successorId: userRef(),
  /** The `id` and `listingId` of each payment for a reported listing, a link that deletion cuts. */
  payments: jsonb().notNull(),
});
