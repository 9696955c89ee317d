import * as z from 'zod';
import { PAYMENT_REVERSALS } from '#domain/notices/payment-failures.js';
import { PAYMENT_CATEGORIES } from '#domain/payments/categories.js';
import { PAYMENT_LIFECYCLE } from '#domain/payments/lifecycle.js';
import { accountShape, accountToPayShape } from '../payees/shapes.js';

/** What an owner sees of a payment: nothing of the payer's card, fee or cashback. */
export const receivedShape = z.object({
  id: z.string(),
  direction: z.literal('received'),
  category: z.enum(Object.keys(PAYMENT_CATEGORIES)),
  amount: z.int(),
  status: z.enum(Object.keys(PAYMENT_LIFECYCLE.states)),
  isRefunding: z.boolean(),
  refundReason: z.string().nullable(),
  reversal: z.enum(Object.keys(PAYMENT_REVERSALS)).nullable(),
  gatewayRef: z.string().nullable(),
  payerName: z.string().nullable(),
  payee: accountShape.nullable(),
  listingId: z.string().nullable(),
  listingTitle: z.string().nullable(),
  tenancyId: z.string().nullable(),
  month: z.string().nullable(),
  address: z.string().nullable(),
  createdAt: z.date(),
  settledAt: z.date().nullable(),
  arrivesAt: z.date().nullable(),
  refundedAt: z.date().nullable(),
});

export const paymentShape = receivedShape.extend({
  direction: z.literal('sent'),
  action: z.object({ url: z.string(), expiresAt: z.date() }).nullable(),
  userId: z.string().nullable(),
  payeeId: z.string().nullable(),
  isPayeeSaved: z.boolean(),
  fee: z.int(),
  cashback: z.int(),
  cashbackUsed: z.int(),
  total: z.int(),
  failureKind: z.string().nullable(),
  failureReason: z.string().nullable(),
  cardNetwork: z.string().nullable(),
  cardLast4: z.string().nullable(),
});

export const sentOrReceivedShape = z.discriminatedUnion('direction', [paymentShape, receivedShape]);

export const staffPaymentShape = paymentShape.extend({
  payerPhone: z.string().nullable(),
  waitingSince: z.date().nullable(),
  overdue: z.boolean(),
  isOwn: z.boolean(),
});

export const listingPayeeShape = z.object({
  category: z.string(),
  account: accountToPayShape.nullable(),
  listing: z.object({
    id: z.string(),
    status: z.string(),
    purpose: z.string(),
    type: z.string(),
    title: z.string(),
    price: z.int(),
    deposit: z.int().nullish(),
    maintenance: z.int().nullish(),
    areaSqft: z.int(),
    rooms: z.int().nullish(),
    cityId: z.string(),
    locality: z.string(),
    photos: z.array(z.string()),
  }),
});
