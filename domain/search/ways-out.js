// What to offer when a search finds nothing. Each function takes the strings of a query.
import { CITY_NAMES } from '../basics/cities.js';
import { formatRupeesShort } from '../basics/rupees.js';
import { AMENITIES, MOST_ROOMS, PURPOSES } from '../listings/kinds.js';
import {
  findLocality,
  localityCovers,
  nearestLocalities,
  suggestLocalities,
} from '../localities.js';
import { ANYWHERE, CATEGORIES, hasPlace, withoutFilters } from './changes.js';
import { choicesIn, valuesOf } from './comma-lists.js';
import { filterOn } from './fact-filters.js';
import { MAX_LOCALITIES, queryOf, searchSchema } from './filters.js';
import { REACH_KM, reachOf, reachText } from './near.js';
import { activeFilters, countText, whatText } from './wording.js';

/**
 * @typedef {object} WayOut
 * @property {string} kind What it changes. Different kinds are offered before a second of one.
 * @property {string} text
 * @property {Record<string, string>} search
 * @property {number} cost How much the seeker gives up, from 1 for next to nothing.
 */

export const MAX_WAYS_OUT = 3;

/** Each is counted, so this bounds a request's work. */
export const MAX_SINGLE_CHANGES = 24;

const BUDGET_RISES = [0.05, 0.1, 0.25];
const LEAST_RISE = 500;
const WIDENINGS = [1.5, 2.5];
// More are considered than proposed, since the closest are often parts of the place itself.
const NEARBY = { considered: 20, proposed: 6, km: 6 };

/** More matches than this make a way out no better. */
const ENOUGH_TO_CHOOSE_FROM = 10;

const oneFigure = (number) => Number(number.toPrecision(1));

const firstOfEach = (items, keyOf) =>
  items.filter((item, at) => items.findIndex((other) => keyOf(other) === keyOf(item)) === at);

function moreBudget(search) {
  const limits = ['priceMax', 'totalMax'].filter((name) => search[name]);
  if (limits.length === 0) return [];
  const rises = BUDGET_RISES.map((share) =>
    Math.max(LEAST_RISE, oneFigure(search[limits[0]] * share)),
  );
  return [...new Set(rises)].map((rise, step) => ({
    kind: 'budget',
    text: `${formatRupeesShort(rise)} more`,
    change: Object.fromEntries(limits.map((name) => [name, Number(search[name]) + rise])),
    cost: 1 + step / 2,
  }));
}

/** The places beside a listed one. A name that is not listed may be a slip for one that is. */
function localitiesAround(cityId, typed) {
  const centre = findLocality(cityId, typed);
  if (!centre) return suggestLocalities(cityId, typed, 1).map((one) => ({ ...one, distanceKm: 0 }));
  return nearestLocalities(cityId, centre, NEARBY.considered).filter(
    (one) => one.distanceKm <= NEARBY.km,
  );
}

function anotherLocality({ cityId, locality }) {
  const chosen = valuesOf(locality);
  if (chosen.length >= MAX_LOCALITIES) return [];
  const around = chosen
    .flatMap((typed) => localitiesAround(cityId, typed))
    .sort((one, other) => one.distanceKm - other.distanceKm);
  return firstOfEach(around, ({ name }) => name)
    .filter(({ name }) => !chosen.some((typed) => localityCovers(cityId, typed, name)))
    .slice(0, NEARBY.proposed)
    .map(({ name, distanceKm }) => ({
      kind: 'place',
      text: `Add ${name}`,
      change: { locality: [...chosen, name] },
      cost: 1 + distanceKm / NEARBY.km,
    }));
}

function widerThan(km) {
  const wider = WIDENINGS.map((times) => Math.min(Math.ceil(km * times), REACH_KM.max));
  return [...new Set(wider)].filter((one) => one > km);
}

const widerCircles = (search) =>
  (search.near ? widerThan(reachOf(search)) : []).map((withinKm, step) => ({
    kind: 'place',
    text: `Within ${reachText(withinKm)}`,
    change: { withinKm },
    cost: 1 + step,
  }));

const furtherFromStation = ({ stationKm }) =>
  (stationKm ? widerThan(Number(stationKm)) : []).map((km, step) => ({
    kind: 'stationKm',
    text: filterOn('stationMetres').text({ stationKm: km }),
    change: { stationKm: km },
    cost: 1 + step,
  }));

function otherRooms(search) {
  const chosen = choicesIn(search.rooms).map(Number);
  const beside = new Set(chosen.flatMap((rooms) => [rooms + 1, rooms - 1]));
  return [...beside]
    .filter((rooms) => rooms >= 1 && rooms <= MOST_ROOMS && !chosen.includes(rooms))
    .map((rooms) => ({
      kind: 'rooms',
      text: `Add ${filterOn('rooms').text({ ...search, rooms: String(rooms) })}`,
      change: { rooms: [...chosen, rooms].sort().join() },
      cost: 2,
    }));
}

