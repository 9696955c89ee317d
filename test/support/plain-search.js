// Search done the slow and obvious way, to check the server's answers against.
import assert from 'node:assert/strict';
import { cityById } from '#domain/basics/cities.js';
import { listingDraftSchema } from '#domain/listings/input.js';
import { findLocality, localityCovers } from '#domain/localities.js';
import { MAX_EXACT_TOTAL } from '#domain/search/filters.js';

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

export function plainFilter(listings, search) {
  const isWithin = (value, min = -Infinity, max = Infinity) =>
    value >= Number(min) && value <= Number(max);
  const isAmong = (value, list) => !list || list.split(',').includes(String(value));
  const [west, south, east, north] = search.bbox?.split(',') ?? [];
  const matches = listings.filter(
    (listing) =>
      listing.cityId === search.cityId &&
      listing.purpose === search.purpose &&
      isAmong(listing.type, search.type) &&
      isAmong(Math.min(listing.rooms, 5), search.rooms) &&
      isAmong(listing.furnishing, search.furnishing) &&
      (!search.bathroomsMin || (listing.bathrooms ?? -1) >= Number(search.bathroomsMin)) &&
      isWithin(listing.price, search.priceMin, search.priceMax) &&
      isWithin(listing.areaSqft, search.areaMin, search.areaMax) &&
      isWithin(listing.lat, south, north) &&
      isWithin(listing.lng, west, east) &&
      (search.amenities?.split(',') ?? []).every((one) => listing.amenities?.includes(one)) &&
      (!search.availableFrom || (listing.availableFrom ?? '') <= search.availableFrom),
  );
  if (!search.locality) return matches;
  const names = [...new Set(matches.map(({ locality }) => locality))];
  const covered = names.filter((name) => localityCovers(search.cityId, search.locality, name));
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

/** Throws unless all pages of a search hold just the plain filter's results. Gives their number. */
export async function assertSameResults(client, listings, search) {
  const path = `/listings?${new URLSearchParams(search)}`;
  const pages = [await client.get(path)];
  while (pages.at(-1).nextPage)
    pages.push(await client.get(`${path}&page=${pages.at(-1).nextPage}`));

  const cards = pages.flatMap(({ items }) => items);
  const expected = plainFilter(listings, search);
  assert.deepEqual(idsOf(cards).sort(), idsOf(expected).sort(), `${path} has other results`);
  assert.deepEqual(idsOf(cards), idsOf(inOrder(cards, search.sort)), `${path} is out of order`);
  assert.equal(
    pages[0].total,
    Math.min(cards.length, MAX_EXACT_TOTAL + 1),
    `${path} is miscounted`,
  );
  return cards.length;
}
