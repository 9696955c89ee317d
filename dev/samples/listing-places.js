import { CITIES } from '#domain/basics/cities.js';
import { distanceKm } from '#domain/basics/geo.js';
import { localitiesOf } from '#domain/localities.js';
import { MARKETS } from './listing-markets.js';
import { weightedPicker } from './listing-weights.js';

function premiumOf(city, locality) {
  const named = MARKETS[city.id].premiums.find(([, names]) => names.includes(locality.name));
  return named?.[0] ?? Math.max(0.4, 1.2 - 0.022 * distanceKm(city, locality));
}

function localityPicker(city) {
  const market = MARKETS[city.id];
  const places = localitiesOf(city.id).map((locality) => ({
    cityId: city.id,
    market,
    locality,
    premium: premiumOf(city, locality),
  }));
  // Steep enough that the best-known localities have the five comparables an estimate needs.
  return weightedPicker(places, (_, rank) => (rank + market.breadth) ** -2);
}

/**
 * @param {string} [cityId] Leave out for all cities.
 * @returns A function that draws `{ cityId, market, locality, premium }` from a random source.
 */
export function placePicker(cityId) {
  const cities = CITIES.filter((city) => !cityId || city.id === cityId);
  if (cities.length === 0) throw new RangeError(`Unknown city "${cityId}"`);
  const pickCity = weightedPicker(
    cities.map(localityPicker),
    (_, i) => MARKETS[cities[i].id].share,
  );
  return (random) => pickCity(random)(random);
}
