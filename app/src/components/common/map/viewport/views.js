/** @typedef {{ lat: number, lng: number, zoom: number }} MapView A centre, and a web map's zoom level. */

export const ZOOM = { widest: 9, city: 11, locality: 13, street: 16, closest: 18 };

const WORLD_POINTS = 256;
const EQUATOR_KM = 40_075;
// Maps round their centre to whole pixels, and their zoom to what fits.
const SAME_CENTRE_POINTS = 3;
const SAME_ZOOM = 0.2;

const worldSize = (zoom) => WORLD_POINTS * 2 ** zoom;

/** A place's position in points on a Web Mercator map of the world. */
export function project({ lat, lng }, zoom) {
  const northward = Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI);
  return { x: (0.5 + lng / 360) * worldSize(zoom), y: (0.5 - northward) * worldSize(zoom) };
}

function unproject(x, y, zoom) {
  const northward = (0.5 - y / worldSize(zoom)) * 2 * Math.PI;
  return [(x / worldSize(zoom) - 0.5) * 360, (Math.atan(Math.sinh(northward)) * 180) / Math.PI];
}

/** The view after its map has been dragged right and down by so many points. */
export function draggedBy(view, right, down) {
  const { x, y } = project(view, view.zoom);
  const [lng, lat] = unproject(x - right, y - down, view.zoom);
  return { lat, lng, zoom: view.zoom };
}

/** What a map of this size shows, as `[west, south, east, north]`. */
export function boxOf(view, { width, height }) {
  const { x, y } = project(view, view.zoom);
  return [
    ...unproject(x - width / 2, y + height / 2, view.zoom),
    ...unproject(x + width / 2, y - height / 2, view.zoom),
  ].map((degrees) => Math.max(-180, Math.min(180, degrees)));
}

/** The smallest box that holds these places, and `slack` degrees around them. */
export function boxHolding(places, slack = 0) {
  const axes = ['lng', 'lat'].map((axis) => places.map((place) => place[axis]));
  return [
    ...axes.map((degrees) => Math.min(...degrees) - slack),
    ...axes.map((degrees) => Math.max(...degrees) + slack),
  ];
}

/** The closest view, at a whole zoom level, in which a map of this size shows all of a box. */
export function viewShowing([west, south, east, north], { width, height }) {
  const from = project({ lat: north, lng: west }, 0);
  const to = project({ lat: south, lng: east }, 0);
  const [lng, lat] = unproject((from.x + to.x) / 2, (from.y + to.y) / 2, 0);
  const share = Math.max((to.x - from.x) / width, (to.y - from.y) / height);
  const zoom = Math.floor(-Math.log2(share));
  return { lat, lng, zoom: Math.max(ZOOM.widest, Math.min(ZOOM.closest, zoom)) };
}

/** The map's scale at a place. */
export const pointsPerKm = ({ lat }, zoom) =>
  worldSize(zoom) / (EQUATOR_KM * Math.cos((lat * Math.PI) / 180));

export const degreesAcross = (width, zoom) => (360 * width) / worldSize(zoom);

export const zoomShowing = (width, degrees) => Math.log2(degreesAcross(width, 0) / degrees);

export function isCentredOn(view, place) {
  const [centre, point] = [project(view, view.zoom), project(place, view.zoom)];
  return Math.hypot(centre.x - point.x, centre.y - point.y) < SAME_CENTRE_POINTS;
}

export const isSameView = (view, other) =>
  isCentredOn(view, other) && Math.abs(view.zoom - other.zoom) < SAME_ZOOM;
