import { canonicalLocality, findLocality } from '#domain/localities.js';
import { findLandmark } from '#domain/places/landmarks.js';
import { queryOf } from '#domain/search/filters.js';

/** The day on which searches in plain words are labelled. */
export const LABELLED_AT = '2027-01-10T12:00:00+05:30';

/** The query that a label such as "rooms=2; locality=Baner/Aundh; near=Manyata" stands for. */
export function queryMeant(label, cityId) {
  const filters = Object.fromEntries(label.split('; ').map((pair) => pair.split('=')));
  return queryOf({
    ...filters,
    locality: filters.locality?.split('/').map((name) => canonicalLocality(cityId, name)),
    near: filters.near
      ?.split('/')
      .map((name) => findLandmark(cityId, name) ?? findLocality(cityId, name)),
  });
}
