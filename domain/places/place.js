import * as z from 'zod';
import { CITY_IDS } from '../basics/cities.js';
import * as field from '../input/fields.js';
import { pinProblem } from '../listings/input.js';
import { localityText, nearestLocalities } from '../localities.js';

const PLACE_FIELDS = {
  cityId: field.cityId,
  locality: field.locality,
  address: field.address,
  lat: field.latitude,
  lng: field.longitude,
};

/**
 * The listed locality closest to a pin, with its city, or nothing when no city reaches that far.
 * Localities decide and not centres, since much of Delhi lies nearer to Gurgaon's or Noida's.
 */
function placeAt(pin, cityIds = CITY_IDS) {
  const [nearest] = cityIds
    .filter((cityId) => !pinProblem(cityId, pin))
    .map((cityId) => ({ cityId, ...nearestLocalities(cityId, pin, 1)[0] }))
    .sort((a, b) => a.distanceKm - b.distanceKm);
  return nearest && { cityId: nearest.cityId, locality: nearest.name };
}

function checkPin({ cityId, lat, lng }, context) {
  const message = cityId
    ? pinProblem(cityId, { lat, lng })
    : CITY_IDS.every((id) => pinProblem(id, { lat, lng })) &&
      'This pin is outside the cities that we serve';
  if (message) context.addIssue({ code: 'custom', path: ['lat'], message });
}

/** The schema of something that has a place, and these fields besides. */
export const placedSchema = (fields) =>
  z.strictObject({ ...PLACE_FIELDS, ...fields }).superRefine(checkPin);

/** Checked values with the locality in its listed spelling. The pin supplies what is missing. */
export function withFullPlace(values) {
  const nearest = placeAt(values, values.cityId ? [values.cityId] : CITY_IDS);
  const { cityId } = nearest;
  const locality = values.locality ? localityText(cityId, values.locality) : nearest.locality;
  return { ...values, cityId, locality };
}

/** Whatever is known of a place, as a form's values. */
export const placeValues = ({ cityId, locality, address, lat, lng }) => ({
  cityId: cityId ?? '',
  locality: locality ?? '',
  address: address ?? '',
  lat: lat ?? null,
  lng: lng ?? null,
});
