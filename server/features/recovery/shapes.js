import * as z from 'zod';
import { RECOVERY_LIFECYCLE, STANDINGS } from '#domain/recovery/rules.js';

const text = z.string().nullable();

const personShape = z.object({ id: z.string(), name: text, phoneE164: text });

const accountShape = personShape.extend({
  cityId: text,
  standing: z.enum(Object.keys(STANDINGS)),
  createdAt: z.date(),
  lastUsedAt: z.date().nullable(),
});

export const recoveryShape = z.object({
  id: z.string(),
  status: z.enum(Object.keys(RECOVERY_LIFECYCLE.states)),
  account: accountShape,
  phoneE164: text.describe('The number that asks for the account, until the request ends'),
  agreedBy: text.describe('The id of the first staff member to agree'),
  createdAt: z.date(),
  dueAt: z.date().nullable(),
  overdue: z.boolean(),
});

export const recoveryDetailShape = recoveryShape.extend({
  checks: z
    .object({ email: text, payoutName: text, payoutBank: text, referees: z.array(personShape) })
    .nullable()
    .describe('Null once the request has ended'),
});

export const numberShape = z.object({
  phoneE164: z.string(),
  accounts: z.array(accountShape),
  isSuspended: z.boolean(),
  blockedBy: z.int().describe('How many people blocked an earlier account of this number'),
});
