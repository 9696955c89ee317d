import { boolean, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../plumbing/db/columns.js';
import { userRef } from '../accounts/tables.js';

/** A number's one unused code. */
export const codes = pgTable('codes', {
  phoneKey: text().primaryKey(),
  seed: text().notNull(),
  sentAt: instant().notNull(),
  /** What its askers' addresses get back once it is used. */
  countedAsUnused: jsonb().notNull(),
});

/** Devices that have signed in to an account. They outlive its sessions. */
export const knownDevices = pgTable(
  'known_devices',
  {
    id: primaryId(),
    userId: userRef().notNull(),
    /**
     * It was signed out from elsewhere, so its next sign-in is news. It keeps its allowance of
     * codes, or a thief could sign the owner out and then lock them out.
     */
    isDisowned: boolean().notNull().default(false),
    expiresAt: instant().notNull(),
  },
  (table) => [
    index('known_devices_by_user').on(table.userId),
    index('known_devices_by_expiry').on(table.expiresAt),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    id: primaryId(),
    userId: userRef().notNull(),
    deviceId: uuid(),
    deviceName: text(),
    signedInAt: instant().notNull(),
    lastUsedAt: instant().notNull(),
    /** When it last gave a code, if that is known. */
    confirmedAt: instant(),
    expiresAt: instant().notNull(),
  },
  (table) => [
    index('sessions_by_user').on(table.userId),
    index('sessions_by_expiry').on(table.expiresAt),
  ],
);
