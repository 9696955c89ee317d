// What the search box holds, and what each tap there does to it.
import { appliesToAny } from '../listings/facts.js';
import { localityKey } from '../localities.js';
import {
  ANYWHERE,
  BUDGET,
  CATEGORIES,
  withLocalities,
  withPlaces,
  withPurpose,
  without,
  withoutFilters,
} from './changes.js';
import { choicesIn, valuesOf } from './comma-lists.js';
import { FACT_FILTERS } from './fact-filters.js';
import { MAX_LOCALITIES, queryOf } from './filters.js';
import { MAX_PLACES, placesOf, pointText, usualReachKm } from './near.js';
import { readSearch, withoutWordsFor } from './read-search.js';

/**
 * @typedef {object} Box
 * @property {object} base The search beneath the words: at first, the one that was open.
 * @property {string} text
 * @property {string[]} societies The names that the words may be read as.
 * @property {boolean} [isGathering] Places have been added, so a typed one joins them.
 */

const PLACES = ['locality', 'society', 'near'];

const TOO_MANY_LOCALITIES = `A search takes up to ${MAX_LOCALITIES} localities. Remove one to add another.`;
const TOO_MANY_PLACES = `A search can be near up to ${MAX_PLACES} places. Remove one to add another.`;

const statesAny = (filters, names) => names.some((name) => filters[name]);
const uniqueBy = (keyOf, items) => [...new Map(items.map((item) => [keyOf(item), item])).values()];

const suits = ({ fact }, { type, purpose }) => appliesToAny(fact, choicesIn(type), purpose);

const withoutPlace = (search) => queryOf({ ...search, ...ANYWHERE });

/** The search with the purpose and types that the words state, or need: shops have no bedrooms. */
function withKindOf(stated, base) {
  const purpose = stated.purpose ?? base.purpose;
  const search = purpose === base.purpose ? base : withPurpose(base, purpose);
  const needed = FACT_FILTERS.filter(({ names }) => statesAny(stated, names));
  const canHold = (type) => needed.every((filter) => suits(filter, { type, purpose }));
  const categories = Object.values(CATEGORIES);
  const own = categories.includes(base.type) ? base.type : search.type;
  const types = [own, withoutFilters(base).type, ...categories].filter(Boolean);
  return { ...search, type: stated.type ?? types.find(canHold) ?? own };
}

/** The search with more places, or else why it cannot take them. */
function gather(search, { locality, society, near, withinKm }) {
  const names = uniqueBy(
    (name) => localityKey(search.cityId, name),
    [...valuesOf(search.locality), ...valuesOf(locality)],
  );
  const points = uniqueBy(pointText, [...placesOf(search), ...placesOf({ near })]);
  if (names.length > MAX_LOCALITIES) return { search, refusal: TOO_MANY_LOCALITIES };
  if (points.length > MAX_PLACES) return { search, refusal: TOO_MANY_PLACES };

  let gathered = search;
  if (locality) gathered = withLocalities({ ...gathered, society: null }, names);
  if (society) gathered = { ...gathered, society, locality: locality ?? null, bbox: null };
  if (near) {
    // The distance that suited one place may leave two with no ground in common.
    const usual = Math.max(usualReachKm(points), Number(search.withinKm ?? 0));
    gathered = withPlaces(gathered, points, withinKm ?? usual);
  }
  return { search: queryOf(gathered) };
}

/**
 * The words laid over the search beneath. What they state replaces its like, what no longer suits
 * the kind of property goes, and the rest stays.
 * @param {Box} box
 * @returns {ReturnType<typeof readSearch> & { search: object, refusal?: string }}
 */
export function readBox({ base, text, societies, isGathering }) {
  const reading = readSearch(text, base.cityId, { societies });
  const { locality, society, near, withinKm, ...stated } = reading.filters;
  const kind = withKindOf(stated, base);
  const isNewKind = kind.type !== base.type || kind.purpose !== base.purpose;
  const outdated = FACT_FILTERS.filter(
    (filter) => statesAny(stated, filter.names) || (isNewKind && !suits(filter, kind)),
  ).flatMap(({ names }) => names);
  const replaced = statesAny(stated, BUDGET) ? [...outdated, ...BUDGET] : outdated;
  const kept = { ...without(kind, replaced), type: kind.type };

  const isNewPlace = statesAny(reading.filters, PLACES) && !isGathering;
  const place = { locality, society, near, withinKm };
  const { search, refusal } = gather(isNewPlace ? withoutPlace(kept) : kept, place);
  const reach = withinKm ?? search.withinKm;
  return { ...reading, refusal, search: queryOf({ ...search, ...stated, withinKm: reach }) };
}

/** The box holding this search as chips alone, with the words that were not used left to edit. */
export const settledOn = (box, search) => ({
  ...box,
  base: queryOf(search),
  text: readBox(box).unused.join(' '),
});

/**
 * The box less one chip. The sentence loses just that chip's words, when that leaves the rest
 * meaning the same: "under 1 Cr" may be all that says it is a sale.
 * @param {import('./chips.js').SearchChip} chip
 */
export function withoutChip(box, { names, value, removed }) {
  const text = withoutWordsFor(box.text, box.base.cityId, names, value, box);
  const edited = { ...box, text };
  const isFaithful = JSON.stringify(readBox(edited).search) === JSON.stringify(removed);
  return isFaithful ? edited : settledOn(box, removed);
}

/**
 * The box with a suggested place in the stead of the words that called it up, or else why not.
 * @param {import('./place-suggestions.js').Suggestion} suggestion
 * @param {{ keepsOthers?: boolean }} [options] Whether it joins the places of the open search.
 * @returns {{ box: Box, refusal?: string }}
 */
export function withSuggestion(box, { cityId, place, rest }, { keepsOthers } = {}) {
  const isGathering = keepsOthers || box.isGathering;
  const others = readBox({ ...box, text: rest, isGathering });
  const staysPut = cityId === box.base.cityId;
  const keepsPlaces = staysPut && (isGathering || statesAny(others.filters, PLACES));
  const beneath = keepsPlaces ? others.search : { ...withoutPlace(others.search), cityId };
  const { search, refusal } = gather(beneath, place);
  if (refusal) return { box, refusal };
  return { box: { ...box, base: search, text: '', isGathering: true } };
}

/** The same words, read in another city. */
export const inCity = (box, cityId) => ({
  ...box,
  base: queryOf({ ...withoutPlace(box.base), cityId }),
  societies: [],
  isGathering: false,
});

/** The whole city, or the area of it in `bbox`. */
export const anywhereIn = (search, bbox) => queryOf({ ...withoutPlace(search), bbox });

/** A rental's budget as one for rent and maintenance together, if it has such a budget. */
export function withMaintenanceCounted(search) {
  if (search.purpose !== 'rent' || !search.priceMax || search.totalMax) return undefined;
  return queryOf({ ...search, priceMax: null, totalMax: search.priceMax });
}
