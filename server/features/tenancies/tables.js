import { isNotNull } from 'drizzle-orm';
import {
  bigint,
  date,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../plumbing/db/columns.js';
import { userRef } from '../accounts/tables.js';
import { payments } from '../payments/tables.js';

export const tenancies = pgTable(
  'tenancies',
  {
    id: primaryId(),
    tenantId: userRef(),
    landlordId: userRef(),
    /** The side that invites and removes the other. It passes on if that account is deleted. */
    creatorRole: text().notNull(),
    agreementId: uuid(),
    listingId: uuid(),
    renewsId: uuid(),
    landlordName: text().notNull(),
    tenantName: text().notNull(),
    landlordPan: text(),
    address: text().notNull(),
    rent: integer().notNull(),
    deposit: integer().notNull(),
    startDate: date().notNull(),
    termMonths: integer().notNull(),
    lockInMonths: integer().notNull(),
    noticeMonths: integer().notNull(),
    dueDay: integer().notNull(),
    /** The term's last day, or the earlier one that notice set. */
    endDate: date().notNull(),
    noticeBy: text(),
    noticeOn: date(),
    invitationStatus: text(),
    /** The invited number's keyed hash, until it answers. */
    inviteeKey: text(),
    inviteeLast4: text('invitee_last4'),
    invitationExpiresAt: instant(),
    /** Every reminder before this instant has been dealt with. */
    remindAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => {
    const whereSet = (builder, column) => builder.on(column).where(isNotNull(column));
    return [
      index('tenancies_by_tenant').on(table.tenantId, table.endDate, table.id),
      index('tenancies_by_landlord').on(table.landlordId, table.endDate, table.id),
      whereSet(uniqueIndex('tenancies_by_agreement'), table.agreementId),
      whereSet(index('tenancies_by_renewed'), table.renewsId),
      whereSet(index('tenancies_by_invitee'), table.inviteeKey),
      whereSet(index('tenancies_to_remind'), table.remindAt),
    ];
  },
);

export const rentEntries = pgTable(
  'rent_entries',
  {
    id: primaryId(),
    position: bigint({ mode: 'number' }).generatedByDefaultAsIdentity(),
    tenancyId: uuid()
      .notNull()
      .references(() => tenancies.id, { onDelete: 'cascade' }),
    kind: text().notNull(),
    /** Null for the deposit's entries. */
    month: text(),
    /** Negative in an entry that reverses another. */
    amount: integer().notNull(),
    date: date().notNull(),
    mode: text(),
    /** A reference, or what a deduction is for. */
    note: text(),
    /** `pending` at the gateway, `recorded` on the tenant's word, or `confirmed`. */
    status: text().notNull(),
    /** A role. Null once the person who held it has been removed. */
    recordedBy: text(),
    paymentId: uuid().references(() => payments.id, { onDelete: 'set null' }),
    reversesId: uuid(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('rent_entries_by_tenancy').on(table.tenancyId, table.position),
    index('rent_entries_by_payment').on(table.paymentId).where(isNotNull(table.paymentId)),
    uniqueIndex('rent_entries_reversed_once')
      .on(table.reversesId)
      .where(isNotNull(table.reversesId)),
  ],
);
