import 'leaflet/dist/leaflet.css';

/** Leaflet, once `loadLeaflet` has finished. */
export let L;

// Only the library is split off. Expo would move any code that two scripts share into a third, and
// load that one before the first screen.
export async function loadLeaflet() {
  L = (await import('leaflet')).default;
}
