import * as z from 'zod';
import { decisionSchema } from '../input/decision.js';
import * as field from '../input/fields.js';
import { phoneField } from '../input/phone.js';
import { HELP_LIMITS, HELP_SUBJECTS } from './rules.js';
import { withoutSecrets } from './secrets.js';

// Secrets go here, before anything is stored or hashed. From the app they never leave the device.
const message = (missing) =>
  field
    .text({ missing, max: HELP_LIMITS.messageLength, multiline: true })
    .pipe(z.string().overwrite(withoutSecrets));

export const helpMessageSchema = z.strictObject({ text: message('Write your message') });

export const helpRequestSchema = z.strictObject({
  text: message('Tell us what has happened'),
  about: z
    .strictObject({
      kind: field.choice(HELP_SUBJECTS, 'Choose a payment, booking, agreement or listing'),
      id: field.id,
    })
    .optional(),
  phone: field.optional(phoneField),
});

export const helpAnswerSchema = decisionSchema({
  text: message('Write your answer'),
  close: z.boolean('Say true or false').optional(),
});
