import * as z from 'zod';
import { PAYEE_STATUSES } from '#domain/payments/payee-checks.js';

export const accountShape = z.object({
  id: z.string(),
  name: z.string(),
  accountNo: z.string().nullable(),
  ifsc: z.string().nullable(),
  bankName: z.string().nullable(),
  reference: z.string().nullable(),
});

const status = z.enum(Object.keys(PAYEE_STATUSES)).describe('Only `registered` can be paid');

/** An account as the user who gave its details sees it. */
export const checkedAccountShape = accountShape.extend({ status, refusal: z.string().nullable() });

export const accountToPayShape = accountShape.extend({
  status,
  changedAt: z
    .date()
    .nullish()
    .describe('If set, the payer must confirm this account: send its id as `payoutAccountId`'),
});

export const payeeShape = checkedAccountShape.extend({
  userId: z.string(),
  category: z.string(),
  createdAt: z.date(),
});

export const upiIdToPayShape = z.object({
  upiId: z.string(),
  changedAt: z.date().nullable().describe('If set, the payer should check it with the landlord'),
});
