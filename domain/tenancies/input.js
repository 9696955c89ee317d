import * as z from 'zod';
import { TERM_CHECKS, USUAL_PERIODS, agreementDetailsSchema } from '../agreements/input.js';
import * as field from '../input/fields.js';
import { phoneField } from '../input/phone.js';
import { PRICE_LIMITS } from '../listings/input.js';
import { ungrouped } from '../payments/card.js';
import { DEPOSIT_KINDS, MODES, RENT_KINDS } from './entries.js';
import { ROLES } from './parties.js';

const { cityId, use, ...TERMS } = agreementDetailsSchema.shape;

/** What a tenancy takes over from an agreement, or from the term that it renews. */
export const termsOf = (source) =>
  Object.fromEntries(Object.keys(TERMS).map((name) => [name, source[name]]));

function readPan(typed) {
  const value = ungrouped(typed).toUpperCase();
  return /^[A-Z]{5}\d{4}[A-Z]$/.test(value)
    ? { value }
    : { problem: 'A PAN has five letters, four digits and a letter, such as ABCPE1234F' };
}

const landlordPan = field.optional(field.typedValue(readPan, 'Enter the PAN'));
const mode = field.choice(MODES, 'Choose how it was paid');
const amount = field.rupees({ min: 1, max: PRICE_LIMITS.sale.max });
const note = field.optional(field.text({ missing: 'Enter a note', max: 100 }));

export const roleField = field.choice(ROLES, 'Say whether you are the tenant or the landlord');

export const tenancySchema = z
  .strictObject({
    role: roleField,
    ...TERMS,
    lockInMonths: TERMS.lockInMonths.default(USUAL_PERIODS.lockInMonths),
    noticeMonths: TERMS.noticeMonths.default(USUAL_PERIODS.noticeMonths),
    dueDay: field.optional(field.wholeNumber({ min: 1, max: 31 })),
    landlordPan,
    otherPhone: field.optional(phoneField),
  })
  .check(...TERM_CHECKS);

export const panSchema = z.strictObject({ landlordPan: landlordPan.unwrap() });

export const invitationSchema = z.strictObject({ otherPhone: phoneField });

export const invitationFormSchema = invitationSchema
  .extend({ repeatedPhone: phoneField })
  .refine(({ otherPhone, repeatedPhone }) => otherPhone === repeatedPhone, {
    path: ['repeatedPhone'],
    message: 'The two numbers differ',
  })
  .transform(({ otherPhone }) => ({ otherPhone }));

export const rentEntrySchema = z
  .strictObject({
    kind: field.choice(RENT_KINDS, 'Choose what to record'),
    month: field.month,
    amount,
    date: field.date,
    mode: field.optional(mode),
    note,
  })
  .refine((entry) => entry.kind !== 'outside' || entry.mode, {
    path: ['mode'],
    message: 'Choose how it was paid',
  });

export const backlogSchema = z.strictObject({ mode });

export const depositEntrySchema = z
  .strictObject({
    kind: field.choice(DEPOSIT_KINDS, 'Choose what to record'),
    amount,
    date: field.date,
    note,
  })
  .refine((entry) => entry.kind !== 'deduction' || entry.note, {
    path: ['note'],
    message: 'Say what it is for',
  });

export const noticeSchema = z.strictObject({ lastDay: field.optional(field.date) });

export const renewalSchema = z.strictObject({ rent: TERMS.rent, termMonths: TERMS.termMonths });
