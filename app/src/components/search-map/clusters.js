import Supercluster from 'supercluster';
import { ZOOM } from '../common/map/viewport/views';

const MAX_MARKERS = 150;

// Pins that are still together at this zoom are on one spot, such as a tower.
const SPOT_ZOOM = ZOOM.closest - 1;
// About the width of a price tag, in points, at the usual text size.
const MARKER_ROOM = 64;
// A map settles a little short of the zoom that it was asked for.
const ZOOM_SLACK = 0.25;

/** @param {{ id: string, lat: number, lng: number, price: number }[]} pins */
export const indexPins = (pins, fontScale = 1) =>
  new Supercluster({ radius: MARKER_ROOM * fontScale, extent: 256, maxZoom: SPOT_ZOOM }).load(
    pins.map((pin) => ({
      type: 'Feature',
      properties: pin,
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
    })),
  );

/** The markers for a box: lone pins, and clusters with a `count`. There are never more than 150. */
export function groupsIn(index, box, zoom) {
  const level = Math.min(SPOT_ZOOM, Math.floor(zoom + ZOOM_SLACK));
  const features = index.getClusters(box, level);
  if (features.length > MAX_MARKERS) return groupsIn(index, box, level - 1);
  return features.map(
    ({
      properties,
      geometry: {
        coordinates: [lng, lat],
      },
    }) =>
      properties.cluster
        ? { clusterId: properties.cluster_id, count: properties.point_count, lat, lng }
        : properties,
  );
}

/** The zoom at which a group comes apart, or nothing when its pins are on one spot. */
export function partingZoom(index, { count, clusterId }) {
  const zoom = count && index.getClusterExpansionZoom(clusterId);
  return zoom <= SPOT_ZOOM ? zoom : undefined;
}

export const pinsOf = (index, group) =>
  group.count ? index.getLeaves(group.clusterId, Infinity).map((leaf) => leaf.properties) : [group];
