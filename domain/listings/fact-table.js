// Everything that an owner says of a listing. The form, the filters, the screens, the responses and
// the database all follow from this table. After changing it, run `npm run db:generate`.
import { CITIES } from '../basics/cities.js';
import { formatDate, istDate } from '../basics/time.js';
import * as field from '../input/fields.js';
import { localityTextKey } from '../localities.js';
import * as value from './fact-values.js';
import * as kinds from './kinds.js';

/**
 * An entry is a value from fact-values.js, with these. Screens list entries in the table's order.
 * @typedef {object} Entry
 * @property {string | ((listing: object) => string)} label
 * @property {'kind' | 'place' | 'property' | 'terms' | 'features' | 'words' | 'photos'} section
 *   Where the form asks for it, and where pages show it.
 * @property {string | ((listing: object) => string)} [prompt] Its label above a box to fill in.
 * @property {object} [input] The `hint`, `placeholder` or `multiline` of that box.
 * @property {string} [icon]
 * @property {string} [unstated] How it reads when the owner has left it out.
 * @property {boolean} [isOnCard] Search results carry it.
 * @property {boolean} [isOnlyWhileLive] It would mislead on a listing that is off the market.
 * @property {string[]} [types] Those that it applies to, if not all.
 * @property {string[]} [purposes] Likewise.
 * @property {(type: string) => string[]} [suiting] The choices worth offering for a type.
 * @property {string} [required] What an owner is told who submits without it.
 * @property {(vouched: unknown, edited: unknown) => boolean} [reverify] Whether staff must see this
 *   change from what they approved.
 * @property {import('../search/fact-filters.js').FilterRule} [filter]
 */

const onAnyChange = () => true;
const whenHigher = (vouched, edited) => (edited ?? 0) > (vouched ?? 0);
const whenOverATenthAway = (vouched, edited) => Math.abs(edited - vouched) * 10 > vouched;

const byPurpose = (rent, sale) => (listing) => (listing.purpose === 'rent' ? rent : sale);

/** "2 BHK", or "2 rooms" where every type meant is let by the room. */
function roomsText(figure, types) {
  if (!types || types.some(kinds.isSizedInBhk)) return `${figure} BHK`;
  return figure === '1' ? '1 room' : `${figure} rooms`;
}

const CITY_CHOICES = Object.fromEntries(
  CITIES.map(({ id, code, name }) => [id, { code, label: name }]),
);
const BUILT_TYPES = [...kinds.RESIDENTIAL_TYPES, ...kinds.COMMERCIAL_TYPES];
const RENTS = { min: 1_000, max: 10_000_000 };
const SALE_PRICES = { min: 100_000, max: 1_000_000_000 };

const PIN = {
  label: 'Pin',
  section: 'place',
  isOnCard: true,
  required: 'Place the pin on the map',
  reverify: onAnyChange,
};

