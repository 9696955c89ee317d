import * as z from 'zod';
import { MAX_DEPOSIT } from '../input/deposits.js';
import * as field from '../input/fields.js';
import { TERMS, dueDay, maintenance } from './input.js';

const deposit = (min) => field.rupees({ min, max: MAX_DEPOSIT });

const CHANGE_TERMS = {
  rent: { from: field.month, rent: TERMS.rent },
  maintenance: { from: field.month, maintenance },
  due_day: { from: field.month, dueDay },
  deposit: { amount: deposit(1) },
  last_day: { lastDay: field.date },
  stay_on: { rent: field.optional(TERMS.rent) },
  call_off: {},
  correction: z.object({ ...TERMS, deposit: deposit(0) }).partial().shape,
};

/** A schema for each kind of change. `version` is that of the terms which its sender saw. */
export const CHANGE_SCHEMAS = Object.fromEntries(
  Object.entries(CHANGE_TERMS).map(([kind, terms]) => [
    kind,
    z.strictObject({
      kind: z.literal(kind),
      ...terms,
      note: field.optional(field.reason),
      version: field.version.optional(),
    }),
  ]),
);

export const changeSchema = z.discriminatedUnion('kind', Object.values(CHANGE_SCHEMAS), {
  error: 'Choose what to change',
});
