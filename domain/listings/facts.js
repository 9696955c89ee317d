// The ways to read the table of facts.
import { FACT_TABLE } from './fact-table.js';

/** @typedef {(typeof FACT_TABLE)[string] & { name: string }} Fact */

/** @type {Fact[]} */
export const ALL_FACTS = Object.entries(FACT_TABLE).map(([name, entry]) => ({ name, ...entry }));

/** An object with a key for each fact. */
export const byFact = (valueOf, facts = ALL_FACTS) =>
  Object.fromEntries(facts.map((fact) => [fact.name, valueOf(fact)]));

export const FACTS = byFact((fact) => fact);

export const factsIn = (...sections) =>
  ALL_FACTS.filter(({ section }) => sections.includes(section));

/** All but its kind, place, words and photos: what Compare sets side by side. */
export const PARTICULARS = factsIn('property', 'terms', 'features');

/** Those that describe a property at a glance. Amounts are shown apart, with their totals. */
export const KEY_FACTS = factsIn('property', 'terms').filter(({ isAmount }) => !isAmount);

export const FREE_TEXTS = ALL_FACTS.filter(({ isFreeText }) => isFreeText);

/** What an owner has written in those, such as the title. */
export const freeTextsOf = (listing) => FREE_TEXTS.map(({ name }) => listing[name]).filter(Boolean);

const NAMES = ALL_FACTS.filter(({ kind }) => kind === 'name');

/** The names and references that an owner has typed, such as the society. */
export const namesOf = (listing) => NAMES.map(({ name }) => listing[name]).filter(Boolean);

export const appliesTo = ({ types, purposes }, { type, purpose }) =>
  (!types || types.includes(type)) && (!purposes || purposes.includes(purpose));

/** Whether it applies to one of these types, or to any type when none is named. */
export const appliesToAny = (fact, types, purpose) =>
  types.length > 0
    ? types.some((type) => appliesTo(fact, { type, purpose }))
    : appliesTo({ purposes: fact.purposes }, { purpose });

/** Whether a type or purpose excludes it. One that a draft has yet to choose excludes nothing. */
export const isRuledOut = ({ types, purposes }, { type, purpose }) =>
  !appliesTo({ types: type && types, purposes: purpose && purposes }, { type, purpose });

export const isFoldedFor = ({ inViewFor }, type) => Boolean(inViewFor && !inViewFor.includes(type));

export const blankOf = ({ isList }) => (isList ? [] : null);

/** As much of a listing's value as suits its type and purpose. Stored listings may hold more. */
export function suitedValue(fact, listing) {
  const value = listing[fact.name] ?? null;
  if (value === null || isRuledOut(fact, listing)) return blankOf(fact);
  if (!fact.suiting || !listing.type) return value;
  return value.filter((key) => fact.suiting(listing.type).includes(key));
}

/** Whether every listing that staff have approved states it. */
export const isAlwaysStated = ({ required, types, purposes }) =>
  Boolean(required) && !types && !purposes;

const worded = (words, listing) => (typeof words === 'function' ? words(listing) : words);

export const factLabel = ({ label }, listing) => worded(label, listing);

export const factInput = ({ input }, listing) => worded(input, listing);

export const factPrompt = ({ prompt, label }, listing) => worded(prompt ?? label, listing);

/**
 * How one fact of a card, a listing or a draft reads, or nothing if there is nothing to say.
 * @param {Date} [now] With it, a day that has passed reads as "Now".
 */
export function valueText(fact, listing, now) {
  const value = suitedValue(fact, listing);
  return (value !== null && fact.text(value, listing, now)) || worded(fact.unstated, listing);
}

/** The same among its other facts, where "3rd floor of 7" leaves nothing to say of the building. */
export function factText(fact, listing, now) {
  const isTold = fact.partOf && (listing[fact.partOf] ?? null) !== null;
  return isTold ? undefined : valueText(fact, listing, now);
}
