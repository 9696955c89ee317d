import { distanceKm } from '#domain/basics/geo.js';
import { MOST_ROOMS } from '#domain/listings/kinds.js';
import { canonicalLocality, nearestLocalities } from '#domain/localities.js';
import { boxAround } from '#domain/search/filters.js';
import { guestCards, guestResults } from './guest-results.js';
import { runSearch } from './run.js';

const SHOWN = { localities: 5, nearby: 5, similar: 8 };
const NEARBY_REACHES_KM = [0.3, 1.5, 5];
const SIMILAR_REACHES_KM = [1.5, 6, 25];
const SIMILAR_PRICE_SPREAD = 0.3;

const has = (listing, ...names) => names.every((name) => (listing[name] ?? null) !== null);

/** Where a listing is, as far as its viewer is told. For a guest that may be nowhere. */
const placeOf = (listing) => (has(listing, 'lat', 'lng') ? listing : listing.centre);

async function cardsIn(services, rows) {
  const found = rows.map(({ card }) => card);
  return services.isForGuest ? guestCards(services, found) : found;
}

/** Two homes that a guest knows by the same centre are not therefore next door. */
const withTellableDistance = (card) =>
  card.centre && card.distanceKm === 0 ? { ...card, distanceKm: null } : card;

/** The live listings closest to this one. It looks further only while it has too few. */
async function nearestCards(services, listing, { filters, limit, reachesKm }) {
  const { id: exceptId, cityId, purpose } = listing;
  const { lat, lng } = placeOf(listing);
  let cards;
  for (const km of reachesKm) {
    const within = { ...filters, cityId, purpose, bbox: boxAround({ lat, lng }, km) };
    const rows = await runSearch(services, 'nearest', within, { exceptId, lat, lng, limit });
    cards = (await cardsIn(services, rows))
      .filter(placeOf)
      .map((card) => ({ ...card, distanceKm: distanceKm({ lat, lng }, placeOf(card)) }))
      // One in a corner of the box may be further than another just outside its edge.
      .filter((card) => card.distanceKm <= km);
    if (cards.length === limit) break;
  }
  return cards.map(withTellableDistance);
}

/** For a guest's listing whose locality has no known centre: the newest in that same locality. */
async function cardsInLocality(services, { id, cityId, purpose, locality }, { filters, limit }) {
  const search = { ...filters, cityId, purpose, locality: [locality], limit: limit + 1 };
  const others = (await guestResults(services, search)).items.filter((card) => card.id !== id);
  return others.slice(0, limit).map((card) => ({ ...card, distanceKm: null }));
}

async function cardsAround(services, listing, wanted) {
  if (!has(listing, 'cityId', 'purpose')) return [];
  if (placeOf(listing)) return nearestCards(services, listing, wanted);
  return services.isForGuest ? cardsInLocality(services, listing, wanted) : [];
}

/** The nearest listings of the same type and number of rooms, at about the same price. */
export async function similarListings(services, listing) {
  if (!has(listing, 'type', 'price')) return [];
  const { type, rooms, price } = listing;
  return cardsAround(services, listing, {
    filters: {
      type: [type],
      rooms: rooms ? [String(Math.min(rooms, MOST_ROOMS))] : null,
      priceMin: Math.round(price * (1 - SIMILAR_PRICE_SPREAD)),
      priceMax: Math.round(price * (1 + SIMILAR_PRICE_SPREAD)),
    },
    limit: SHOWN.similar,
    reachesKm: SIMILAR_REACHES_KM,
  });
}

export async function nearbyPlaces(services, listing) {
  const place = placeOf(listing);
  if (!place || !has(listing, 'cityId', 'purpose')) return { localities: [], listings: [] };
  const ownLocality = canonicalLocality(listing.cityId, listing.locality);
  return {
    localities: nearestLocalities(listing.cityId, place, SHOWN.localities + 1)
      .filter(({ name }) => name !== ownLocality)
      .slice(0, SHOWN.localities),
    listings: await nearestCards(services, listing, {
      limit: SHOWN.nearby,
      reachesKm: NEARBY_REACHES_KM,
    }),
  };
}
