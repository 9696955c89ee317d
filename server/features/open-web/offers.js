// What a guest's searches find, for a place's page and for a listing that has closed.
import { PURPOSES, WHOLE_HOME_TYPES } from '#domain/listings/kinds.js';
import { findLocality, nearestLocalities } from '#domain/localities.js';
import { PRICED_BHKS, typicalPrice } from '#domain/open-web/typical-prices.js';
import { CATEGORIES } from '#domain/search/changes.js';
import { searchSchema } from '#domain/search/filters.js';
import { forGuest } from '../listings/guests.js';
import { newestPrices } from '../search/counts.js';
import { guestResults } from '../search/guest-results.js';
import { similarListings } from '../search/neighbours.js';
import { stockOfLocalities } from './stock.js';

const ALTERNATIVES = 6;
const NEIGHBOURS = { lookedAt: 16, shown: 8 };

/** The searches that a place's page shows the newest of. Between them they find every listing. */
const SHELVES = [
  { type: CATEGORIES.homes, purpose: 'rent', limit: 12 },
  { type: CATEGORIES.homes, purpose: 'sale', limit: 6 },
  { type: CATEGORIES.commercial, purpose: 'rent', limit: 3 },
  { type: CATEGORIES.commercial, purpose: 'sale', limit: 3 },
  { type: CATEGORIES.plots, purpose: 'sale', limit: 3 },
  { type: CATEGORIES.plots, purpose: 'rent', limit: 3 },
];

const searchIn = ({ cityId, locality }, wishes) => ({
  cityId,
  ...(locality && { locality }),
  ...wishes,
});

const resultsOf = (services, search, limit) =>
  guestResults(services, { ...searchSchema.parse(search), limit });

// These go one query at a time, so that a page holds one connection and others get their turn.

async function shelvesIn(services, place) {
  const shelves = [];
  for (const { limit, ...wishes } of SHELVES) {
    const search = searchIn(place, wishes);
    const { items, total } = await resultsOf(services, search, limit);
    if (total > 0) shelves.push({ search, items, total });
  }
  return shelves;
}

async function typicalPricesIn(services, place, purpose) {
  const rows = [];
  for (const bhk of PRICED_BHKS) {
    const search = searchIn(place, { purpose, type: WHOLE_HOME_TYPES.join(), rooms: String(bhk) });
    const typical = typicalPrice(
      await newestPrices(forGuest(services), searchSchema.parse(search)),
    );
    if (typical) rows.push({ bhk, search, ...typical });
  }
  return rows;
}

/** Those with something on offer: a city's own, or the nearest to a locality. */
async function localitiesAround(services, { cityId, locality }) {
  if (!locality) return stockOfLocalities(services, cityId);
  const centre = findLocality(cityId, locality);
  if (!centre) return [];
  const names = nearestLocalities(cityId, centre, NEIGHBOURS.lookedAt)
    .map(({ name }) => name)
    .filter((name) => name !== locality);
  return (await stockOfLocalities(services, cityId, names)).slice(0, NEIGHBOURS.shown);
}

/**
 * @param {{ cityId: string, locality?: string }} place
 * @returns {Promise<{ shelves: { search: object, items: object[], total: number }[],
 *   prices: { purpose: string, rows: object[] }[], localities: { name: string }[] }>}
 */
export async function surveyPlace(services, place) {
  const shelves = await shelvesIn(services, place);
  const prices = [];
  for (const purpose of Object.keys(PURPOSES)) {
    const isOffered = shelves.some(({ search }) => search.purpose === purpose);
    const rows = isOffered ? await typicalPricesIn(services, place, purpose) : [];
    if (rows.length > 0) prices.push({ purpose, rows });
  }
  return { shelves, prices, localities: await localitiesAround(services, place) };
}

/** Listings like this one, or failing that the newest of its type in its locality, or its city. */
export async function alternativesTo(services, listing) {
  const similar = await similarListings(forGuest(services), listing);
  if (similar.length > 0) return similar.slice(0, ALTERNATIVES);
  const { cityId, purpose, type } = listing;
  const newestIn = async (place) =>
    (await resultsOf(services, searchIn(place, { purpose, type }), ALTERNATIVES)).items;
  const inLocality = await newestIn(listing);
  return inLocality.length > 0 ? inLocality : newestIn({ cityId });
}
