import * as z from 'zod';

export const accountShape = z.object({
  id: z.string(),
  name: z.string(),
  accountNo: z.string().nullable(),
  ifsc: z.string().nullable(),
  bankName: z.string().nullable(),
  reference: z.string().nullable(),
});

export const accountToPayShape = accountShape.extend({
  changedAt: z
    .date()
    .nullish()
    .describe('If set, the payer must confirm this account: send its id as `payoutAccountId`'),
});

export const payeeShape = accountShape.extend({
  userId: z.string(),
  category: z.string(),
  createdAt: z.date(),
});

export const upiIdToPayShape = z.object({
  upiId: z.string(),
  changedAt: z.date().nullable().describe('If set, the payer should check it with the landlord'),
});
