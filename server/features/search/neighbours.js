import { distanceKm } from '#domain/basics/geo.js';
import { MOST_ROOMS } from '#domain/listings/kinds.js';
import { canonicalLocality, nearestLocalities } from '#domain/localities.js';
import { boxAround } from '#domain/search/filters.js';
import { runSearch } from './run.js';

const SHOWN = { localities: 5, nearby: 5, similar: 8 };
const NEARBY_REACHES_KM = [0.3, 1.5, 5];
const SIMILAR_REACHES_KM = [1.5, 6, 25];
const SIMILAR_PRICE_SPREAD = 0.3;

const has = (listing, ...names) => names.every((name) => (listing[name] ?? null) !== null);

/** The live listings closest to this one. It looks further only while it has too few. */
async function nearestCards(services, listing, { filters, limit, reachesKm }) {
  const { id: exceptId, cityId, purpose, lat, lng } = listing;
  let cards;
  for (const km of reachesKm) {
    const within = { ...filters, cityId, purpose, bbox: boxAround(listing, km) };
    const rows = await runSearch(services, 'nearest', within, { exceptId, lat, lng, limit });
    cards = rows
      .map(({ card }) => ({ ...card, distanceKm: distanceKm(listing, card) }))
      // One in a corner of the box may be further than another just outside its edge.
      .filter((card) => card.distanceKm <= km);
    if (cards.length === limit) break;
  }
  return cards;
}

/** The nearest listings of the same type and number of rooms, at about the same price. */
export async function similarListings(services, listing) {
  if (!has(listing, 'cityId', 'purpose', 'lat', 'lng', 'type', 'price')) return [];
  const { type, rooms, price } = listing;
  return nearestCards(services, listing, {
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
  if (!has(listing, 'cityId', 'purpose', 'lat', 'lng')) return { localities: [], listings: [] };
  const ownLocality = canonicalLocality(listing.cityId, listing.locality);
  return {
    localities: nearestLocalities(listing.cityId, listing, SHOWN.localities + 1)
      .filter(({ name }) => name !== ownLocality)
      .slice(0, SHOWN.localities),
    listings: await nearestCards(services, listing, {
      limit: SHOWN.nearby,
      reachesKm: NEARBY_REACHES_KM,
    }),
  };
}
