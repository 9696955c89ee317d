import * as z from 'zod';

export const accountShape = z.object({
  id: z.string(),
  name: z.string(),
  accountNo: z.string().nullable(),
  ifsc: z.string().nullable(),
  bankName: z.string().nullable(),
  reference: z.string().nullable(),
});

export const payeeShape = accountShape.extend({
  userId: z.string(),
  category: z.string(),
  createdAt: z.date(),
});
