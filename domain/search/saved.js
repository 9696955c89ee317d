// A saved search holds the strings of its query, as a search in the app does.
import { societyKey } from '../listings/societies.js';
import { placeText } from '../listings/wording.js';
import { localityKey } from '../localities.js';
import { hasPlace } from './changes.js';
import { valuesOf } from './comma-lists.js';
import { queryOf } from './filters.js';
import { reachOf } from './near.js';
import { whereText } from './wording.js';

export const MAX_SAVED_SEARCHES = 100;

function identityOf(search) {
  const keys = valuesOf(search.locality).map((typed) => localityKey(search.cityId, typed));
  const place = {
    locality: [...new Set(keys)].sort(),
    // A name without a key, such as "N/A", finds nothing, which is not what leaving it out finds.
    society: societyKey(search.society) ?? search.society,
    near: valuesOf(search.near).sort(),
    withinKm: search.near && reachOf(search),
  };
  return JSON.stringify(queryOf({ ...search, ...place, sort: null }));
}

/** The saved search that has these filters, whatever its order or spelling of places. */
export function findSaved(savedSearches, search) {
  const identity = identityOf(search);
  return savedSearches.find(({ filters }) => identityOf(filters) === identity);
}

/** "Baner, Pune", "Near Baner, Pune". It stays true after the user has moved or changed city. */
export function savedPlaceText(search, placeNames) {
  const where = whereText(search, placeNames);
  return hasPlace(search) ? placeText({ cityId: search.cityId, locality: where }) : where;
}
