// The kinds of value that a fact can hold. The database, the form and the CSV loader each choose
// their column, control or reader by `kind`.
import * as z from 'zod';
import { formatRupees } from '../basics/rupees.js';
import { formatDate } from '../basics/time.js';
import { countOf, groupDigits } from '../basics/words.js';
import { depositField } from '../input/deposits.js';
import * as field from '../input/fields.js';
import {
  readFeet,
  readFloor,
  readKilowatts,
  readNightTime,
  readYesOrNo,
} from '../input/particulars.js';
import { hidePhoneNumbers, phoneNumbersIn } from '../input/phones-in-text.js';
import { clockText, floorText } from './fact-wording.js';
import { labelsOf } from './kinds.js';

/**
 * @typedef {object} Value
 * @property {string} kind
 * @property {z.ZodType} schema Reads it as typed.
 * @property {z.ZodType} shape Describes it in a response.
 * @property {(value: unknown, listing: object, now?: Date) => string} [text] How it reads.
 * @property {(value: unknown, listing: object) => unknown} [meaning] What counts as a change of it.
 * @property {(value: unknown) => string} [asTyped] How a form holds it, if not as it is stored.
 * @property {import('./kinds.js').Choices} [choices]
 * @property {Record<string, string>} [options] The labels of those.
 * @property {boolean} [isAmount]
 * @property {boolean} [isFreeText] The public reads it with its phone numbers hidden.
 * @property {number} [maxLength] Of free text.
 * @property {boolean} [isList] Unstated, it is empty and not null.
 */

const listOf = (item, problem) => z.array(item, problem).overwrite((list) => [...new Set(list)]);

/** Text that is stored as typed, so some other rule must keep phone numbers from the public. */
export const exactWords = (schema) => ({ kind: 'words', schema, shape: z.string(), text: String });

export const words = (schema) => ({
  ...exactWords(schema),
  isFreeText: true,
  maxLength: schema.maxLength,
  meaning: (typed) => hidePhoneNumbers(typed),
});

/**
 * A name or a reference, which is no use with a part hidden, so a phone number in it is refused.
 * @param {{ missing: string, max: number, calledBy?: string }} rule `calledBy` is the word that
 *   tells a reference from a phone number when it stands before it.
 */
export const name = ({ calledBy = '', ...rule }) => ({
  ...exactWords(
    field
      .text(rule)
      .refine(
        (typed) => phoneNumbersIn(`${calledBy} ${typed}`).length === 0,
        'Leave phone numbers out of this',
      ),
  ),
  kind: 'name',
});

export const degrees = (schema) => ({ kind: 'degrees', schema, shape: z.number() });

const AMOUNT = {
  isAmount: true,
  shape: z.int(),
  asTyped: groupDigits,
  text: (amount) => formatRupees(amount),
};

export const rupees = (limits) => ({ ...AMOUNT, kind: 'rupees', schema: field.rupees(limits) });

export const deposit = () => ({ ...AMOUNT, kind: 'deposit', schema: depositField });

export const area = () => ({
  kind: 'area',
  schema: field.areaSqft,
  shape: z.int(),
  asTyped: groupDigits,
  text: (sqft) => `${groupDigits(sqft)} sq ft`,
});

/** A small number of things, each called a `noun`. */
export const count = (noun, limits, plural) => ({
  kind: 'count',
  noun,
  limits,
  schema: field.wholeNumber(limits),
  shape: z.int(),
  asTyped: String,
  text: (number) => countOf(number, noun, plural),
});

/** A whole number that is too large to pick from a few. */
export const number = (...rule) => ({ ...count(...rule), kind: 'number' });

export const year = (limits) => ({
  ...number('year', limits),
  schema: field.wholeNumber({ ...limits, outside: 'Enter a year in full, such as 2015' }),
  text: String,
});

export const floor = (limits) => ({
  ...number('floor', limits),
  schema: field.within(readFloor, limits),
  text: floorText,
});

const measure = (unit, read) => (limits) => ({
  kind: 'measure',
  unit,
  schema: field.within(read, limits),
  shape: z.number(),
  asTyped: String,
  text: (size) => `${size} ${unit}`,
});

export const feet = measure('ft', readFeet);
export const kilowatts = measure('kW', readKilowatts);

export const nightTime = () => ({
  kind: 'time',
  schema: field.typedValue(readNightTime, 'Enter a time'),
  shape: z.string(),
  asTyped: clockText,
  text: clockText,
});

export const yesOrNo = () => ({
  kind: 'yesOrNo',
  options: { yes: 'Yes', no: 'No' },
  schema: z.preprocess(
    (typed) => (typeof typed === 'string' ? (readYesOrNo(typed).value ?? typed) : typed),
    z.boolean('Choose yes or no'),
  ),
  shape: z.boolean(),
  asTyped: (isSo) => (isSo ? 'yes' : 'no'),
  text: (isSo) => (isSo ? 'Yes' : 'No'),
});

export const date = () => ({
  kind: 'date',
  schema: field.date,
  shape: z.string(),
  text: (day) => formatDate(day),
});

export function oneOf(choices, problem) {
  const options = labelsOf(choices);
  const schema = field.choice(options, problem);
  return { kind: 'oneOf', choices, options, schema, shape: schema, text: (key) => options[key] };
}

export function severalOf(choices, problem) {
  const one = oneOf(choices, problem);
  return {
    ...one,
    kind: 'severalOf',
    isList: true,
    schema: listOf(one.schema, problem),
    shape: z.array(z.string()),
    text: (keys) => keys.map(one.text).join(', '),
    meaning: (keys) => [...keys].sort(),
  };
}

export function photos(limits) {
  const url = field.text({ missing: 'Upload this photo again', max: 200 });
  return {
    kind: 'photos',
    isList: true,
    limits,
    schema: listOf(url, 'Add photos').max(limits.max, `Add at most ${limits.max} photos`),
    shape: z.array(z.string()),
  };
}
