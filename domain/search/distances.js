// How far a listing is from where its seeker goes. Every distance is a straight line.
import { distanceKm } from '../basics/geo.js';
import { publicPin } from '../listings/sight.js';
import { nearestStation } from '../places/landmarks.js';

/** A card keeps quiet about a station that is further off, unless the search asked that far. */
export const NEARBY_STATION_KM = 2;

/** A listing's page and Compare have room for one that is an auto ride away. */
export const FURTHEST_STATION_KM = 5;

// An office in Pune says nothing of a shortlisted flat in Mumbai.
const ANOTHER_CITY_KM = 80;

/**
 * A saved address, a pin or the phone's position as a search holds it: to about 100 metres, like the
 * listings that it is measured to. A search is kept, and on the web it is in the page's address.
 */
export const roughly = publicPin;

/** Pins are rounded, so nothing finer than 100 metres is claimed. */
export function distanceText(km) {
  const tenths = Math.round(km * 10);
  if (tenths === 0) return 'Under 100 m';
  return tenths < 10 ? `${tenths * 100} m` : `${tenths / 10} km`;
}

/**
 * A listing's distance from each of the places, and from its nearest station if that is within
 * `stationKm` and not one of them. It goes by the public pin, as search does, even for someone who
 * may see the exact one. A guest's listing has no pin, and goes by the `centre` of its locality.
 * @template {{ lat: number, lng: number }} Place
 * @param {{ cityId: string, lat?: number, lng?: number, centre?: object | null }} listing
 * @param {Place[]} places
 * @returns {{ places: (Place & { distanceKm: number })[], station?: object, isFromCentre?: true }}
 */
export function distancesFrom(listing, places, stationKm = NEARBY_STATION_KM) {
  const pin = listing.lat && listing.lng ? publicPin(listing) : listing.centre;
  if (!pin) return { places: [] };
  const station = nearestStation(listing.cityId, pin);
  const isWorthNaming =
    station?.distanceKm <= stationKm && !places.some((place) => distanceKm(place, station) === 0);
  return {
    places: places
      .map((place) => ({ ...place, distanceKm: distanceKm(pin, place) }))
      .filter((place) => place.distanceKm <= ANOTHER_CITY_KM),
    station: isWorthNaming ? station : undefined,
    ...(pin === listing.centre && { isFromCentre: true }),
  };
}

/** Whether any ground at all is within `km` of every one of the places. */
export const circlesMeet = ([one, other], km) => !other || distanceKm(one, other) < 2 * km;
