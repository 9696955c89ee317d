import { isNotNull } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../plumbing/db/columns.js';
import { userRef } from '../accounts/tables.js';

/** Requests for an account that two of the staff must agree to. */
export const recoveries = pgTable(
  'recoveries',
  {
    id: primaryId(),
    userId: userRef().notNull(),
    /** The number that asks for the account, until the request ends. */
    phoneE164: text('phone_e164'),
    status: text().notNull(),
    /** The first of the two. */
    agreedBy: userRef(),
    /** Set while it is open. */
    dueAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('recoveries_by_user').on(table.userId),
    index('recoveries_to_handle').on(table.dueAt, table.id).where(isNotNull(table.dueAt)),
    uniqueIndex('recoveries_one_open').on(table.userId).where(isNotNull(table.dueAt)),
  ],
);

/** Accounts whose number has a new holder, under that number's keyed hash. */
export const setAsideAccounts = pgTable(
  'set_aside_accounts',
  { userId: userRef().primaryKey(), phoneKey: text().notNull(), createdAt: instant().notNull() },
  (table) => [
    index('set_aside_accounts_by_number').on(table.phoneKey),
    index('set_aside_accounts_by_age').on(table.createdAt),
  ],
);

/** Numbers that accounts have lately moved from, as keyed hashes. */
export const formerNumbers = pgTable(
  'former_numbers',
  {
    id: primaryId(),
    userId: userRef().notNull(),
    phoneKey: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('former_numbers_by_user').on(table.userId),
    index('former_numbers_by_number').on(table.phoneKey),
    index('former_numbers_by_age').on(table.createdAt),
  ],
);
