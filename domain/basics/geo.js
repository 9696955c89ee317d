export const EARTH_RADIUS_KM = 6371;

const radians = (degrees) => (degrees * Math.PI) / 180;

/**
 * Great-circle distance between two points, in kilometres.
 * @param {{ lat: number, lng: number }} from
 * @param {{ lat: number, lng: number }} to
 */
export function distanceKm(from, to) {
  const northward = Math.sin(radians(to.lat - from.lat) / 2) ** 2;
  const eastward = Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  const haversine = northward + Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * eastward;
  // Rounding can take opposite points just past 1, where asin has no value.
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
