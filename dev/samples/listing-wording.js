import { FURNISHINGS, hasRooms } from '#domain/listings/kinds.js';
import {
  AMENITY_HIGHLIGHTS,
  BUILDING_NAMES,
  CLOSINGS,
  COMMERCIAL_SUFFIXES,
  DIRECTIONS,
  LANDMARKS,
  LAYOUT_SUFFIXES,
  PHRASES,
  SOCIETY_SUFFIXES,
  STREETS,
} from './listing-phrases.js';

const MAX_TITLE_LENGTH = 80;
const TOP_FLOOR = 12;

const NAMES = {
  apartment: ({ rooms, isStudio }) =>
    isStudio ? ['1 RK', 'studio'] : [`${rooms} BHK`, `${rooms} BHK flat`, `${rooms} BHK apartment`],
  house: ({ rooms }) => [`${rooms} BHK house`, `${rooms} BHK villa`, `${rooms} BHK duplex`],
  room: () => ['single room', 'private room', 'room'],
  pg: ({ gender }) => ['PG', gender === 'anyone' ? 'co-living PG' : `PG for ${gender}`],
  shared_flat: ({ rooms }) => [`room in a shared ${rooms} BHK`, `bedroom in a ${rooms} BHK flat`],
  plot: () => ['plot', 'residential plot', 'villa plot'],
  shop: () => ['shop', 'retail space', 'showroom'],
  office: () => ['office', 'office space', 'office suite'],
};

const phrasesFor = ({ type, possession }) =>
  PHRASES[possession === 'under_construction' ? 'unbuilt' : type];

/** Its `number` and `building`, and any facts that those give away. */
function premises(random, type) {
  const building = (suffixes) => `${random.pick(BUILDING_NAMES)} ${random.pick(suffixes)}`;
  function inBlock(noun, suffixes) {
    const floor = random.int(0, TOP_FLOOR);
    const number = `${noun} ${floor || 'G'}0${random.int(1, 4)}`;
    return { number, building: building(suffixes), floor };
  }
  switch (type) {
    case 'apartment':
    case 'shared_flat': {
      const flat = inBlock('Flat', SOCIETY_SUFFIXES);
      // Flats of one society agree on its height.
      const totalFloors = TOP_FLOOR + (flat.building.length % 8);
      return { ...flat, totalFloors, society: flat.building };
    }
    case 'office':
      return inBlock('Unit', COMMERCIAL_SUFFIXES);
    case 'shop':
      return { number: `Shop ${random.int(1, 30)}`, building: building(COMMERCIAL_SUFFIXES) };
    case 'plot':
      return { number: `Plot ${random.int(1, 240)}`, building: building(LAYOUT_SUFFIXES) };
    default:
      return { number: `House ${random.int(1, 240)}`, building: building(LAYOUT_SUFFIXES) };
  }
}

function title(random, listing, { name, landmark, highlight }) {
  const { type, locality, furnishing } = listing;
  const lead =
    furnishing && random.chance(0.2)
      ? FURNISHINGS[furnishing]
      : random.pick(phrasesFor(listing).praise);
  const draw = random.pick(['', ` near ${landmark}`, highlight ? ` with ${highlight}` : '']);
  const preposition = /(Road|Expressway)$/.test(locality) ? ' on' : ' in';
  const full = `${lead} ${name}${draw}${type === 'shared_flat' ? ',' : preposition} ${locality}`;
  return full.length <= MAX_TITLE_LENGTH ? full : `${lead} ${name}`;
}

function description(random, listing, { name, landmark, highlight, direction }) {
  const { purpose, furnishing, areaSqft } = listing;
  const [first, second] = random.shuffle(phrasesFor(listing).remarks);
  const summary = `${FURNISHINGS[furnishing] ?? 'Vacant'} ${name}, ${areaSqft} sq ft, facing ${direction}.`;
  const extra = highlight ? ` It comes with ${highlight}.` : '';
  const walk = `About ${random.pick([2, 5, 10, 15])} minutes on foot from ${landmark}.`;
  return `${summary} ${first} ${second}${extra}\n\n${walk} ${random.pick(CLOSINGS[purpose])}`;
}

/** The `title`, `description` and `address` that its owner might type, and the facts in those. */
export function ownersWords(random, listing) {
  // Chosen once, so that the description backs up what the title claims.
  const pitch = {
    name: random.pick(NAMES[listing.type](listing)),
    landmark: random.pick(LANDMARKS),
    highlight: AMENITY_HIGHLIGHTS[random.pick(listing.amenities)],
  };
  const heading = title(random, listing, pitch);
  const direction = random.pick(DIRECTIONS);
  const prose = description(random, listing, { ...pitch, direction });
  const { number, building, ...facts } = premises(random, listing.type);
  return {
    title: heading,
    description: prose,
    address: `${number}, ${building}, ${random.pick(STREETS)}`,
    facing: hasRooms(listing.type) ? direction.replace('-', '_') : null,
    ...facts,
  };
}
