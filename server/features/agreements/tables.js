import { inArray, or } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { OPEN_STATUSES } from '#domain/agreements/lifecycle.js';
import { instant, primaryId } from '../../plumbing/db/columns.js';
import { userRef } from '../accounts/tables.js';

export const isOpen = (table) => inArray(table.status, OPEN_STATUSES).inlineParams();

/** An open request, or a delivered one whose correction has yet to reach its PDF. */
export const awaitsPdf = (table) => or(isOpen(table), table.isPdfOutdated);

export const agreements = pgTable(
  'agreements',
  {
    id: primaryId(),
    userId: userRef().notNull(),
    /** No foreign key, since an agreement outlives the listing that led to it. */
    listingId: uuid(),
    status: text().notNull(),
    version: integer().notNull().default(1),
    landlordName: text().notNull(),
    tenantName: text().notNull(),
    address: text().notNull(),
    cityId: text(),
    use: text(),
    rent: integer().notNull(),
    /** Per cent. */
    yearlyRise: doublePrecision(),
    deposit: integer().notNull(),
    startDate: date().notNull(),
    termMonths: integer().notNull(),
    lockInMonths: integer().notNull(),
    noticeMonths: integer().notNull(),
    /** How many PDFs have been delivered. Only the latest is kept. */
    edition: integer().notNull().default(0),
    /** The details were corrected after the latest PDF was delivered. */
    isPdfOutdated: boolean().notNull().default(false),
    cancelReason: text(),
    createdAt: instant().notNull(),
    dueAt: instant().notNull(),
    takenUpAt: instant(),
    deliveredAt: instant(),
    cancelledAt: instant(),
    /** The requester deleted their account, and the names, address and PDF went with it. */
    isErased: boolean().notNull().default(false),
  },
  (table) => [
    index('agreements_by_user').on(table.userId, table.createdAt, table.id),
    index('agreements_delivered').on(table.deliveredAt, table.id),
    index('agreements_to_fulfil').on(table.dueAt, table.id).where(awaitsPdf(table)),
    index('agreements_to_fulfil_by_city')
      .on(table.cityId, table.dueAt, table.id)
      .where(awaitsPdf(table)),
  ],
);
