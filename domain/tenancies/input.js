import * as z from 'zod';
import {
  TERM_CHECKS,
  USUAL_PERIODS,
  agreementDetailsSchema,
  monthsField,
} from '../agreements/input.js';
import * as field from '../input/fields.js';
import { panField } from '../input/pan.js';
import { phoneField } from '../input/phone.js';
import { plainDigits } from '../input/typed-numbers.js';
import { PRICE_LIMITS } from '../listings/input.js';
import { DEPOSIT_KINDS, MODES, RENT_KINDS, meteredAmount } from './entries.js';
import { ROLES } from './parties.js';

/** Nine years, as shops are let. */
export const MAX_TERM_MONTHS = 108;

const months = (min) => monthsField(min, MAX_TERM_MONTHS);
const { cityId, use, ...AGREED } = agreementDetailsSchema.shape;

export const TERMS = {
  ...AGREED,
  termMonths: months(1),
  lockInMonths: months(0),
  noticeMonths: months(0),
};

/** What a tenancy takes over from an agreement, or from the term that it renews. */
export const termsOf = (source) =>
  Object.fromEntries(Object.keys(TERMS).map((name) => [name, source[name]]));

const landlordPan = field.optional(panField);
const mode = field.choice(MODES, 'Choose how it was paid');
const amount = field.rupees({ min: 1, max: PRICE_LIMITS.sale.max });
export const maintenance = field.rupees({ min: 0, max: PRICE_LIMITS.rent.max });
export const dueDay = field.wholeNumber({ min: 1, max: 31 });
const note = field.optional(field.text({ missing: 'Enter a note', max: 100 }));

const purpose = field.text({ missing: 'Say what it is for', max: 100 });

export const roleField = field.choice(ROLES, 'Say whether you are the tenant or the landlord');

export const tenancySchema = z
  .strictObject({
    role: roleField,
    ...TERMS,
    lockInMonths: TERMS.lockInMonths.default(USUAL_PERIODS.lockInMonths),
    noticeMonths: TERMS.noticeMonths.default(USUAL_PERIODS.noticeMonths),
    dueDay: field.optional(dueDay),
    maintenance: field.optional(maintenance),
    isFirstMonthByDay: z.boolean('Send true or false').optional(),
    landlordPan,
    otherPhone: field.optional(phoneField),
  })
  .check(...TERM_CHECKS);

export const panSchema = z.strictObject({ landlordPan: landlordPan.unwrap() });

export const invitationSchema = z.strictObject({ otherPhone: phoneField });

/** `version` is that of the terms which the invitation showed. */
export const acceptanceSchema = z.strictObject({ version: field.version.optional() });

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
    /** Without one, it goes to the oldest debts. */
    month: field.optional(field.month),
    amount,
    date: field.date,
    mode: field.optional(mode),
    note,
  })
  .refine((entry) => entry.kind !== 'outside' || entry.mode, {
    path: ['mode'],
    message: 'Choose how it was paid',
  });

const meterFigure = (missing, max) =>
  field.typedValue((typed) => {
    const text = plainDigits(typed).replace(/^(₹|rs\.?) ?/i, '');
    const isFigure = /^\d+(,\d{2,3})*(\.\d{1,2})?$/.test(text) && !/,\d\d(\.|$)/.test(text);
    const value = Number(text.replace(/,/g, ''));
    if (!isFigure) return { problem: 'Enter a number with at most two decimals, such as 8.5' };
    return value <= max ? { value } : { problem: 'This is too large' };
  }, missing);

const meter = z
  .strictObject({
    from: meterFigure('Enter the earlier reading', 99_999_999),
    to: meterFigure('Enter the new reading', 99_999_999),
    rate: meterFigure('Enter the price of a unit', 1000),
  })
  .refine(({ from, to }) => to > from, {
    path: ['to'],
    message: 'The new reading must be above the earlier one',
  })
  .refine(
    (readings) => amount.safeParse(meteredAmount(readings)).success || readings.to <= readings.from,
    {
      path: ['rate'],
      message: 'Check the readings and the price of a unit',
    },
  );

/** A bill has an `amount` and a `note`, or electricity has its `meter`. */
export const chargeSchema = z
  .strictObject({
    month: field.month,
    amount: field.optional(amount),
    meter: field.optional(meter),
    note,
  })
  .refine((bill) => Boolean(bill.amount) !== Boolean(bill.meter), {
    path: ['amount'],
    message: 'Enter either an amount or meter readings',
  })
  .refine((bill) => bill.meter || bill.note, { path: ['note'], message: 'Say what it is for' });

export const upiPaymentSchema = z.strictObject({ amount, note });

export const billSchema = z.strictObject({ month: field.month, amount, note: purpose });

export const electricitySchema = z.strictObject({ month: field.month, meter });

export const disputeSchema = z.strictObject({
  note: field.text({ missing: 'Say what is wrong with it', max: 500, multiline: true }),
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
