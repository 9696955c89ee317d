// A saved search holds the strings of its query, as a search in the app does.
import { placeText } from '../listings/wording.js';
import { canonicalLocality } from '../localities.js';
import { queryOf } from './filters.js';
import { whereText } from './wording.js';

export const MAX_SAVED_SEARCHES = 100;

function identityOf(search) {
  const locality = search.locality && canonicalLocality(search.cityId, search.locality);
  return JSON.stringify(queryOf({ ...search, locality, sort: null }));
}

/** The saved search that has these filters, whatever its order or spelling of the locality. */
export function findSaved(savedSearches, search) {
  const identity = identityOf(search);
  return savedSearches.find(({ filters }) => identityOf(filters) === identity);
}

/** "Baner, Pune", "Near Baner, Pune". It stays true after the user has moved or changed city. */
export function savedPlaceText(search) {
  const { cityId, locality, bbox } = search;
  const where = whereText(search);
  return locality || bbox ? placeText({ cityId, locality: where }) : where;
}
