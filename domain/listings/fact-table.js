// Everything that an owner says of a listing. The form, the filters, the screens, the responses and
// the database all follow from this table. After changing it, run `npm run db:generate`.
import { CITIES } from '../basics/cities.js';
import { formatDate, istDate } from '../basics/time.js';
import * as field from '../input/fields.js';
import { localityTextKey } from '../localities.js';
import * as value from './fact-values.js';
import { roomsText, sharingText, sizeText, storeysText } from './fact-wording.js';
import { depositLimitText, floorsText, mealsText } from './filter-wording.js';
import * as kinds from './kinds.js';
import { societyKey } from './societies.js';

/**
 * An entry is a value from fact-values.js, with these. Screens list entries in the table's order.
 * @typedef {object} Entry
 * @property {string | ((listing: object) => string)} label
 * @property {'kind' | 'place' | 'property' | 'terms' | 'features' | 'words' | 'photos'} section
 *   Where the form asks for it, and where pages show it.
 * @property {string | ((listing: object) => string)} [prompt] Its label above a box to fill in.
 * @property {object | ((listing: object) => object)} [input] That box's `hint` and other props.
 * @property {string} [icon]
 * @property {string | ((listing: object) => string | undefined)} [unstated] How it reads if left out.
 * @property {boolean} [isOnCard] Search results carry it.
 * @property {boolean} [isOnCardIfStated] They carry it only when it has a value.
 * @property {string} [partOf] The fact whose wording includes this one, when that is stated.
 * @property {string[]} [inViewFor] The form folds it away for every other type.
 * @property {boolean} [isOnlyWhileLive] It would mislead on a listing that is off the market.
 * @property {string[]} [types] Those that it applies to, if not all.
 * @property {string[]} [purposes] Likewise.
 * @property {boolean} [isTolerated] The API accepts it where it does not apply, and pages hide it.
 * @property {(type: string) => string[]} [suiting] The choices worth offering for a type.
 * @property {string} [required] What an owner is told who submits without it.
 * @property {(vouched: unknown, edited: unknown) => boolean} [reverify] Whether staff must see this
 *   change from what they approved.
 * @property {import('../search/fact-filters.js').FilterRule} [filter]
 */

const onAnyChange = () => true;
const whenClaimed = (_, edited) => edited !== null;
const whenCorrected = (vouched) => (vouched ?? null) !== null;
const whenHigher = (vouched, edited) => (edited ?? 0) > (vouched ?? 0);
const whenOverATenthAway = (vouched, edited) => Math.abs(edited - vouched) * 10 > vouched;

const byPurpose = (rent, sale) => (listing) => (listing.purpose === 'rent' ? rent : sale);

const byType = (words, otherwise) => (listing) => words[listing.type] ?? otherwise;

