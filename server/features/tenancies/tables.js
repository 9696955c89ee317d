import { isNotNull, sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../plumbing/db/columns.js';
import { userRef } from '../accounts/tables.js';
import { payments } from '../payments/tables.js';

/** A tenancy's terms as they stand. What they were before is in its changes. */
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
    /** The book that this one's party was removed from. */
    copiedFromId: uuid(),
    /** A renewal that the other party has yet to accept. Nothing is owed under it. */
    isOffer: boolean().notNull().default(false),
    /** Someone was removed and has a copy, so what they wrote or agreed cannot be undone alone. */
    isParted: boolean().notNull().default(false),
    sharedAt: instant(),
    version: integer().notNull().default(1),
    landlordName: text().notNull(),
    tenantName: text().notNull(),
    landlordPan: text(),
    /** Whom receipts name instead, each with a `name` and a `share`, and an owner with a `pan`. */
    coTenants: jsonb().notNull().default([]),
    coOwners: jsonb().notNull().default([]),
    address: text().notNull(),
    /** With `maintenance` and `dueDay`, as in the first month. */
    rent: integer().notNull(),
    maintenance: integer().notNull().default(0),
    /** Per cent. */
    yearlyRise: doublePrecision(),
    /** What those three became later: see `Step` in domain/tenancies/schedule.js. */
    steps: jsonb().notNull().default([]),
    isFirstMonthByDay: boolean().notNull().default(false),
    deposit: integer().notNull(),
    /** What its renewal took over. */
    depositCarried: integer().notNull().default(0),
    startDate: date().notNull(),
    termMonths: integer().notNull(),
    lockInMonths: integer().notNull(),
    noticeMonths: integer().notNull(),
    dueDay: integer().notNull(),
    /** The term's last day, the one that notice or agreement set, or `NO_END`. */
    endDate: date().notNull(),
    endAgreedOn: date(),
    isMonthToMonth: boolean().notNull().default(false),
    noticeBy: text(),
    noticeOn: date(),
    /** The other side's `noticeBy`, `noticeOn` and `endDate`, if this notice overtook theirs. */
    earlierNotice: jsonb(),
    invitationStatus: text(),
    /** The invited number's keyed hash, until it answers. */
    inviteeKey: text(),
    inviteeLast4: text('invitee_last4'),
    invitationExpiresAt: instant(),
    /** Every reminder before this instant has been dealt with. */
    remindAt: instant(),
    /** From `summaryOf`. A write clears the date, as must a migration that changes what books say. */
    summary: jsonb(),
    chart: bigint({ mode: 'number' }).array(),
    summaryStaleOn: date(),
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
      index('tenancies_to_summarise').on(table.summaryStaleOn),
      index('tenancies_on_offer')
        .on(table.invitationExpiresAt)
        .where(sql`${table.isOffer}`),
    ];
  },
);

const ofTenancy = () => ({
  id: primaryId(),
  position: bigint({ mode: 'number' }).generatedByDefaultAsIdentity(),
  tenancyId: uuid()
    .notNull()
    .references(() => tenancies.id, { onDelete: 'cascade' }),
});

export const rentEntries = pgTable(
  'rent_entries',
  {
    ...ofTenancy(),
    kind: text().notNull(),
    /** Null for the deposit's entries, and for a payment that goes to the oldest debts. */
    month: text(),
    /** Negative in an entry that reverses another. */
    amount: integer().notNull(),
    date: date().notNull(),
    mode: text(),
    /** A reference, or what a bill or deduction is for. */
    note: text(),
    /** An electricity bill's `from`, `to` and `rate`. */
    meter: jsonb(),
    /** The account that a tenant typed in for a card payment. */
    paidTo: text(),
    /** How much of a deposit's return was the tenant's overpayment. */
    ofCredit: integer().notNull().default(0),
    /** `pending` at the gateway, `recorded` on the tenant's word, `confirmed` or `disputed`. */
    status: text().notNull(),
    /** A role. It stays, with the note, once they have confirmed the entry after all. */
    disputedBy: text(),
    disputeNote: text(),
    /** When it was last confirmed or disputed. */
    answeredAt: instant(),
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

export const tenancyChanges = pgTable(
  'tenancy_changes',
  {
    ...ofTenancy(),
    kind: text().notNull(),
    terms: jsonb().notNull(),
    before: jsonb().notNull(),
    note: text(),
    status: text().notNull(),
    /** A role. */
    proposedBy: text().notNull(),
    isFromAgreement: boolean().notNull().default(false),
    /** It was made in a book kept alone, with nobody to ask. */
    wasMadeAlone: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    answeredAt: instant(),
  },
  (table) => [
    index('tenancy_changes_by_tenancy').on(table.tenancyId, table.position),
    index('tenancy_changes_open')
      .on(table.tenancyId)
      .where(sql`${table.status} = 'proposed'`),
  ],
);
