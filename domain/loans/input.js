import * as z from 'zod';
import { CRORE } from '../basics/rupees.js';
import { decisionSchema } from '../input/decision.js';
import * as field from '../input/fields.js';
import { promisesLoan } from './promises.js';

export const MAX_LOAN_REQUESTS_A_DAY = 20;

export const loanSchema = z.strictObject({
  income: field.rupees({ min: 1_000, max: 10 * CRORE, missing: 'Enter your monthly income' }),
  amount: field.rupees({ min: 10_000, max: 100 * CRORE, missing: 'Enter the amount you need' }),
  consent: z.literal(true, 'Tick the box to let us share your details'),
  /** The lender that the consent named. */
  lenderName: z.string('Name the lender').optional(),
});

export const lenderResponseSchema = decisionSchema({
  note: field
    .text({ missing: 'Write what the lender said', max: 500, multiline: true })
    .refine(
      (note) => !promisesLoan(note),
      'Do not say that the loan is granted: only the lender may tell the customer that',
    ),
});
