const RADIANS_IN_DEGREE = Math.PI / 180;

/** A point on a globe of radius 1, where z runs from the south pole to the north. */
function onGlobe({ lat, lng }) {
  const fromAxis = Math.cos(lat * RADIANS_IN_DEGREE);
  return {
    x: fromAxis * Math.cos(lng * RADIANS_IN_DEGREE),
    y: fromAxis * Math.sin(lng * RADIANS_IN_DEGREE),
    z: Math.sin(lat * RADIANS_IN_DEGREE),
  };
}

function firstNorthOf(spots, z) {
  let low = 0;
  let high = spots.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (spots[middle].z > z) high = middle;
    else low = middle + 1;
  }
  return low;
}

/**
 * Prepares to find the closest of some places. A line through the globe ranks them as the distance
 * over it does, with no trigonometry for each. The search walks north and south from the point's
 * latitude, and stops where latitude alone puts the rest further away than the best so far.
 * @template {{ lat: number, lng: number }} Place
 * @param {Place[]} places
 * @returns {(point: { lat: number, lng: number }) => Place | undefined}
 */
export function nearestFinder(places) {
  const spots = places.map((place) => ({ place, ...onGlobe(place) })).sort((a, b) => a.z - b.z);

  return (point) => {
    const { x, y, z } = onGlobe(point);
    let north = firstNorthOf(spots, z);
    let south = north - 1;
    let nearest;
    let least = Infinity;
    while (south >= 0 || north < spots.length) {
      const northIsCloser =
        south < 0 || (north < spots.length && spots[north].z - z < z - spots[south].z);
      const spot = spots[northIsCloser ? north++ : south--];
      const byLatitude = (spot.z - z) ** 2;
      if (byLatitude >= least) break;

      const squared = byLatitude + (spot.x - x) ** 2 + (spot.y - y) ** 2;
      if (squared < least) {
        least = squared;
        nearest = spot.place;
      }
    }
    return nearest;
  };
}
