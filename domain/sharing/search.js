import { neighboursOf } from '../basics/cities.js';
import { localitiesOf } from '../localities.js';
import { landmarkAt } from '../places/landmarks.js';
import { queryOf } from '../search/filters.js';
import { placesOf, pointText, reachOf } from '../search/near.js';

const isLocalityCentre = (cityId, point) =>
  [cityId, ...neighboursOf(cityId)]
    .flatMap((id) => localitiesOf(id))
    .some((locality) => pointText(locality) === pointText(point));

/**
 * A search without what tells where its sender lives, works or is. A point stays only if it is on
 * our own lists, and the map's box, which is also how Near me searches, never does.
 * @param {Record<string, string | string[]>} search The strings of its query.
 * @param {import('../search/near.js').Point[]} [saved] Those of its places that are saved addresses,
 *   which may lie at a locality's very centre.
 * @returns {{ search: Record<string, string | string[]>, isCutDown: boolean }}
 */
export function shareableSearch(search, saved = []) {
  const places = placesOf(search);
  const near = places
    .filter((point) => landmarkAt(point) || isLocalityCentre(search.cityId, point))
    .filter((point) => !saved.map(pointText).includes(pointText(point)));
  // Left unsaid, the distance would shrink when one of two places goes.
  const withinKm = near.length > 0 ? reachOf(search) : null;
  return {
    search: queryOf({ ...search, near, withinKm, bbox: null }),
    isCutDown: Boolean(search.bbox) || near.length < places.length,
  };
}