const CITY_CHOICES = Object.fromEntries(
  CITIES.map(({ id, code, name }) => [id, { code, label: name }]),
);
const BUILT_TYPES = [...kinds.RESIDENTIAL_TYPES, ...kinds.COMMERCIAL_TYPES];
const HOMES = kinds.RESIDENTIAL_TYPES;
const SHARED_HOMES = kinds.RENT_ONLY_TYPES;
const FLOORS = { min: -5, max: 200 };
const SHARING = { min: 1, max: 20 };
const SHARING_CHOICES = Object.fromEntries(
  Array.from({ length: SHARING.max }, (_, below) => below + 1).map((code) => [
    code,
    { code, label: sharingText(code) },
  ]),
);
const SIDES = { min: 1, max: 5000 };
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
    prompt: (listing) =>
      kinds.isLetPerPerson(listing)
        ? 'Monthly rent per person'
        : byPurpose('Monthly rent', 'Price')(listing),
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
    isOnCardIfStated: true,
    purposes: ['rent'],
    isTolerated: true,
    reverify: whenHigher,
    filter: { test: 'atMost', wording: depositLimitText },
  },
  maintenance: {
    ...value.rupees({ min: 0, max: RENTS.max }),
    label: 'Maintenance',
    prompt: 'Maintenance a month',
    section: 'terms',
    isOnCardIfStated: true,
    types: BUILT_TYPES,
    isTolerated: true,
    reverify: whenHigher,
  },
  gender: {
    ...value.oneOf(kinds.GENDER_CHOICES, 'Choose who it is for'),
    label: 'For',
    prompt: 'Who is it for?',
    section: 'property',
    icon: 'user',
    isOnCardIfStated: true,
    types: SHARED_HOMES,
    filter: { test: 'anyOf', suitsAll: 'anyone', wording: (who) => `For ${who.toLowerCase()}` },
  },
  sharing: {
    ...value.count('person', SHARING, 'people'),
    label: 'Sharing',
    prompt: 'People in the room',
    section: 'property',
    icon: 'bunk-bed-outline',
    text: sharingText,
    isOnCardIfStated: true,
    types: SHARED_HOMES,
    reverify: whenCorrected,
    filter: { test: 'anyOf', choices: SHARING_CHOICES },
  },
  bedsFree: {
    ...value.count('bed', { min: 0, max: 500 }),
    label: 'Beds free',
    section: 'property',
    icon: 'bed-empty',
    inViewFor: [],
    isOnlyWhileLive: true,
    types: SHARED_HOMES,
  },
  hasOwnBathroom: {
    ...value.yesOrNo(),
    label: 'Attached bathroom',
    section: 'property',
    icon: 'shower-head',
    types: SHARED_HOMES,
  },
  rooms: {
    ...value.count('room', { min: 1, max: 50 }),
    label: byType({ pg: 'Rooms in the PG' }, 'Rooms'),
    section: 'property',
    input: byType({ pg: {}, room: {} }, { hint: 'Count the bedrooms' }),
    icon: 'bed-outline',
    text: (rooms, { type, isStudio }) =>
      isStudio && rooms === 1 ? '1 RK' : roomsText(String(rooms), [type]),
    isOnCard: true,
    types: HOMES,
    isTolerated: true,
    required: 'Choose the number of bedrooms',
    reverify: onAnyChange,
    filter: {
      test: 'anyOf',
      choices: kinds.ROOM_CHOICES,
      ceiling: kinds.MOST_ROOMS,
      wording: (figures, { type }) => roomsText(figures, type?.split(',')),
    },
  },
  isStudio: {
    ...value.yesOrNo(),
    label: '1 RK',
    section: 'property',
    icon: 'bed-outline',
    partOf: 'rooms',
    isOnCardIfStated: true,
    types: HOMES.filter((type) => type !== 'pg'),
    reverify: whenCorrected,
  },
  bathrooms: {
    ...value.count('bathroom', { min: 1, max: 50 }),
    label: 'Bathrooms',
    section: 'property',
    icon: 'shower',
    inViewFor: [...kinds.WHOLE_HOME_TYPES, 'shared_flat'],
    types: HOMES,
    filter: { test: 'atLeast' },
  },
  balconies: {
    ...value.count('balcony', { min: 0, max: 20 }, 'balconies'),
    label: 'Balconies',
    section: 'property',
    icon: 'balcony',
    inViewFor: [],
    types: HOMES,
  },
  lengthFt: {
    ...value.feet(SIDES),
    label: 'Dimensions',
    prompt: 'Length',
    section: 'property',
    icon: 'ruler-square',
    text: (length, { widthFt }) => (widthFt ? `${length} × ${widthFt} ft` : `${length} ft long`),
    types: ['plot'],
  },
  widthFt: {
    ...value.feet(SIDES),
    label: 'Width',
    section: 'property',
    icon: 'ruler-square',
    partOf: 'lengthFt',
    types: ['plot'],
  },
  areaSqft: {
    ...value.area(),
    label: ({ type }) => (kinds.isLetByTheRoom(type) ? 'Room size' : 'Area'),
    section: 'property',
    input: byType({ pg: { hint: 'The room on offer, not the whole PG' } }, {}),
    icon: 'vector-square',
    text: sizeText,
    isOnCard: true,
    required: 'Enter the area',
    reverify: whenOverATenthAway,
    filter: { test: 'between', param: 'area', noun: 'area' },
  },
  areaKind: {
    ...value.oneOf(kinds.AREA_KIND_CHOICES, 'Choose carpet, built-up or super built-up'),
    label: 'Area measured as',
    section: 'property',
    icon: 'vector-square',
    partOf: 'areaSqft',
    inViewFor: [],
    types: HOMES,
    reverify: whenCorrected,
  },
  floor: {
    ...value.floor(FLOORS),
    label: 'Floor',
    section: 'property',
    input: ({ type }) =>
      kinds.isCommercial(type)
        ? { placeholder: '0 for ground, B for basement', inputMode: 'text' }
        : { placeholder: '0 for ground' },
    icon: 'stairs',
    isOnCardIfStated: true,
    inViewFor: ['apartment', ...kinds.COMMERCIAL_TYPES],
    types: BUILT_TYPES,
    filter: { test: 'between', noun: 'floor', wording: floorsText },
  },
  totalFloors: {
    ...value.number('floor', { ...FLOORS, min: 0 }),
    label: 'Floors in building',
    section: 'property',
    input: { placeholder: 'Above ground' },
    icon: 'office-building-outline',
    text: storeysText,
    partOf: 'floor',
    inViewFor: ['apartment'],
    types: HOMES,
  },
  society: {
    ...value.name({ missing: 'Enter the name of the society', max: 80 }),
    label: 'Society',
    prompt: 'Society or building',
    section: 'property',
    input: { hint: 'Everyone sees this, so leave out the flat’s number' },
    icon: 'home-city-outline',
    meaning: societyKey,
    isOnCardIfStated: true,
    inViewFor: ['apartment'],
    types: HOMES,
    reverify: whenClaimed,
  },
  furnishing: {
    ...value.oneOf(kinds.FURNISHING_CHOICES, 'Choose the furnishing'),
    label: 'Furnishing',
    section: 'property',
    icon: 'sofa-outline',
    isOnCard: true,
    types: BUILT_TYPES,
    isTolerated: true,
    filter: { test: 'anyOf' },
  },
  builtYear: {
    ...value.year({ min: 1800, max: 2099 }),
    label: ({ possession }) => (possession === 'under_construction' ? 'Due in' : 'Year built'),
    section: 'property',
    icon: 'hammer-wrench',
    inViewFor: ['house'],
    types: HOMES,
    filter: {
      test: 'atLeast',
      wording: (_, { builtYearMin }) => `Built in ${builtYearMin} or later`,
    },
  },
  facing: {
    ...value.oneOf(kinds.FACING_CHOICES, 'Choose the way that it faces'),
    label: 'Facing',
    section: 'property',
    icon: 'compass',
    inViewFor: [],
    types: HOMES,
    filter: { test: 'anyOf', wording: (ways) => `Facing ${ways.toLowerCase()}` },
  },
  roadWidthFt: {
    ...value.feet({ min: 1, max: 500 }),
    label: 'Road width',
    section: 'property',
    icon: 'road-variant',
    types: ['plot'],
  },
  isCorner: {
    ...value.yesOrNo(),
    label: 'Corner plot',
    section: 'property',
    icon: 'corner-up-right',
    types: ['plot'],
  },
  approvedBy: {
    ...value.name({ missing: 'Enter the authority', max: 60 }),
    label: 'Approved by',
    section: 'property',
    input: { hint: 'The authority that approved the layout, such as BDA, HMDA or DTCP' },
    icon: 'stamper',
    types: ['plot'],
    reverify: whenClaimed,
  },
  frontageFt: {
    ...value.feet({ min: 1, max: 1000 }),
    label: 'Frontage',
    section: 'property',
    icon: 'storefront-outline',
    inViewFor: ['shop'],
    types: kinds.COMMERCIAL_TYPES,
  },
  seats: {
    ...value.number('seat', { min: 1, max: 5000 }),
    label: 'Seats',
    section: 'property',
    icon: 'chair-rolling',
    inViewFor: ['office'],
    types: kinds.COMMERCIAL_TYPES,
  },
  hasWashroom: {
    ...value.yesOrNo(),
    label: 'Own washroom',
    section: 'property',
    icon: 'toilet',
    types: kinds.COMMERCIAL_TYPES,
  },
  powerKw: {
    ...value.kilowatts({ min: 0.5, max: 10_000 }),
    label: 'Power load',
    section: 'property',
    icon: 'zap',
    inViewFor: [],
    types: kinds.COMMERCIAL_TYPES,
  },
  amenities: {
    ...value.severalOf(kinds.AMENITY_CHOICES, 'Choose amenities from the list'),
    label: 'Amenities',
    section: 'features',
    suiting: kinds.amenitiesSuiting,
    isTolerated: true,
    filter: { test: 'allOf' },
  },
  meals: {
    ...value.severalOf(kinds.MEAL_CHOICES, 'Choose meals from the list'),
    label: 'Meals included',
    section: 'terms',
    icon: 'silverware-fork-knife',
    inViewFor: ['pg'],
    types: SHARED_HOMES,
    filter: { test: 'anyOf', wording: mealsText },
  },
  gateTime: {
    ...value.nightTime(),
    label: 'Gate closes',
    section: 'terms',
    input: { placeholder: '10:30 pm', hint: 'Leave it empty if people come and go at any hour' },
    icon: 'clock',
    inViewFor: [],
    types: SHARED_HOMES,
  },
  welcomes: {
    ...value.severalOf(kinds.HOUSEHOLD_CHOICES, 'Choose who is welcome from the list'),
    label: 'Welcomes',
    prompt: 'Who is welcome?',
    section: 'terms',
    icon: 'users',
    inViewFor: kinds.WHOLE_HOME_TYPES,
    types: HOMES,
    purposes: ['rent'],
    filter: { test: 'anyOf', wording: (who) => `Welcomes ${who.toLowerCase()}` },
  },
  minMonths: {
    ...value.number('month', { min: 1, max: 120 }),
    label: ({ type }) => (type && !kinds.hasRooms(type) ? 'Shortest lease' : 'Shortest stay'),
    unit: 'months',
    section: 'terms',
    icon: 'calendar-range',
    inViewFor: [],
    purposes: ['rent'],
  },
  possession: {
    ...value.oneOf(kinds.POSSESSION_CHOICES, 'Choose ready or under construction'),
    label: 'Possession',
    section: 'terms',
    icon: 'key',
    isOnCardIfStated: true,
    inViewFor: BUILT_TYPES,
    purposes: ['sale'],
    reverify: whenCorrected,
    filter: { test: 'anyOf' },
  },
  ownership: {
    ...value.oneOf(kinds.OWNERSHIP_CHOICES, 'Choose the kind of ownership'),
    label: 'Ownership',
    section: 'terms',
    icon: 'file-text',
    inViewFor: [],
    purposes: ['sale'],
    reverify: whenClaimed,
  },
  reraId: {
    ...value.name({ missing: 'Enter the RERA number', max: 80, calledBy: 'RERA' }),
    label: 'RERA number',
    section: 'terms',
    input: { autoCapitalize: 'characters', autoCorrect: false },
    icon: 'certificate-outline',
    inViewFor: [],
    purposes: ['sale'],
    reverify: whenClaimed,
  },
  availableFrom: {
    ...value.date(),
    label: 'Available',
    prompt: 'Available from',
    section: 'terms',
    input: { hint: 'Leave it empty if it is available now' },
    icon: 'calendar',
    text: (day, _, now) => (now && day <= istDate(now) ? 'Now' : `From ${formatDate(day)}`),
    unstated: ({ possession }) => (possession === 'under_construction' ? undefined : 'Now'),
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
    input: { multiline: true, placeholder: 'What is close by, and what you like about it' },
  },
  photos: {
    ...value.photos({ min: 3, max: 20 }),
    label: 'Photos',
    section: 'photos',
    reverify: onAnyChange,
  },
};
