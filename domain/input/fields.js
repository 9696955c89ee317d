// The building blocks of every input schema. Forms and routes share those schemas, so each block
// takes a value as typed or as clean JSON, and words its refusals for the person typing.
import * as z from 'zod';
import { CITY_NAMES } from '../basics/cities.js';
import { formatRupees } from '../basics/rupees.js';
import { groupDigits } from '../basics/words.js';
import { readAmount } from './amounts.js';
import { readArea } from './areas.js';
import { readWholeNumber } from './typed-numbers.js';

const LONGEST_TYPED_VALUE = 60;
const AREA_LIMITS = { min: 50, max: 100_000 };

// Control characters and halves of surrogate pairs cannot be shown, and PostgreSQL refuses some.
// eslint-disable-next-line no-control-regex
const UNPRINTABLE = /[\u0000-\u0008\u000b-\u001f\u007f\ud800-\udfff]/gu;

// Pasted text brings joiners and direction marks. Among letters they matter, so they stay there.
const NOTHING_VISIBLE = /^[\s\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]*$/;

const isBlank = (value) => typeof value === 'string' && NOTHING_VISIBLE.test(value);

/** Lets a field be left out (undefined) or cleared (null or blank text, both giving null). */
export const optional = (field) =>
  z.preprocess((value) => (isBlank(value) ? null : value), field.nullable()).optional();

/** @param {{ missing: string, max: number, multiline?: boolean }} rule */
export const text = ({ missing, max, multiline = false }) =>
  z
    .string(missing)
    .overwrite((value) => (multiline ? value : value.replace(/\s+/g, ' ')))
    .overwrite((value) => value.replace(UNPRINTABLE, '').trim())
    .overwrite((value) => (isBlank(value) ? '' : value))
    .min(1, missing)
    .max(max, `Use at most ${groupDigits(max)} characters`);

/** One of the keys of a `{ value: label }` table. */
export const choice = (labels, missing) => z.enum(Object.keys(labels), missing);

/**
 * A short value that a reader turns into its clean form.
 * @param {(typed: string | number) => { value: unknown } | { problem: string }} read
 */
export const typedValue = (read, missing) =>
  z.union([z.number(), z.string()], missing).transform((typed, context) => {
    const refuse = (message) => context.addIssue(message) ?? z.NEVER;
    if (isBlank(typed)) return refuse(missing);
    if (typed.length > LONGEST_TYPED_VALUE) return refuse('This is too long');
    const { value, problem } = read(typed);
    return problem ? refuse(problem) : value;
  });

const between = (min, max, message) => z.number().min(min, message).max(max, message);

export const rupees = ({ min, max, missing = 'Enter an amount' }) =>
  typedValue(readAmount, missing).pipe(
    between(min, max, `Enter an amount from ${formatRupees(min)} to ${formatRupees(max)}`),
  );

/** A number that `read` finds in what was typed. `outside` is what one past the limits is told. */
export const within = (read, { min, max, missing = 'Enter a number', outside }) =>
  typedValue(read, missing).pipe(
    between(min, max, outside ?? `Enter a number from ${groupDigits(min)} to ${groupDigits(max)}`),
  );

export const wholeNumber = (rule) => within(readWholeNumber, rule);

export const areaSqft = typedValue(readArea, 'Enter the area').pipe(
  between(
    AREA_LIMITS.min,
    AREA_LIMITS.max,
    `Enter an area from ${AREA_LIMITS.min} to ${groupDigits(AREA_LIMITS.max)} sq ft`,
  ),
);

const inLivingMemory = [
  (value) => value >= '1950' && value < '2100',
  'Choose a year from 1950 to 2099',
];

/** A calendar day, kept as `YYYY-MM-DD`. */
export const date = z.iso.date('Choose a real date').refine(...inLivingMemory);

const NO_MONTH = 'Give the month as YYYY-MM';
export const month = z.string(NO_MONTH).regex(/^\d{4}-(0[1-9]|1[0-2])$/, NO_MONTH);

/** An ISO 8601 instant, rewritten in UTC: PostgreSQL refuses some offsets and long fractions. */
export const instant = z.iso
  .datetime({ offset: true, error: 'Choose a date and time' })
  .refine(...inLivingMemory)
  .transform((value) => new Date(value).toISOString());

export const id = z.guid('This is not a valid id');
export const version = z.int32('Say which version you saw').min(0);
export const cityId = choice(CITY_NAMES, 'Choose a city');
export const locality = text({ missing: 'Enter the locality', max: 100 });
export const address = text({ missing: 'Enter the address', max: 300 });
export const reason = text({ missing: 'Give a reason', max: 500, multiline: true });
export const personName = (missing) => text({ missing, max: 100 });

const NO_PIN = 'Place the pin on the map';
export const latitude = z.number(NO_PIN).min(-90, NO_PIN).max(90, NO_PIN);
export const longitude = z.number(NO_PIN).min(-180, NO_PIN).max(180, NO_PIN);

/** A number, which a query string can only give as text. */
export const fromQueryString = (number) =>
  z.preprocess((value) => (value && typeof value === 'string' ? Number(value) : value), number);

/** Zod's issues as `{ 'path.to.field': sentence }`, keeping the first for each field. */
export function problemsByField(issues) {
  const entries = issues.flatMap(({ code, path, keys, message }) =>
    code === 'unrecognized_keys'
      ? keys.map((key) => [[...path, key].join('.'), 'This field is not accepted'])
      : [[path.join('.'), message]],
  );
  const firstForEach = new Map();
  for (const [field, message] of entries) {
    if (!firstForEach.has(field)) firstForEach.set(field, message);
  }
  return Object.fromEntries(firstForEach);
}
