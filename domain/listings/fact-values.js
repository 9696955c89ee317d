// The kinds of value that a fact can hold. The database, the form and the CSV loader each choose
// their column, control or reader by `kind`.
import * as z from 'zod';
import { formatRupees } from '../basics/rupees.js';
import { formatDate } from '../basics/time.js';
import { countOf, groupDigits } from '../basics/words.js';
import { depositField } from '../input/deposits.js';
import * as field from '../input/fields.js';
import { hidePhoneNumbers } from '../input/phones-in-text.js';
import { labelsOf } from './kinds.js';

/**
 * @typedef {object} Value
 * @property {string} kind
 * @property {z.ZodType} schema Reads it as typed.
 * @property {z.ZodType} shape Describes it in a response.
 * @property {(value: unknown, listing: object, now?: Date) => string} [text] How it reads.
 * @property {(value: unknown, listing: object) => unknown} [meaning] What counts as a change of it.
 * @property {import('./kinds.js').Choices} [choices]
 * @property {Record<string, string>} [options] The labels of those.
 * @property {boolean} [isAmount]
 * @property {boolean} [isFreeText] The public reads it with its phone numbers hidden.
 * @property {boolean} [isList] Unstated, it is empty and not null.
 */

const listOf = (item, problem) => z.array(item, problem).overwrite((list) => [...new Set(list)]);

/** Text that is stored as typed, so some other rule must keep phone numbers from the public. */
export const exactWords = (schema) => ({ kind: 'words', schema, shape: z.string(), text: String });

export const words = (schema) => ({
  ...exactWords(schema),
  isFreeText: true,
  meaning: (typed) => hidePhoneNumbers(typed),
});

export const degrees = (schema) => ({ kind: 'degrees', schema, shape: z.number() });

const AMOUNT = { isAmount: true, shape: z.int(), text: (amount) => formatRupees(amount) };

export const rupees = (limits) => ({ ...AMOUNT, kind: 'rupees', schema: field.rupees(limits) });

export const deposit = () => ({ ...AMOUNT, kind: 'deposit', schema: depositField });

export const area = () => ({
  kind: 'area',
  schema: field.areaSqft,
  shape: z.int(),
  text: (sqft) => `${groupDigits(sqft)} sq ft`,
});

/** A small number of things, each called a `noun`. */
export const count = (noun, limits) => ({
  kind: 'count',
  noun,
  schema: field.wholeNumber(limits),
  shape: z.int(),
  text: (number) => countOf(number, noun),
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
