import { isNotNull, sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../plumbing/db/columns.js';
import { userRef } from '../accounts/tables.js';
import { placeColumns } from '../addresses/place.js';
import { listings } from '../listings/tables.js';

export const bookings = pgTable(
  'bookings',
  {
    id: primaryId(),
    userId: userRef().notNull(),
    listingId: uuid().references(() => listings.id, { onDelete: 'set null' }),
    category: text().notNull(),
    queue: text().notNull(),
    status: text().notNull(),
    version: integer().notNull().default(1),
    ...placeColumns(),
    slotStart: instant().notNull(),
    notes: text().notNull().default(''),
    budget: integer(),
    rooms: text().array(),
    /** The listed provider whose corrections the booking follows while it is open. */
    providerId: uuid(),
    /** Copied from the provider list, so that the job keeps them if the provider leaves it. */
    providerName: text(),
    providerPhone: text(),
    /** The staff member who arranged the provider, and so must hear of the customer's decisions. */
    handlerId: userRef(),
    quote: integer(),
    quoteExpiresAt: instant(),
    /** Why the booking is back in `requested`: the last quote was `declined` or `expired`. */
    quoteOutcome: text(),
    cancelRequestedAt: instant(),
    /** The customer's reason for asking to cancel, or staff's for cancelling. */
    cancelReason: text(),
    /** Why staff turned down the last request to cancel. */
    keepReason: text(),
    createdAt: instant().notNull(),
    /** When it last began to wait for a quote. */
    requestedAt: instant().notNull(),
    quotedAt: instant(),
    confirmedAt: instant(),
    startedAt: instant(),
    completedAt: instant(),
    cancelledAt: instant(),
    /** When the next step is due. Null once the booking has ended. */
    dueAt: instant(),
  },
  (table) => [
    index('bookings_by_user').on(table.userId, table.createdAt, table.id),
    index('bookings_open').on(table.queue, table.dueAt, table.id).where(isNotNull(table.dueAt)),
    index('bookings_open_by_city')
      .on(table.queue, table.cityId, table.dueAt, table.id)
      .where(isNotNull(table.dueAt)),
    index('bookings_open_by_provider').on(table.providerId).where(isNotNull(table.dueAt)),
    index('bookings_to_expire').on(table.quoteExpiresAt).where(isNotNull(table.quoteExpiresAt)),
    uniqueIndex('bookings_one_open_per_listing')
      .on(table.listingId)
      .where(sql`${table.listingId} is not null and ${table.dueAt} is not null`),
  ],
);
