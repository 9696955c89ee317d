import * as z from 'zod';
import { addMonths } from '../basics/months.js';
import { formatDate, istDate } from '../basics/time.js';
import { DEPOSIT_FROM_RENT, depositField } from '../input/deposits.js';
import * as field from '../input/fields.js';
import { percentField } from '../input/percent.js';
import { PRICE_LIMITS } from '../listings/input.js';
import { USES } from './rules.js';

export const MAX_TERM_MONTHS = 36;
const MAX_MONTHS_AHEAD = 12;
export const USUAL_PERIODS = { termMonths: 11, lockInMonths: 0, noticeMonths: 1 };

export const monthsField = (min, max) =>
  field.wholeNumber({ min, max, missing: 'Enter the number of months' });

const months = (min) => monthsField(min, MAX_TERM_MONTHS);

const DETAILS = {
  landlordName: field.personName("Enter the landlord's name"),
  tenantName: field.personName("Enter the tenant's name"),
  address: field.address,
  cityId: field.cityId,
  use: field.choice(USES, 'Choose residential or commercial'),
  rent: field.rupees({ ...PRICE_LIMITS.rent, missing: 'Enter the monthly rent' }),
  yearlyRise: field.optional(percentField({ max: 50, missing: 'Enter the yearly rise' })),
  deposit: depositField,
  startDate: field.date,
  termMonths: months(1),
  lockInMonths: months(0),
  noticeMonths: months(0),
};

export const DETAIL_FIELDS = Object.keys(DETAILS);

/** Shows a check's error beside other fields' errors, and not only once those are mended. */
const onceValid =
  (...names) =>
  ({ issues }) =>
    issues.every(({ path }) => ![undefined, ...names].includes(path?.[0]));

export const LONGER_THAN_TERM = {
  lockInMonths: 'The lock-in cannot be longer than the term',
  noticeMonths: 'The notice period cannot be longer than the term',
};

const withinTerm = (name) =>
  z.refine((details) => details[name] <= details.termMonths, {
    message: LONGER_THAN_TERM[name],
    path: [name],
    when: onceValid('termMonths', name),
  });

/** For any schema that has these terms. */
export const TERM_CHECKS = [DEPOSIT_FROM_RENT, ...Object.keys(LONGER_THAN_TERM).map(withinTerm)];

const lettersOf = (name) =>
  name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');

/** Two people may share a name, but a deed has to say which of them is which. */
const PARTIES_DIFFER = z.refine(
  ({ landlordName, tenantName }) => lettersOf(landlordName) !== lettersOf(tenantName),
  {
    message:
      'This is also the landlord’s name. If two people share it, add a parent’s name to tell them apart.',
    path: ['tenantName'],
    when: onceValid('landlordName', 'tenantName'),
  },
);

const detailsWith = (fields) =>
  z.strictObject({ ...DETAILS, ...fields }).check(...TERM_CHECKS, PARTIES_DIFFER);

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

/** People put a running tenancy on paper late, so it may have begun a longest term ago. */
export function startDateRange(now) {
  const today = istDate(now);
  return { min: addMonths(today, -MAX_TERM_MONTHS), max: addMonths(today, MAX_MONTHS_AHEAD) };
}

/** Why an agreement cannot start on this day, or nothing when it can. */
export function startDateProblem(startDate, now) {
  const { min, max } = startDateRange(now);
  if (startDate >= min && startDate <= max) return undefined;
  return `Choose a start date from ${formatDate(min)} to ${formatDate(max)}`;
}

export const referenceField = z
  .string()
  .trim()
  .regex(/^[\da-f]{8}$/i, 'A reference has 8 characters, from 0 to 9 and A to F');

/** An agreement's details alone, without its status and dates. */
export const detailsOf = (agreement) =>
  Object.fromEntries(DETAIL_FIELDS.map((name) => [name, agreement[name]]));
