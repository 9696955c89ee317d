import { CITY_NAMES } from '../basics/cities.js';
import { istDate } from '../basics/time.js';
import { withDenials } from './plain-words/denials.js';
import { withFacingsAndDates } from './plain-words/facings-and-dates.js';
import { withKindsSettled } from './plain-words/kinds.js';
import { leftoversOf } from './plain-words/leftovers.js';
import { withMoneyWishes } from './plain-words/money.js';
import { withNames } from './plain-words/names.js';
import { offersFor } from './plain-words/offers.js';
import { withWishes } from './plain-words/phrases.js';
import { withPlaceWishes } from './plain-words/places.js';
import { textWithout } from './plain-words/removal.js';
import { RULES, datedRules } from './plain-words/rules.js';
import { withSpans } from './plain-words/spans.js';
import { typedTerms } from './plain-words/typed-terms.js';
import { withUnlistedNames } from './plain-words/unlisted-names.js';
import { settleWishes } from './settle-wishes.js';

/**
 * @typedef {object} Stretch The words behind a filter. One that is only implied has none.
 * @property {string[]} names Its parameters.
 * @property {string} [value] The locality or place, since a search may have several.
 * @property {number} start
 * @property {number} end
 *
 * @typedef {object} Offer
 * @property {string} typed
 * @property {string} name What may have been meant.
 * @property {'locality' | 'landmark' | 'society' | 'word'} kind
 * @property {boolean} [isCompletion] It finishes the last word, and mends no slip.
 * @property {string} text The whole search, with the offer taken.
 *
 * @typedef {object} Problem Why some words were left out.
 * @property {'tooManyLocalities' | 'tooManyPlaces' | 'eitherPlace' | 'distanceOutOfRange' |
 *   'reversedRange' | 'outOfRange' | 'otherCity' | 'tooLong'} code
 * @property {string} message
 * @property {string} typed
 * @property {string} [cityId] The city that has the place.
 *
 * @typedef {object} Options
 * @property {string[]} [societies] Names to know, beside those that look like a society's.
 * @property {import('../basics/time.js').Instant} [now] For "from March" and "under 5 years old".
 */

export const MAX_SEARCH_LENGTH = 200;

const TOO_LONG = { code: 'tooLong', message: `Keep the search to ${MAX_SEARCH_LENGTH} characters` };
const EITHER_PLACE = {
  code: 'eitherPlace',
  message: 'A search is near all of its places, so search for each of these by itself',
};

const isTooLong = (text) => text.length > MAX_SEARCH_LENGTH;

function read(text, cityId, { societies = [], now = Date.now() } = {}) {
  const today = istDate(now);
  const passes = [
    (terms) => withNames(terms, cityId, societies),
    (terms) => withUnlistedNames(terms, cityId),
    withFacingsAndDates,
    withSpans,
    withKindsSettled,
    withPlaceWishes,
    withMoneyWishes,
    (terms) => withWishes(terms, [...RULES, ...datedRules(today)]),
    withDenials,
  ];
  const words = isTooLong(text) ? [] : typedTerms(text);
  const terms = passes.reduce((earlier, pass) => pass(earlier), words);
  return { terms, societies, ...settleWishes(terms, { cityId, today }) };
}

function stretchOf({ start, end }, parameters) {
  const [value] = parameters.locality ?? parameters.near ?? [];
  return { names: Object.keys(parameters), ...(value && { value }), start, end };
}

function problemOf({ is: { alternative, elsewhere, city } }, typed) {
  if (!elsewhere) return alternative && EITHER_PLACE;
  const message = city
    ? `${CITY_NAMES[city]} is another city`
    : `“${typed}” is in ${CITY_NAMES[elsewhere]}`;
  return { code: 'otherCity', message, cityId: elsewhere };
}

/**
 * What a search in English, Hinglish or Hindi asks for. Words that it cannot read narrow nothing.
 * @param {string} text
 * @param {string} cityId
 * @param {Options} [options]
 * @returns {{ filters: Record<string, string | string[]>, unused: string[],
 *   stretches: Stretch[], offers: Offer[], problems: Problem[] }} `filters` is part of a query:
 *   what the words state or imply, and no more.
 */
export function readSearch(text, cityId, options) {
  const { terms, societies, filters, granted, refused } = read(text, cityId, options);
  const wordsOf = (first, last = first) => text.slice(first.start, last.end);
  const leftovers = leftoversOf(terms, (term) => granted.has(term));
  const problems = terms.flatMap((term) => {
    const problem = refused.get(term) ?? problemOf(term, wordsOf(term));
    return problem ? { ...problem, typed: wordsOf(term) } : [];
  });
  if (isTooLong(text)) problems.push({ ...TOO_LONG, typed: text });
  return {
    filters,
    unused: leftovers.map((run) => wordsOf(run[0], run.at(-1))),
    stretches: terms
      .filter((term) => granted.has(term))
      .map((term) => stretchOf(term, granted.get(term))),
    offers: offersFor(text, terms, new Set(leftovers.flat()), { cityId, societies }),
    problems: problems.filter(
      ({ code }, at) => problems.findIndex((other) => other.code === code) === at,
    ),
  };
}

/**
 * The search less the words behind a chip.
 * @param {string} text
 * @param {string} cityId
 * @param {string[]} names The chip's parameters.
 * @param {string} [value] One locality, place or choice to remove, and not all of them.
 * @param {Options} [options]
 */
export function withoutWordsFor(text, cityId, names, value, options) {
  const { terms, granted } = read(text, cityId, options);
  const holds = (given) =>
    given !== undefined && (value === undefined || [given].flat().map(String).includes(value));
  const cut = new Set(
    [...granted.keys()].filter((term) => names.some((name) => holds(granted.get(term)[name]))),
  );
  const keepsPlace = [...granted].some(([term, { near }]) => near && !cut.has(term));
  for (const [term, { withinKm }] of granted) if (withinKm && !keepsPlace) cut.add(term);
  return cut.size > 0 ? textWithout(text, terms, cut) : text;
}
