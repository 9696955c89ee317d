// Puts a search's wishes together. One that the search's own rules refuse is left out, with the cause.
import { LAKH } from '../basics/rupees.js';
import { appliesToAny } from '../listings/facts.js';
import {
  RESIDENTIAL_TYPES,
  WHOLE_HOME_TYPES,
  isCommercial,
  isOfferedFor,
} from '../listings/kinds.js';
import { FACT_FILTERS } from './fact-filters.js';
import { queryOf, searchSchema } from './filters.js';
import { pointText } from './near.js';

// Any more than this is a price, and no rent.
const HIGHEST_RENT = { home: 5 * LAKH, commercial: 15 * LAKH };
const ONLY_IN_RENTALS = ['isTotal', 'depositMax', 'depositMonths', 'gender', 'sharing', 'meals'];

const PROBLEM_CODES = {
  locality: 'tooManyLocalities',
  near: 'tooManyPlaces',
  withinKm: 'distanceOutOfRange',
  stationKm: 'distanceOutOfRange',
};

const filterWith = (name) => FACT_FILTERS.find(({ names }) => names.includes(name));
const stated = (wish) =>
  Object.fromEntries(Object.entries(wish).filter(([, value]) => value !== undefined));

/** The purpose that is stated, or else the one that the size of the budget or another wish implies. */
function purposeOf(wishes) {
  const first = (name) => wishes.find((wish) => wish[name] !== undefined)?.[name];
  const types = wishes.flatMap(({ type }) => type ?? []);
  const amount = first('priceMax') ?? first('priceMin');
  const highestRent = HIGHEST_RENT[types.some(isCommercial) ? 'commercial' : 'home'];
  if (first('purpose')) return first('purpose');
  if (types.some((type) => !isOfferedFor(type, 'sale'))) return 'rent';
  if (amount) return amount > highestRent ? 'sale' : 'rent';
  if (ONLY_IN_RENTALS.some((name) => first(name) !== undefined) || first('welcomes')) return 'rent';
  return first('possession') || types.includes('plot') ? 'sale' : undefined;
}

/** A wish in the search's parameters, given the others. It is empty if it cannot be put in them. */
function inParameters(
  { isTotal, depositMonths, without, ...wish },
  { purpose, wishes, query, today },
) {
  const budget = Math.max(0, ...wishes.map(({ priceMax }) => priceMax ?? 0));
  const asksTotal = purpose === 'rent' && wishes.some((other) => other.isTotal);
  if (wish.near) return { near: wish.near.map(pointText) };
  if (isTotal) return budget ? { [asksTotal ? 'totalMax' : 'priceMax']: budget } : {};
  if (depositMonths) return budget ? { depositMax: Math.round(depositMonths * budget) } : {};
  if (wish.priceMax && asksTotal) return { ...wish, priceMax: undefined, totalMax: wish.priceMax };
  // Only a sale states its possession.
  if (purpose === 'rent' && wish.possession?.includes('ready')) return { availableFrom: today };
  if (!without) return wish;
  const [[name, unwanted]] = Object.entries(without);
  const homes = RESIDENTIAL_TYPES.filter((type) => isOfferedFor(type, purpose ?? 'rent'));
  const all = query[name] ?? (name === 'type' ? homes : Object.keys(filterWith(name).options));
  const left = all.filter((choice) => !unwanted.map(String).includes(String(choice)));
  return left.length > 0 ? { [name]: left } : {};
}

/** A filter on a fact that such listings never state would find nothing: "2 bhk for girls". */
function suits(name, { purpose, wishes }) {
  const named = wishes.flatMap(({ type }) => type ?? []);
  const asked = named.length === 0 && wishes.some(({ rooms }) => rooms) ? WHOLE_HOME_TYPES : named;
  return appliesToAny(filterWith(name)?.fact ?? {}, asked, purpose);
}

/** Lists grow, and any other parameter keeps its first value. */
function joined(query, parameters) {
  const entries = Object.entries(parameters).map(([name, value]) => [
    name,
    Array.isArray(value)
      ? [...new Set([...(query[name] ?? []), ...value])]
      : (query[name] ?? value),
  ]);
  const clashes = entries.some(
    ([name, value]) => !Array.isArray(value) && value !== parameters[name],
  );
  return clashes ? undefined : { ...query, ...Object.fromEntries(entries) };
}

/** Exclusions need the rest in place, and a distance its places. Of two limits the wider holds. */
function inTurn(terms) {
  const isLate = ({ wish }) => Number('without' in wish || 'withinKm' in wish);
  const limit = ({ wish }) => wish.withinKm ?? wish.priceMax ?? 0;
  return terms
    .filter(({ is }) => is.wish)
    .sort((one, other) => isLate(one.is) - isLate(other.is) || limit(other.is) - limit(one.is));
}

/**
 * @param {import('./plain-words/phrases.js').Term[]} terms
 * @param {{ cityId: string, today: string }} setting
 * @returns {{ filters: object, granted: Map<object, object>, refused: Map<object, object> }} For each
 *   term that was granted, its parameters. For each that was refused, a `code` and a `message`.
 */
export function settleWishes(terms, { cityId, today }) {
  const wishes = terms.flatMap(({ is }) => is.wish ?? []);
  const purpose = purposeOf(wishes);
  const [granted, refused] = [new Map(), new Map()];
  let query = stated({ purpose });
  let filters = query;
  for (const term of inTurn(terms)) {
    const { wish } = term.is;
    const parameters = stated(inParameters(wish, { purpose, wishes, query, today }));
    const names = Object.keys(parameters);
    const next = wish.without ? { ...query, ...parameters } : joined(query, parameters);
    const isApt = names.length > 0 && names.every((name) => suits(name, { purpose, wishes }));
    if (!next || !isApt || (names.includes('withinKm') && !next.near)) continue;

    const { data, error } = searchSchema.safeParse(queryOf({ cityId, purpose: 'rent', ...next }));
    if (data) {
      [query, filters] = [next, { ...data, cityId: undefined, purpose }];
      granted.set(term, parameters);
    } else {
      const [{ path, message }] = error.issues;
      const isReversed = message === filterWith(path[0])?.reversed;
      refused.set(term, {
        code: isReversed ? 'reversedRange' : (PROBLEM_CODES[path[0]] ?? 'outOfRange'),
        message,
      });
    }
  }
  return { filters: granted.size > 0 ? queryOf(filters) : {}, granted, refused };
}
