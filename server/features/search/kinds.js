// A listing's kind is its type and its number of rooms, and a search chooses a set of each. An index
// skips what lies outside a range several times faster than it tests a set. So statements ask for
// the range that spans each set, and test the sets only if a range holds something unwanted.
import * as code from './codes.js';

/** The codes that a search lets through. With no choice, that includes "states none". */
export const kindCodesOf = ({ type, rooms }) => ({
  types: type?.map(code.type.of) ?? code.type.all,
  roomCounts: rooms?.map(code.rooms.of) ?? code.rooms.all,
});

function spanOf(codes) {
  const [min, max] = [Math.min(...codes), Math.max(...codes)];
  return { min, max, isExact: max - min + 1 === codes.length };
}

/** @returns {{ bounds: object, isExact: boolean }} `isExact` if all within the bounds is wanted. */
export function kindRangesOf(filters) {
  const { types, roomCounts } = kindCodesOf(filters);
  const [type, rooms] = [spanOf(types), spanOf(roomCounts)];
  return {
    bounds: {
      firstType: type.min,
      lastType: type.max,
      fewestRooms: rooms.min,
      mostRooms: rooms.max,
    },
    isExact: type.isExact && rooms.isExact,
  };
}
