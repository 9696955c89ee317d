import { boolean, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../plumbing/db/columns.js';

/** A deleted account keeps only its id, so that the other party's threads still hang together. */
export const users = pgTable('users', {
  id: primaryId(),
  phoneE164: text('phone_e164').unique('users_phone'),
  name: text(),
  /** A stored name that today's rules would refuse. Others see only `name`, its allowed part. */
  typedName: text(),
  email: text(),
  cityId: text(),
  isStaff: boolean().notNull().default(false),
  smsAlerts: boolean().notNull().default(true),
  /** Each topic that was switched, and whether it is on. */
  smsTopics: jsonb().notNull().default({}),
  createdAt: instant().notNull(),
  /** Its latest sign-in or signed-in request, stored within a minute. Null until it signs in. */
  lastUsedAt: instant(),
  /** Wrong proofs since it became dormant. */
  proofMisses: integer().notNull().default(0),
  /** When it was last recovered by something less than a code to a number in use. */
  weaklyProvedAt: instant(),
  deletedAt: instant(),
});

/** A column that points at a user. */
export const userRef = () => uuid().references(() => users.id);

/** Kept by the number's keyed hash, so that deleting the account does not lift it. */
export const suspensions = pgTable('suspensions', {
  phoneKey: text().primaryKey(),
  createdAt: instant().notNull(),
});

/** Files of deleted accounts, noted in the deletion's transaction so that a crash leaves none behind. */
export const filesToErase = pgTable('files_to_erase', { key: text().primaryKey() });

/** Deleted accounts that had too much to clear in one transaction. */
export const accountsToClear = pgTable('accounts_to_clear', { userId: userRef().primaryKey() });
