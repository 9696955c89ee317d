import { FURNISHINGS } from '#domain/listings/kinds.js';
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

const NAMES = {
  apartment: ({ rooms }) => [`${rooms} BHK`, `${rooms} BHK flat`, `${rooms} BHK apartment`],
  house: ({ rooms }) => [`${rooms} BHK house`, `${rooms} BHK villa`, `${rooms} BHK duplex`],
  room: () => ['single room', '1 RK', 'studio room'],
  pg: () => ['PG', 'twin-sharing PG', 'PG for women', 'PG for men', 'co-living PG'],
  shared_flat: ({ rooms }) => [`room in a shared ${rooms} BHK`, `bedroom in a ${rooms} BHK flat`],
  plot: () => ['plot', 'residential plot', 'villa plot'],
  shop: () => ['shop', 'retail space', 'ground-floor shop'],
  office: () => ['office', 'office space', 'office suite'],
};

const numberOnFloor = (random) => random.int(1, 12) * 100 + random.int(1, 4);

function premises(random, type) {
  const building = (suffixes) => `${random.pick(BUILDING_NAMES)} ${random.pick(suffixes)}`;
  switch (type) {
    case 'apartment':
    case 'shared_flat':
      return `Flat ${numberOnFloor(random)}, ${building(SOCIETY_SUFFIXES)}`;
    case 'office':
      return `Unit ${numberOnFloor(random)}, ${building(COMMERCIAL_SUFFIXES)}`;
    case 'shop':
      return `Shop ${random.int(1, 30)}, ${building(COMMERCIAL_SUFFIXES)}`;
    case 'plot':
      return `Plot ${random.int(1, 240)}, ${building(LAYOUT_SUFFIXES)}`;
    default:
      return `House ${random.int(1, 240)}, ${building(LAYOUT_SUFFIXES)}`;
  }
}

function title(random, { type, locality, furnishing }, { name, landmark, highlight }) {
  const lead =
    furnishing && random.chance(0.2) ? FURNISHINGS[furnishing] : random.pick(PHRASES[type].praise);
  const draw = random.pick(['', ` near ${landmark}`, highlight ? ` with ${highlight}` : '']);
  const preposition = /(Road|Expressway)$/.test(locality) ? ' on' : ' in';
  const full = `${lead} ${name}${draw}${type === 'shared_flat' ? ',' : preposition} ${locality}`;
  return full.length <= MAX_TITLE_LENGTH ? full : `${lead} ${name}`;
}

function description(random, listing, { name, landmark, highlight }) {
  const { type, purpose, furnishing, areaSqft } = listing;
  const [first, second] = random.shuffle(PHRASES[type].remarks);
  const summary = `${FURNISHINGS[furnishing] ?? 'Vacant'} ${name}, ${areaSqft} sq ft, facing ${random.pick(DIRECTIONS)}.`;
  const extra = highlight ? ` It comes with ${highlight}.` : '';
  const walk = `About ${random.pick([2, 5, 10, 15])} minutes on foot from ${landmark}.`;
  return `${summary} ${first} ${second}${extra}\n\n${walk} ${random.pick(CLOSINGS[purpose])}`;
}

/** The `title`, `description` and `address` that the owner of this listing might type. */
export function ownersWords(random, listing) {
  // Chosen once, so that the description backs up what the title claims.
  const pitch = {
    name: random.pick(NAMES[listing.type](listing)),
    landmark: random.pick(LANDMARKS),
    highlight: AMENITY_HIGHLIGHTS[random.pick(listing.amenities)],
  };
  return {
    title: title(random, listing, pitch),
    description: description(random, listing, pitch),
    address: `${premises(random, listing.type)}, ${random.pick(STREETS)}`,
  };
}
