// Search done the slow and obvious way, to check the server's answers against.
import assert from 'node:assert/strict';
import { CITY_IDS, cityById } from '#domain/basics/cities.js';
import { distanceKm } from '#domain/basics/geo.js';
import { listingDraftSchema } from '#domain/listings/input.js';
import { societyKey } from '#domain/listings/societies.js';
import { findLocality, localityCovers } from '#domain/localities.js';
import { stationsOf } from '#domain/places/landmarks.js';
import { valuesOf } from '#domain/search/comma-lists.js';
import { MAX_EXACT_TOTAL, queryString } from '#domain/search/filters.js';
import { placesOf, reachOf } from '#domain/search/near.js';

const cleanFields = listingDraftSchema.strip();

const toThreeDecimals = (degrees) => Math.round(degrees * 1000) / 1000;

/** The rows that `POST /dev/listings` accepted, with their ids, and their pins as a seeker gets them. */
export const loadedListings = (rows, ids) =>
  rows.flatMap((row, index) => {
    if (!ids[index]) return [];
    const centre = findLocality(row.cityId, row.locality) ?? cityById(row.cityId);
    const fields = cleanFields.parse(row);
    const [lat, lng] = ['lat', 'lng'].map((axis) => toThreeDecimals(fields[axis] ?? centre[axis]));
    return { ...fields, lat, lng, id: ids[index] };
  });

const STATIONS = [...new Set(CITY_IDS.flatMap(stationsOf))];

const isWithin = (value, min = -Infinity, max = Infinity) =>
  value >= Number(min) && value <= Number(max);

const isAmong = (value, list) => !list || list.split(',').includes(String(value));

const hasAny = (values, list) => values.some((value) => isAmong(value, list));

/** For each fact that an owner may leave out: its parameters, and whether a stated value passes. */
const OPTIONAL_FACTS = {
  furnishing: [['furnishing'], isAmong],
  facing: [['facing'], isAmong],
  sharing: [['sharing'], isAmong],
  possession: [['possession'], isAmong],
  gender: [['gender'], (gender, list) => gender === 'anyone' || isAmong(gender, list)],
  welcomes: [['welcomes'], hasAny],
  meals: [['meals'], hasAny],
  bathrooms: [['bathroomsMin'], isWithin],
  builtYear: [['builtYearMin'], isWithin],
  floor: [['floorMin', 'floorMax'], isWithin],
  deposit: [['depositMax'], (deposit, max) => isWithin(deposit, 0, max)],
};

const passesOptionalFacts = (listing, search, unstatedPasses) =>
  Object.entries(OPTIONAL_FACTS).every(([name, [params, passes]]) => {
    const asked = params.map((param) => search[param]);
    if (asked.every((value) => value === undefined)) return true;
    return valuesOf(listing[name]).length > 0 ? passes(listing[name], ...asked) : unstatedPasses;
  });

// "Not applicable" has no key, and is no society's name.
const isSameSociety = (one, other) => societyKey(one) && societyKey(one) === societyKey(other);

function isInPlace(listing, search) {
  const [west, south, east, north] = search.bbox?.split(',') ?? [];
  const isNear = (km) => (point) => distanceKm(listing, point) <= km;
  return (
    isWithin(listing.lat, south, north) &&
    isWithin(listing.lng, west, east) &&
    (!search.near || placesOf(search).every(isNear(reachOf(search)))) &&
    (!search.society || isSameSociety(listing.society, search.society)) &&
    (!search.stationKm || STATIONS.some(isNear(Number(search.stationKm))))
  );
}

export function plainFilter(listings, search, { unstatedPasses = false } = {}) {
  const matches = listings.filter(
    (listing) =>
      listing.cityId === search.cityId &&
      listing.purpose === search.purpose &&
      isAmong(listing.type, search.type) &&
      isAmong(Math.min(listing.rooms, 5), search.rooms) &&
      isWithin(listing.price, search.priceMin, search.priceMax) &&
      isWithin(listing.price + (listing.maintenance ?? 0), 0, search.totalMax) &&
      isWithin(listing.areaSqft, search.areaMin, search.areaMax) &&
      (search.amenities?.split(',') ?? []).every((one) => listing.amenities?.includes(one)) &&
      (!search.availableFrom || (listing.availableFrom ?? '') <= search.availableFrom) &&
      passesOptionalFacts(listing, search, unstatedPasses) &&
      isInPlace(listing, search),
  );
  if (!search.locality) return matches;
  const names = [...new Set(matches.map(({ locality }) => locality))];
  const covered = names.filter((name) =>
    valuesOf(search.locality).some((searched) => localityCovers(search.cityId, searched, name)),
  );
  return matches.filter(({ locality }) => covered.includes(locality));
}

// Loaded listings are approved just once, so the time of that is also their age.
const RANKS = {
  newest: (card) => Date.parse(card.verifiedAt),
  price: (card) => card.price,
  area: (card) => card.areaSqft,
};

function inOrder(cards, sort = 'newest') {
  const [by, direction] = sort.split('_');
  const rising = cards.toSorted((a, b) => RANKS[by](a) - RANKS[by](b) || (a.id < b.id ? -1 : 1));
  return direction === 'asc' ? rising : rising.reverse();
}

const idsOf = (listings) => listings.map(({ id }) => id);

// The server's sums take the ground as flat.
const SAME_KM = 0.002;

function assertInOrder(cards, search, problem) {
  if (search.sort !== 'nearest') {
    return assert.deepEqual(idsOf(cards), idsOf(inOrder(cards, search.sort)), problem);
  }
  const sums = cards.map((card) =>
    placesOf(search).reduce((sum, place) => sum + distanceKm(card, place), 0),
  );
  assert.ok(
    sums.every((sum, index) => sum >= (sums[index - 1] ?? 0) - SAME_KM),
    problem,
  );
}

const capped = (count) => Math.min(count, MAX_EXACT_TOTAL + 1);

async function pagesOf(client, path) {
  const pages = [await client.get(path)];
  while (pages.at(-1).nextPage)
    pages.push(await client.get(`${path}&page=${pages.at(-1).nextPage}`));
  return pages;
}

/** The ids of the listings that someone's saved searches have told them of. */
export const alertsTo = async (client) =>
  (await pagesOf(client, '/notifications?limit=100'))
    .flatMap(({ items }) => items)
    .filter(({ kind }) => kind === 'saved_search_match')
    .map(({ listingId }) => listingId);

/** Throws unless all pages and counts of a search are the plain filter's. Gives its total. */
export async function assertSameResults(client, listings, search) {
  const query = queryString(search);
  const path = `/listings?${query}`;
  const pages = await pagesOf(client, path);
  const cards = pages.flatMap(({ items }) => items);
  const expected = plainFilter(listings, search);
  assert.deepEqual(idsOf(cards).sort(), idsOf(expected).sort(), `${path} has other results`);
  assertInOrder(cards, search, `${path} is out of order`);

  const total = capped(cards.length);
  const possible = plainFilter(listings, search, { unstatedPasses: true });
  assert.deepEqual(
    [pages[0].total, await client.get(`/listings/count?${query}`)],
    [total, { total, unstated: capped(possible.length - cards.length) }],
    `${path} is miscounted`,
  );
  return cards.length;
}
