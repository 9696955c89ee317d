// A listing as its form holds it: text as typed, with a blank for whatever is missing.
import { readAmount } from '../input/amounts.js';
import { ALL_FACTS, FACTS, byFact, suitedValue } from './facts.js';
import { contradictions, depositOf, listingDraftSchema, listingProblems } from './input.js';
import { suggestTitle } from './title.js';

const FIELDS = listingDraftSchema.shape;

/** A fact's options that suit any of these types. */
export function optionsFor({ options, suiting }, types) {
  if (!suiting) return options;
  const offered = types.flatMap((type) => suiting(type));
  return Object.fromEntries(Object.entries(options).filter(([key]) => offered.includes(key)));
}

function formValueOf({ kind, isList, asTyped }, value = null) {
  if (isList) return value ?? [];
  if (kind === 'degrees') return value;
  return value === null ? '' : (asTyped?.(value) ?? value);
}

export const formValuesOf = (listing) => byFact((fact) => formValueOf(fact, listing[fact.name]));

/**
 * @returns {{ listing: object, unreadable: Record<string, string>, problems: Record<string, string> }}
 *   `unreadable` stops even a draft from being saved; `problems` adds what stops a submission.
 */
export function readListingForm(values) {
  const listing = {};
  const unreadable = {};
  for (const fact of ALL_FACTS) {
    const { name } = fact;
    const { data, error } = FIELDS[name].safeParse(suitedValue(fact, values));
    if (error) unreadable[name] = error.issues[0].message;
    else listing[name] = data;
  }
  // The chips for rooms say whether it is a 1 RK, so an older answer gives way to them.
  if (listing.rooms > 1) listing.isStudio = null;
  Object.assign(unreadable, contradictions(listing));
  const deposit = depositOf(listing);
  listing.deposit = deposit.value;
  if (deposit.problem) unreadable.deposit = deposit.problem;
  // A price beyond every limit is told the limits of its own purpose.
  const { value: price } = readAmount(values.price);
  const problems = listingProblems({ ...listing, price });
  if (unreadable.price && price !== undefined)
    unreadable.price = problems.price ?? unreadable.price;
  return { listing, unreadable, problems: { ...problems, ...unreadable } };
}

/** The fields of `after` whose values differ from those of `before`. */
export const differences = (before, after) =>
  Object.fromEntries(
    Object.entries(after).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name]),
    ),
  );

/** The answers with which a form starts, given some of a listing's own fields. */
export function startingValuesOf(fields) {
  const values = formValuesOf(fields);
  return differences(formValuesOf({}), { ...values, title: values.title || suggestTitle(values) });
}

/** A plot's length times its width, or a blank until the form has both. */
export function areaOfSides(values) {
  const [length, width] = ['lengthFt', 'widthFt'].map(
    (name) => FIELDS[name].safeParse(values[name]).data,
  );
  return length && width ? FACTS.areaSqft.asTyped(Math.round(length * width)) : '';
}
