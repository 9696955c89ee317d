import { isNotNull, sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../plumbing/db/columns.js';
import { userRef } from '../accounts/tables.js';

/** Accounts registered with the gateway: those that a user pays, and their own payout account. */
export const payees = pgTable(
  'payees',
  {
    id: primaryId(),
    userId: userRef().notNull(),
    /** A payment category, or `payout`. */
    category: text().notNull(),
    name: text().notNull(),
    /** Masked, but for the last four digits. */
    accountNo: text(),
    ifsc: text(),
    reference: text(),
    /** A keyed hash of where the money goes, however the payee was named. */
    fingerprint: text().notNull(),
    /** A keyed hash of everything typed, so that saving it twice gives one row. */
    detailsHash: text().notNull(),
    /** The `Idempotency-Key` that saved it, under which it can be corrected until it is paid. */
    correctionKey: text(),
    /** The provider's own reference, where it gave one. */
    gatewayRef: text(),
    /** One of `PAYEE_STATUSES`. */
    status: text().notNull().default('registered'),
    /** The gateway's reason for refusing it. */
    refusal: text(),
    /** While it is pending, when to ask the gateway again. */
    nextCheckAt: instant(),
    /** A payout account that started only after a wait, and so one that payers must confirm. */
    hasWaited: boolean().notNull().default(false),
    isPaused: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    /** A removed or replaced payee keeps its row, for the receipts that name it. */
    removedAt: instant(),
  },
  (table) => [
    index('payees_by_user').on(table.userId, table.createdAt, table.id),
    index('payees_to_check').on(table.nextCheckAt).where(isNotNull(table.nextCheckAt)),
    uniqueIndex('payees_one_payout_account')
      .on(table.userId)
      .where(sql`${table.category} = 'payout' and ${table.removedAt} is null`),
  ],
);

/** The UPI IDs that landlords show their tenants. */
export const upiIds = pgTable(
  'upi_ids',
  {
    id: primaryId(),
    userId: userRef().notNull(),
    upiId: text().notNull(),
    /** It started only after a wait, and so is one that tenants should check. */
    hasWaited: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    /** A removed one keeps its row, or removing and adding would be a change with no wait. */
    removedAt: instant(),
  },
  (table) => [
    index('upi_ids_by_user').on(table.userId, table.createdAt, table.id),
    uniqueIndex('upi_ids_one_each')
      .on(table.userId)
      .where(sql`${table.removedAt} is null`),
  ],
);
