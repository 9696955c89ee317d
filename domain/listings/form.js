// A listing as its form holds it: text as typed, with a blank for whatever is missing.
import { groupDigits } from '../basics/words.js';
import { readAmount } from '../input/amounts.js';
import { readWholeNumber } from '../input/typed-numbers.js';
import { canonicalLocality } from '../localities.js';
import { listingDraftSchema, listingProblems } from './input.js';
import { AMENITIES, hasRooms, isCommercial } from './kinds.js';
import { kindText } from './wording.js';

const FIELDS = listingDraftSchema.shape;
const LISTS = ['amenities', 'photos'];
const COORDINATES = ['lat', 'lng'];

const isBuilt = ({ type }) => type !== 'plot';

const ASKED_IF = {
  rooms: ({ type }) => hasRooms(type),
  furnishing: isBuilt,
  maintenance: isBuilt,
  deposit: ({ purpose }) => purpose === 'rent',
};

/** Whether a field makes sense for this type and purpose. */
export const isAsked = (name, values) => ASKED_IF[name]?.(values) ?? true;

const PLOT_AMENITIES = ['security', 'water_supply', 'clubhouse', 'play_area', 'garden'];
const COMMERCIAL_AMENITIES = [
  'lift',
  'parking',
  'power_backup',
  'security',
  'water_supply',
  'air_conditioning',
  'wifi',
];

/** The amenities worth offering for a type, and any that are chosen already. */
export function amenityChoices(type, chosen) {
  if (hasRooms(type)) return AMENITIES;
  const offered = [...(isCommercial(type) ? COMMERCIAL_AMENITIES : PLOT_AMENITIES), ...chosen];
  return Object.fromEntries(offered.map((amenity) => [amenity, AMENITIES[amenity]]));
}

function formValueOf(name, value) {
  if (LISTS.includes(name)) return value ?? [];
  if (COORDINATES.includes(name)) return value ?? null;
  return typeof value === 'number' ? groupDigits(value) : (value ?? '');
}

export const formValuesOf = (listing) =>
  Object.fromEntries(Object.keys(FIELDS).map((name) => [name, formValueOf(name, listing[name])]));

/**
 * @returns {{ listing: object, unreadable: Record<string, string>, problems: Record<string, string> }}
 *   `unreadable` stops even a draft from being saved; `problems` adds what stops a submission.
 */
export function readListingForm(values) {
  const listing = {};
  const unreadable = {};
  for (const [name, schema] of Object.entries(FIELDS)) {
    const { data, error } = schema.safeParse(isAsked(name, values) ? values[name] : null);
    if (error) unreadable[name] = error.issues[0].message;
    else listing[name] = data;
  }
  // A price beyond every limit is told the limits of its own purpose.
  const { value: price } = readAmount(values.price);
  const problems = listingProblems({ ...listing, price });
  if (unreadable.price && price !== undefined)
    unreadable.price = problems.price ?? unreadable.price;
  return { listing, unreadable, problems: { ...problems, ...unreadable } };
}

/** The fields of `after` whose values differ from those of `before`. */
export const differences = (before, after) =>
  Object.fromEntries(
    Object.entries(after).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name]),
    ),
  );

/** "2 BHK apartment in Whitefield", or a blank until the form says enough. */
export function suggestTitle({ type, rooms, cityId, locality }) {
  const { data: place } = FIELDS.locality.safeParse(locality);
  if (!type || !place) return '';
  const kind = kindText({ type, rooms: hasRooms(type) ? readWholeNumber(rooms).value : null });
  return `${kind} in ${canonicalLocality(cityId, place)}`;
}
