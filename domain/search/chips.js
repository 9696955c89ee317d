// A search as chips, each of which can be removed alone.
import { withLocalities, withPlaces, without, withoutFilters } from './changes.js';
import { valuesOf } from './comma-lists.js';
import { queryOf } from './filters.js';
import { chosenReachOf, placesOf, pointText } from './near.js';
import { activeFilters, whereText } from './wording.js';

/**
 * @typedef {object} SearchChip
 * @property {string} text
 * @property {string[]} names The parameters that hold it.
 * @property {string} [value] Which of a repeated parameter's values it is.
 * @property {object} removed The search once it is removed.
 */

const allBut = (index, items) => items.filter((_, other) => other !== index);

/** A distance that was only wide enough to join two places goes with either. */
const withoutPlaceAt = (index, search) =>
  withPlaces(search, allBut(index, placesOf(search)), chosenReachOf(search));

const chipOf = (search) => (filter) => {
  // Without "Shop" it is still a search of shops and offices.
  const type = filter.names.includes('type') ? withoutFilters(search).type : search.type;
  return { ...filter, removed: queryOf({ ...without(search, filter.names), type }) };
};

/**
 * @param {{ lat: number, lng: number, name: string }[]} places The search's places, named.
 * @returns {SearchChip[]}
 */
export function placeChips(search, places) {
  const { cityId, society, bbox } = search;
  const localities = valuesOf(search.locality);
  const wholes = [
    society && { text: society, names: ['society'] },
    bbox && { text: whereText({ cityId, bbox }), names: ['bbox'] },
  ];
  return [
    ...localities.map((name, index) => ({
      text: name,
      names: ['locality'],
      value: name,
      removed: withLocalities(search, allBut(index, localities)),
    })),
    ...wholes.filter(Boolean).map(chipOf(search)),
    ...places.map((place, index) => ({
      text: `Near ${place.name}`,
      names: ['near'],
      value: pointText(place),
      removed: withoutPlaceAt(index, search),
    })),
  ];
}

/** @returns {SearchChip[]} */
export const filterChips = (search) => activeFilters(search).map(chipOf(search));
