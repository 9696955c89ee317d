// A search covers one city, and Delhi's six run into each other. These rules say when the same
// search is worth counting across a border. Each takes the strings of a query.
import { CITY_NAMES, cityById, neighboursOf } from '../basics/cities.js';
import { distanceKm } from '../basics/geo.js';
import { findLocality, isWholeCity, localitiesOf } from '../localities.js';
import { edgesOf } from './boxes.js';
import { withLocalities } from './changes.js';
import { valuesOf } from './comma-lists.js';
import { queryOf } from './filters.js';
import { placesOf, reachOf } from './near.js';
import { countText, whereText } from './wording.js';

/** With this many matches at home, nobody needs to hear of more elsewhere. */
export const PLENTY = 10;

export const MAX_NEXT_DOOR = 3;

/** How far a locality's listings lie from its centre. Namesakes further apart are two places. */
const LOCALITY_KM = 3;

const isBareNumber = ({ name }) => /^Sector \d+\w?$/.test(name);

/** Whether a name that was searched in one city can mean a place in another. */
function isAlsoThere({ typed, cityId, otherId, total }) {
  const here = findLocality(cityId, typed);
  if (here && total >= PLENTY) return false;
  const there = findLocality(otherId, typed);
  if (here) return Boolean(there) && distanceKm(here, there) <= LOCALITY_KM;
  // No list has every place, so a sector that is missing from ours may still be our own.
  return total === 0 || (Boolean(there) && !isBareNumber(there));
}

function namedThere(search, otherId, total) {
  const { cityId } = search;
  const names = valuesOf(search.locality).filter((typed) => !isWholeCity(cityId, typed));
  const moved = { ...search, cityId: otherId };
  if (names.some((typed) => isWholeCity(otherId, typed))) return withLocalities(moved, []);
  const shared = names
    .filter((typed) => isAlsoThere({ typed, cityId, otherId, total }))
    .map((typed) => findLocality(otherId, typed)?.name ?? typed);
  return shared.length > 0 ? withLocalities(moved, shared) : undefined;
}

function isNearBox(bbox, point) {
  const [west, south, east, north] = edgesOf(bbox);
  const between = (low, degrees, high) => Math.min(Math.max(degrees, low), high);
  const closest = { lat: between(south, point.lat, north), lng: between(west, point.lng, east) };
  return distanceKm(point, closest) <= LOCALITY_KM;
}

/** Whether a search's circles and box take in any of another city. */
function reaches(search, otherId) {
  const places = placesOf(search);
  const km = places.length > 0 ? reachOf(search) + LOCALITY_KM : 0;
  return localitiesOf(otherId).some(
    (centre) =>
      places.every((place) => distanceKm(place, centre) <= km) &&
      (!search.bbox || isNearBox(search.bbox, centre)),
  );
}

const isDrawn = ({ near, bbox }) => Boolean(near || bbox);

function searchThere(search, otherId, total) {
  if (isDrawn(search) && !reaches(search, otherId)) return undefined;
  if (search.locality) return namedThere(search, otherId, total);
  return isDrawn(search) || total < PLENTY ? queryOf({ ...search, cityId: otherId }) : undefined;
}

/** A whole city is news only by having more. A place is so by lying there, even with no match. */
function leastWorthTelling(search, there, total) {
  if (!search.locality && !isDrawn(search)) return total + 1;
  const isOnlyThere = (name) =>
    !isBareNumber({ name }) &&
    findLocality(there.cityId, name) &&
    !findLocality(search.cityId, name);
  return total === 0 && !isDrawn(search) && valuesOf(there.locality).some(isOnlyThere) ? 0 : 1;
}

/**
 * The searches of neighbouring cities that are worth counting, nearest city first.
 * @param {number} total How many the search finds in its own city.
 * @returns {{ search: object, least: number }[]} One is worth showing if it finds `least` or more.
 */
export function searchesNextDoor(search, total) {
  const awayKm = (cityId) => distanceKm(cityById(search.cityId), cityById(cityId));
  return [...neighboursOf(search.cityId)]
    .sort((one, other) => awayKm(one) - awayKm(other))
    .map((otherId) => searchThere(search, otherId, total))
    .filter(Boolean)
    .map((there) => ({ search: there, least: leastWorthTelling(search, there, total) }));
}

/** "Greater Noida has 5 in Gaur City", of a search in that city. */
export function nextDoorText(search, total) {
  const [city, count] = [CITY_NAMES[search.cityId], countText(total)];
  const named = whereText({ ...search, near: null });
  if (total === 0) return `Look for ${named} in ${city}`;
  if (search.locality || search.society) return `${city} has ${count} in ${named}`;
  return isDrawn(search)
    ? `${city} has ${count} in the same area`
    : `${city} has ${count} like this`;
}
