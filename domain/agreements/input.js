import * as z from 'zod';
import * as field from '../input/fields.js';
import { PRICE_LIMITS } from '../listings/input.js';
import { USES } from './rules.js';

export const MAX_TERM_MONTHS = 36;
export const USUAL_PERIODS = { termMonths: 11, lockInMonths: 0, noticeMonths: 1 };

const months = (min) =>
  field.wholeNumber({ min, max: MAX_TERM_MONTHS, missing: 'Enter the number of months' });

const DETAILS = {
  landlordName: field.personName("Enter the landlord's name"),
  tenantName: field.personName("Enter the tenant's name"),
  address: field.address,
  cityId: field.cityId,
  use: field.choice(USES, 'Choose residential or commercial'),
  rent: field.rupees({ ...PRICE_LIMITS.rent, missing: 'Enter the monthly rent' }),
  deposit: field.rupees({ min: 0, max: PRICE_LIMITS.sale.max, missing: 'Enter the deposit, or 0' }),
  startDate: field.date,
  termMonths: months(1),
  lockInMonths: months(0),
  noticeMonths: months(0),
};

export const DETAIL_FIELDS = Object.keys(DETAILS);

const withinTerm = (name, message) =>
  z.refine((details) => details[name] <= details.termMonths, {
    message,
    path: [name],
    // Shown beside other fields' errors, and not only once those are mended.
    when: ({ issues }) =>
      issues.every(({ path }) => ![undefined, 'termMonths', name].includes(path?.[0])),
  });

export const PERIODS_WITHIN_TERM = [
  withinTerm('lockInMonths', 'The lock-in cannot be longer than the term'),
  withinTerm('noticeMonths', 'The notice period cannot be longer than the term'),
];

const detailsWith = (fields) =>
  z.strictObject({ ...DETAILS, ...fields }).check(...PERIODS_WITHIN_TERM);

/** Everything that a draft needs, as the form asks for it. */
export const agreementDetailsSchema = detailsWith({});

/** A request may leave the city and use to staff, and the periods at their usual lengths. */
export const agreementRequestSchema = detailsWith({
  listingId: field.optional(field.id),
  cityId: field.optional(DETAILS.cityId),
  use: field.optional(DETAILS.use),
  ...Object.fromEntries(
    Object.entries(USUAL_PERIODS).map(([name, usual]) => [name, DETAILS[name].default(usual)]),
  ),
});

export const agreementCorrectionSchema = detailsWith({ version: field.version });

export const referenceField = z
  .string()
  .trim()
  .regex(/^[\da-f]{8}$/i, 'A reference has 8 characters, from 0 to 9 and A to F');

/** An agreement's details alone, without its status and dates. */
export const detailsOf = (agreement) =>
  Object.fromEntries(DETAIL_FIELDS.map((name) => [name, agreement[name]]));