/** @type {Record<string, import('./fact-values.js').Value & Entry>} */
export const FACT_TABLE = {
  purpose: {
    ...value.oneOf(kinds.PURPOSE_CHOICES, 'Choose rent or sale'),
    label: 'Purpose',
    section: 'kind',
    isOnCard: true,
    required: 'Choose rent or sale',
    reverify: onAnyChange,
  },
  type: {
    ...value.oneOf(kinds.TYPE_CHOICES, 'Choose a property type'),
    label: 'Type',
    section: 'kind',
    isOnCard: true,
    required: 'Choose a property type',
    reverify: onAnyChange,
    filter: { test: 'anyOf' },
  },
  cityId: {
    ...value.oneOf(CITY_CHOICES, 'Choose a city'),
    label: 'City',
    section: 'place',
    isOnCard: true,
    required: 'Choose a city',
    reverify: onAnyChange,
  },
  locality: {
    ...value.exactWords(field.locality),
    label: 'Locality',
    section: 'place',
    meaning: (typed, { cityId }) => (cityId ? localityTextKey(cityId, typed) : typed),
    isOnCard: true,
    required: 'Enter the locality',
    reverify: onAnyChange,
  },
  address: {
    ...value.exactWords(field.address),
    label: 'Address',
    section: 'place',
    required: 'Enter the address',
    reverify: onAnyChange,
  },
  lat: { ...value.degrees(field.latitude), ...PIN },
  lng: { ...value.degrees(field.longitude), ...PIN },
  price: {
    ...value.rupees({ min: RENTS.min, max: SALE_PRICES.max }),
    limits: { rent: RENTS, sale: SALE_PRICES },
    label: byPurpose('Rent', 'Price'),
    prompt: byPurpose('Monthly rent', 'Price'),
    section: 'terms',
    isOnCard: true,
    required: 'Enter the price',
    reverify: onAnyChange,
    filter: { test: 'between', noun: 'budget' },
  },
  deposit: {
    ...value.deposit(),
    label: 'Deposit',
    section: 'terms',
    purposes: ['rent'],
    reverify: whenHigher,
  },
  maintenance: {
    ...value.rupees({ min: 0, max: RENTS.max }),
    label: 'Maintenance',
    prompt: 'Maintenance a month',
    section: 'terms',
    types: BUILT_TYPES,
    reverify: whenHigher,
  },
  rooms: {
    ...value.count('room', { min: 1, max: 50 }),
    label: 'Rooms',
    section: 'property',
    input: { hint: 'Count the bedrooms. A 1 RK counts as 1.' },
    icon: 'bed-outline',
    text: (rooms, { type }) => roomsText(String(rooms), [type]),
    isOnCard: true,
    types: kinds.RESIDENTIAL_TYPES,
    required: 'Choose the number of bedrooms',
    reverify: onAnyChange,
    filter: {
      test: 'anyOf',
      choices: kinds.ROOM_CHOICES,
      ceiling: kinds.MOST_ROOMS,
      wording: (figures, { type }) => roomsText(figures, type?.split(',')),
    },
  },
  bathrooms: {
    ...value.count('bathroom', { min: 1, max: 50 }),
    label: 'Bathrooms',
    section: 'property',
    icon: 'shower',
    types: kinds.RESIDENTIAL_TYPES,
    filter: { test: 'atLeast' },
  },
  areaSqft: {
    ...value.area(),
    label: 'Area',
    section: 'property',
    icon: 'vector-square',
    isOnCard: true,
    required: 'Enter the area',
    reverify: whenOverATenthAway,
    filter: { test: 'between', param: 'area', noun: 'area' },
  },
  furnishing: {
    ...value.oneOf(kinds.FURNISHING_CHOICES, 'Choose the furnishing'),
    label: 'Furnishing',
    section: 'property',
    icon: 'sofa-outline',
    isOnCard: true,
    types: BUILT_TYPES,
    filter: { test: 'anyOf' },
  },
  amenities: {
    ...value.severalOf(kinds.AMENITY_CHOICES, 'Choose amenities from the list'),
    label: 'Amenities',
    section: 'features',
    suiting: kinds.amenitiesSuiting,
    filter: { test: 'allOf' },
  },
  availableFrom: {
    ...value.date(),
    label: 'Available',
    prompt: 'Available from',
    section: 'terms',
    input: { hint: 'Leave it empty if it is available now' },
    icon: 'calendar',
    text: (day, _, now) => (now && day <= istDate(now) ? 'Now' : `From ${formatDate(day)}`),
    unstated: 'Now',
    isOnlyWhileLive: true,
    filter: {
      test: 'onOrBefore',
      hint: 'Shows what is free on or before this day.',
      wording: (day) => `Available by ${day}`,
    },
  },
  title: {
    ...value.words(field.text({ missing: 'Give the listing a title', max: 120 })),
    label: 'Title',
    section: 'words',
    isOnCard: true,
    required: 'Give the listing a title',
  },
  description: {
    ...value.words(field.text({ missing: 'Describe the property', max: 4000, multiline: true })),
    label: 'Description',
    section: 'words',
    input: { multiline: true, placeholder: 'Which way it faces, what is close by, who it suits' },
  },
  photos: {
    ...value.photos({ min: 3, max: 20 }),
    label: 'Photos',
    section: 'photos',
    reverify: onAnyChange,
  },
};
