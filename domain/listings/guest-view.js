import { canonicalLocality, findLocality } from '../localities.js';
import { ownFieldsOf } from './changes.js';
import { FREE_TEXTS, byFact } from './facts.js';
import { withoutDoors, withoutTellingWords } from './telling-words.js';

/** A building and a floor together all but name the door. The RERA register names a number's building. */
export const NAMING_THE_BUILDING = ['society', 'reraId'];

/**
 * What stands in for a pin wherever a guest is told of a distance.
 * @returns {{ lat: number, lng: number } | null} Null for a locality that is not listed.
 */
export function centreOf({ cityId, locality }) {
  const place = cityId && locality && findLocality(cityId, locality);
  return place ? { lat: place.lat, lng: place.lng } : null;
}

/**
 * What a guest is shown in place of a member's view.
 * @param {object} listing A stored one that has been approved, with its `ownerName`.
 */
export function hiddenFromGuests({ approved, ownerName }) {
  const fields = { ...ownFieldsOf(approved), ownerName };
  const hidesFloor = NAMING_THE_BUILDING.some((name) => fields[name] !== null);
  return {
    ...byFact(({ name }) => withoutTellingWords(fields[name], fields, { hidesFloor }), FREE_TEXTS),
    // Some owners type a whole address as the locality.
    locality: withoutDoors(canonicalLocality(fields.cityId, fields.locality)),
    society: withoutDoors(fields.society),
    floor: hidesFloor ? null : fields.floor,
    centre: centreOf(fields),
    ownerId: null,
    ownerName: null,
    lat: null,
    lng: null,
    stationMetres: null,
    approved: null,
  };
}