function oneAmenityFewer(search) {
  const wanted = choicesIn(search.amenities);
  return (wanted.length > 1 ? wanted : []).map((amenity) => ({
    kind: 'amenities',
    text: `Remove “${AMENITIES[amenity]}”`,
    change: { amenities: wanted.filter((other) => other !== amenity).join() },
    cost: 1.5,
  }));
}

/** The filters that say what is wanted, and are given up last. */
const ESSENTIALS = { type: 'type', priceMin: 'budget', totalMax: 'budget', rooms: 'rooms' };

/** A search in the app always has its types, so they widen to their category and no further. */
const clearing = (search, filters) =>
  Object.fromEntries(
    filters
      .flatMap(({ names }) => names)
      .map((name) => [name, name === 'type' ? (withoutFilters(search).type ?? search.type) : null]),
  );

const oneFilterFewer = (search) =>
  activeFilters(search).map((filter) => ({
    kind: ESSENTIALS[filter.names[0]] ?? filter.names[0],
    text: `Remove “${filter.text}”`,
    change: clearing(search, [filter]),
    cost: filter.names[0] in ESSENTIALS ? 5 : 2,
  }));

const wholeCity = (search) => [
  { kind: 'city', text: `All of ${CITY_NAMES[search.cityId]}`, change: ANYWHERE, cost: 4 },
];

const SINGLE_CHANGES = [
  moreBudget,
  anotherLocality,
  widerCircles,
  furtherFromStation,
  otherRooms,
  oneAmenityFewer,
  oneFilterFewer,
  wholeCity,
];

/** Makes each change, and drops any that is refused or gives a search that has been met already. */
function applied(search, proposals) {
  const met = new Set([JSON.stringify(queryOf(search))]);
  const isNew = (identity) => !met.has(identity) && met.add(identity);
  return proposals
    .map(({ change, ...way }) => ({ ...way, search: queryOf({ ...search, ...change }) }))
    .filter((way) => searchSchema.safeParse(way.search).success)
    .filter((way) => isNew(JSON.stringify(way.search)));
}

/**
 * Searches that are looser in one respect, the smallest changes first.
 * @returns {WayOut[]}
 */
export const singleChanges = (search) =>
  applied(
    search,
    SINGLE_CHANGES.flatMap((propose) => propose(search)),
  )
    .sort((one, other) => one.cost - other.cost)
    .slice(0, MAX_SINGLE_CHANGES);

/**
 * The best few of those that find something: the most to choose from, for the least given up.
 * @param {(WayOut & { total: number })[]} counted
 */
export function bestWaysOut(counted) {
  const worth = ({ total, cost }) => Math.log2(1 + Math.min(total, ENOUGH_TO_CHOOSE_FROM)) / cost;
  const ranked = counted
    .filter(({ total }) => total > 0)
    .sort((one, other) => worth(other) - worth(one));
  const varied = firstOfEach(ranked, ({ kind }) => kind);
  const others = firstOfEach(ranked, ({ kind, total }) => `${kind} ${total}`);
  return [...new Set([...varied, ...others])].slice(0, MAX_WAYS_OUT);
}

/** Every kind of property in the city, for rent and for sale, the search's own kind first. */
function markets(search) {
  const { cityId, purpose, type } = withoutFilters(search);
  const purposes = [...new Set([purpose, ...Object.keys(PURPOSES)])];
  const types = [...new Set([type ?? CATEGORIES.homes, ...Object.values(CATEGORIES)])];
  const blank = Object.fromEntries(Object.keys(search).map((name) => [name, null]));
  return types
    .flatMap((one) => purposes.map((other) => ({ cityId, type: one, purpose: other })))
    .map((market) => ({
      text: `${whatText(market)} in ${CITY_NAMES[cityId]}`,
      change: { ...blank, ...market },
    }));
}

/**
 * For when no single change helps, closest to the search first. Between them they cover every
 * listing in the city, so if none finds anything the city is empty.
 * @returns {Pick<WayOut, 'text' | 'search'>[]}
 */
export function lastResorts(search) {
  const filters = activeFilters(search);
  const extras = filters.filter(({ names }) => !(names[0] in ESSENTIALS));
  const fewerFilters = { text: 'Only type, rooms and budget', change: clearing(search, extras) };
  const noFilters = { text: 'The same place, with no filters', change: clearing(search, filters) };
  return applied(search, [
    ...(extras.length < filters.length ? [fewerFilters] : []),
    ...(hasPlace(search) ? [noFilters] : []),
    ...markets(search),
  ]);
}

/** "₹3,000 more: 14". */
export const wayOutText = ({ text, total }) => `${text}: ${countText(total)}`;
