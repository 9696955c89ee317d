// The addresses of cities and localities, and which place an address means.
import { CITY_IDS } from '../basics/cities.js';
import { wordsOf } from '../localities/words.js';
import { canonicalLocality, isWholeCity, localitiesOf } from '../localities.js';
import { cityPath } from './paths.js';

/** A place's page with fewer listings than this is kept from search engines. */
export const ENOUGH_TO_INDEX = 3;

/** "viman-nagar". A name in another script keeps its letters. */
export const slugOf = (name) => wordsOf(name).join('-');

/** @param {string} locality As a listing has it, which may be a whole address. */
export function localityPath(cityId, locality) {
  const slug = slugOf(canonicalLocality(cityId, locality));
  return slug ? `${cityPath(cityId)}/${encodeURIComponent(slug)}` : cityPath(cityId);
}

export const placePath = ({ cityId, locality }) =>
  locality ? localityPath(cityId, locality) : cityPath(cityId);

/**
 * The place that an address's slugs mean, in any spelling, or nothing for an unknown city.
 * @returns {{ cityId: string, locality?: string, isListed: boolean } | undefined}
 */
export function placeAt(citySlug, localitySlug) {
  const cityId = CITY_IDS.find((id) => isWholeCity(id, citySlug));
  if (!cityId) return undefined;
  if (!localitySlug || isWholeCity(cityId, localitySlug)) return { cityId, isListed: true };
  const locality = canonicalLocality(cityId, localitySlug.replaceAll('-', ' '));
  return { cityId, locality, isListed: localitiesOf(cityId).some(({ name }) => name === locality) };
}
