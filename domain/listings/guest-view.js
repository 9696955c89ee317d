import { withoutDoors } from '../localities/doors.js';
import { canonicalLocality, findLocality } from '../localities.js';
import { ownFieldsOf } from './changes.js';
import { FREE_TEXTS, byFact } from './facts.js';
import { withoutTellingWords } from './telling-words.js';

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

/** Where the world is told that a listing is. Some owners type a whole address as either name. */
export const publicNamesOf = ({ cityId, locality, society }) => ({
  locality: canonicalLocality(cityId, locality),
  society: withoutDoors(society ?? '') || null,
});

/**
 * What a guest is shown in place of a member's view.
 * @param {object} listing A stored one that has been approved, with its `ownerName`.
 */
export function hiddenFromGuests({ approved, ownerName }) {
  const fields = ownFieldsOf(approved);
  const names = publicNamesOf(fields);
  const address = [fields.society, fields.address, fields.locality].filter(Boolean).join(', ');
  const known = { ...names, cityId: fields.cityId, address, ownerName };
  const hidesFloor = NAMING_THE_BUILDING.some((name) => fields[name] !== null);
  return {
    ...byFact(({ name }) => withoutTellingWords(fields[name], known, { hidesFloor }), FREE_TEXTS),
    ...names,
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
