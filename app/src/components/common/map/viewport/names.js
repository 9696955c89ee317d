import { project } from './views';

// In points, and no smaller than placeMarkers draws them.
const NAME = { height: 20, widest: 144, letter: 7.5, padding: 12 };
const DISC = { station: 20, place: 32 };

/** The room that a marker's disc takes, and that of the name beneath it. */
function roomOf(marker, side, zoom) {
  const { x, y } = project(marker, zoom);
  const width = Math.min(NAME.widest, marker.name.length * NAME.letter + NAME.padding);
  return {
    disc: { x, y, width: side, height: side },
    name: { x, y: y + (side + NAME.height) / 2, width, height: NAME.height },
  };
}

const overlap = (one, other) =>
  Math.abs(one.x - other.x) < (one.width + other.width) / 2 &&
  Math.abs(one.y - other.y) < (one.height + other.height) / 2;

/**
 * The stations whose names would cover no other name or disc. The `places` always have theirs, and
 * the other stations get one as the map is zoomed in.
 */
export function withRoomForNames(stations, places, zoom) {
  const taken = places.flatMap((place) => Object.values(roomOf(place, DISC.place, zoom)));
  // In an order of their own, so that names stay put while the map is dragged.
  const rooms = [...stations]
    .sort((one, other) => one.lng - other.lng)
    .map((station) => ({ station, ...roomOf(station, DISC.station, zoom) }));
  const named = [];
  for (const { station, name } of rooms) {
    const discs = rooms.filter((room) => room.station !== station).map(({ disc }) => disc);
    if ([...taken, ...discs].some((room) => overlap(name, room))) continue;
    taken.push(name);
    named.push(station);
  }
  return named;
}
