// No index holds listings by their distance from a seeker's places. When there are too many matches
// to sort, a page is looked for on a small patch of ground, which grows until it holds the page.
import { distanceKm } from '#domain/basics/geo.js';
import { overlapOf } from '#domain/search/boxes.js';
import { boxAround } from '#domain/search/filters.js';
import { reachOf } from '#domain/search/near.js';
import { KEYS_PER_KM } from './orders.js';
import { runSearch } from './run.js';

const FIRST_STEP_KM = 0.4;
const GROWTH = 3;
const EVERY_MATCH = 2 ** 31 - 1;
// The sums here and in the database take the ground as flat, so each errs towards a larger patch.
const SLACK = { apart: 0.9999, box: 1.01 };

/**
 * The points whose distances to two places add up to less than some sum form an ellipse, or around
 * one place a circle. Its `width` runs from its middle to its nearer side.
 */
function ellipsesAround([first, second = first]) {
  const apartKm = distanceKm(first, second) * SLACK.apart;
  const middle = { lat: (first.lat + second.lat) / 2, lng: (first.lng + second.lng) / 2 };
  const northward = distanceKm(first, { ...first, lat: second.lat });
  const eastward = distanceKm({ ...middle, lng: first.lng }, { ...middle, lng: second.lng });
  return {
    widthAt: (key) => Math.sqrt(Math.max(0, (key / KEYS_PER_KM) ** 2 - apartKm ** 2)) / 2,
    boxOf(width) {
      const reaching = (km) => boxAround(middle, Math.hypot(width, km / 2) * SLACK.box);
      const [[west, , east], [, south, , north]] = [reaching(eastward), reaching(northward)];
      return [west, south, east, north];
    },
  };
}

async function pageAmongMany(services, filters, values) {
  const { widthAt, boxOf } = ellipsesAround(filters.near);
  const everything = { ...values, enough: EVERY_MATCH };
  const widest = reachOf(filters);
  const passed = widthAt(Math.max(values.afterKey, 0));
  let width = passed + FIRST_STEP_KM;
  while (width < widest) {
    const bbox = overlapOf([filters.bbox, boxOf(width)]);
    const [found] = await runSearch(services, 'cards', { ...filters, bbox }, everything);
    // One in a corner of the box may be further than another just outside its edge.
    if (found.hasMore && widthAt(found.lastKey) <= width) return found;
    width = found.hasMore ? widthAt(found.lastKey) : passed + (width - passed) * GROWTH;
  }
  return (await runSearch(services, 'cards', filters, everything))[0];
}

/** The same answer as that of the `cards` statement for any other order. */
export async function nearestFirst(services, filters, values) {
  const { enough } = values;
  const [found] = enough > 0 ? await runSearch(services, 'cards', filters, values) : [];
  if (found?.total < enough) return found;
  return { ...(await pageAmongMany(services, filters, values)), total: enough };
}
