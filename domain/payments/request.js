import * as z from 'zod';
import * as field from '../input/fields.js';
import { cardSchema } from './card.js';
import { categoryField } from './payees.js';
import { AMOUNT_LIMITS, amountField, feeFor } from './pricing.js';

export const paymentRequestSchema = z.strictObject({
  payeeId: field.optional(field.text({ missing: 'Choose who to pay', max: 100 })),
  listingId: field.optional(field.id),
  tenancyId: field.optional(field.id),
  /** The month of the tenancy that this pays. */
  month: field.optional(field.month),
  /** What an owner is paid for. A saved payee has a category of its own. */
  category: categoryField.optional(),
  /** The owner's account as the payer reviewed it. The first payment to a changed one needs it. */
  payoutAccountId: field.id.optional(),
  amount: amountField,
  /** Required, unless the gateway collects the card on its own page: then it is refused. */
  card: cardSchema.optional(),
  cashbackUsed: field.rupees({ min: 0, max: feeFor(AMOUNT_LIMITS.max) }).default(0),
  confirmDuplicate: z.boolean('Send true or false').default(false),
});
