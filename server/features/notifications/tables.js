import { sql } from 'drizzle-orm';
import { bigint, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../plumbing/db/columns.js';
import { userRef } from '../accounts/tables.js';

export const notifications = pgTable(
  'notifications',
  {
    id: primaryId(),
    position: bigint({ mode: 'number' }).generatedByDefaultAsIdentity(),
    userId: userRef().notNull(),
    kind: text().notNull(),
    variant: text(),
    values: jsonb().notNull(),
    /** The other customer whose doing it tells of. A foreign key would wait for their deletion. */
    personId: uuid(),
    about: jsonb().notNull(),
    createdAt: instant().notNull(),
    readAt: instant(),
    /** Set while an SMS copy is still to be sent. */
    smsDueAt: instant(),
    smsTries: integer().notNull().default(0),
  },
  (table) => [
    index('notifications_by_user').on(table.userId, table.position),
    index('notifications_by_person')
      .on(table.personId)
      .where(sql`${table.personId} is not null`),
    index('notifications_by_age').on(table.createdAt),
    index('notifications_unread')
      .on(table.userId)
      .where(sql`${table.readAt} is null`),
    // An owner of thousands of listings gets as many of these in a day, and one is texted.
    index('notifications_texted_daily')
      .on(table.userId, table.createdAt)
      .where(
        sql`${table.kind} in ('still_available', 'listing_expired', 'draft_expiring') and ${table.variant} is distinct from 'untexted'`,
      ),
    index('notifications_to_text')
      .on(table.smsDueAt)
      .where(sql`${table.smsDueAt} is not null`),
  ],
);

/** Users who are owed one text in place of those that were held back. */
export const smsDigests = pgTable(
  'sms_digests',
  {
    userId: userRef().primaryKey(),
    smsDueAt: instant().notNull(),
    smsTries: integer().notNull().default(0),
  },
  (table) => [index('sms_digests_to_text').on(table.smsDueAt)],
);
