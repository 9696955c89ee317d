import { hidePhoneNumbers } from '../input/phones-in-text.js';
import { localityKey } from '../localities.js';
import { listingDraftSchema } from './input.js';

/** The fields that an owner fills in. */
export const OWN_FIELDS = Object.keys(listingDraftSchema.shape);

/** What staff vouch for: the price, the photos, the place, and what is on offer. */
const VERIFIED_FIELDS = [
  'price',
  'photos',
  'address',
  'locality',
  'cityId',
  'lat',
  'lng',
  'purpose',
  'type',
];

const BLANKS = { amenities: [], photos: [] };

/** All of a listing's own fields and nothing else, with blanks for those that it lacks. */
export const ownFieldsOf = (listing) =>
  Object.fromEntries(OWN_FIELDS.map((name) => [name, listing[name] ?? BLANKS[name] ?? null]));

/** The own fields after an edit. A field that is undefined in `changes` stays as it was. */
export const withChanges = (listing, changes) =>
  ownFieldsOf({
    ...listing,
    ...Object.fromEntries(Object.entries(changes).filter(([, value]) => value !== undefined)),
  });

/** Another spelling of a locality, order of amenities or hidden number means the same to a seeker. */
const meaningOf = ({ title, description, cityId, locality, amenities, ...fields }) => ({
  ...fields,
  title: title && hidePhoneNumbers(title),
  description: description && hidePhoneNumbers(description),
  cityId,
  locality: cityId && locality ? localityKey(cityId, locality) : locality,
  amenities: [...amenities].sort(),
});

/**
 * The names of the own fields whose values differ.
 * @param {object} after Values that have passed `listingDraftSchema`. It may be partial.
 */
export function changedFields(before, after) {
  const [was, is] = [ownFieldsOf(before), withChanges(before, after)].map(meaningOf);
  return OWN_FIELDS.filter((name) => JSON.stringify(was[name]) !== JSON.stringify(is[name]));
}

/** Whether this edit would send a live listing back to staff. */
export const needsReverification = (before, after) =>
  changedFields(before, after).some((name) => VERIFIED_FIELDS.includes(name));
