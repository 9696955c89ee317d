import { isNotNull, isNull } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../plumbing/db/columns.js';
import { userRef } from '../accounts/tables.js';
import { listings } from '../listings/tables.js';
import { payees } from '../payees/tables.js';

export const payments = pgTable(
  'payments',
  {
    id: primaryId(),
    /** The payer. Null once their account is deleted, like everything else that points at them. */
    userId: userRef(),
    payeeId: uuid().references(() => payees.id, { onDelete: 'set null' }),
    /** The user whose payout account is paid. */
    recipientId: userRef(),
    listingId: uuid().references(() => listings.id, { onDelete: 'set null' }),
    tenancyId: uuid(),
    month: text(),
    /** The tenancy's, as it was when this was paid. */
    address: text(),
    category: text().notNull(),
    amount: integer().notNull(),
    fee: integer().notNull(),
    cashback: integer().notNull(),
    cashbackUsed: integer().notNull(),
    status: text().notNull(),
    gatewayRef: text(),
    refundRef: text(),
    /** The address at which the payer reaches us, kept until the charge ends. */
    origin: text(),
    /** The page that the payer must open, as the gateway gave it. */
    action: jsonb(),
    /** When the charge went through, if the payer had such a page to finish first. */
    actedAt: instant(),
    /** One of `PAYMENT_FAILURES` as its `kind`, beside its values. */
    failure: jsonb(),
    refundReason: text(),
    /** One of `PAYMENT_REVERSALS`, if the money went back without our asking. */
    reversal: text(),
    cardNetwork: text(),
    cardLast4: text('card_last4'),
    idempotencyKey: text(),
    /** A keyed hash of who and how much, to tell a repeat from another payment with the same key. */
    termsHash: text(),
    createdAt: instant().notNull(),
    settledAt: instant(),
    /** When the gateway expects the payee's bank to have the money. */
    arrivesAt: instant(),
    /** Also on a failed payment, once a charge that came too late has been returned. */
    refundedAt: instant(),
    /**
     * Set while the gateway still owes us the end of a charge or a refund. It lies ahead while that
     * end is not yet due.
     */
    waitingSince: instant(),
    /** When to ask it next. */
    checkAt: instant(),
    /** When to ask whether a settled or failed payment has stayed so. */
    recheckAt: instant(),
  },
  (table) => [
    uniqueIndex('payments_by_attempt').on(table.userId, table.idempotencyKey),
    index('payments_by_payer').on(table.userId, table.createdAt, table.id),
    index('payments_by_category').on(table.userId, table.category, table.createdAt, table.id),
    index('payments_by_recipient')
      .on(table.recipientId, table.createdAt, table.id)
      .where(isNotNull(table.recipientId)),
    index('payments_by_payee').on(table.payeeId),
    index('payments_by_listing').on(table.listingId).where(isNotNull(table.listingId)),
    index('payments_by_gateway_ref').on(table.gatewayRef),
    index('payments_to_check').on(table.checkAt).where(isNotNull(table.checkAt)),
    index('payments_to_recheck').on(table.recheckAt).where(isNotNull(table.recheckAt)),
    index('payments_waiting').on(table.waitingSince, table.id).where(isNotNull(table.waitingSince)),
    index('payments_to_purge').on(table.createdAt).where(isNull(table.userId)),
  ],
);
