import { edgesOf } from '#domain/search/boxes.js';
import { ANYWHERE } from '#domain/search/changes.js';

/** The area that a search is limited to, as `[west, south, east, north]`. */
export const searchedBox = ({ bbox }) => edgesOf(bbox);

/** A search narrowed to a part of the map. It never reaches beyond the search's own area. */
export function narrowedTo(box, filters) {
  const limits = searchedBox(filters);
  const edges = box.map((degrees, side) => {
    const [least, most] = [limits[side % 2], limits[(side % 2) + 2]];
    return Math.min(Math.max(Number(degrees.toFixed(6)), least), most);
  });
  return { ...filters, bbox: edges.join() };
}

/** The same search, of a part of the map in place of wherever it looked. */
export const movedTo = (box, filters) => ({
  ...filters,
  ...ANYWHERE,
  bbox: box.map((degrees) => Number(degrees.toFixed(4))).join(),
});
