import { CITY_NAMES } from '#domain/basics/cities.js';
import { distanceKm } from '#domain/basics/geo.js';
import { formatRupees } from '#domain/basics/rupees.js';
import { formatDate } from '#domain/basics/time.js';
import { capitalise, groupDigits } from '#domain/basics/words.js';
import { changedFields } from '#domain/listings/changes.js';
import { AMENITIES, FURNISHINGS, PURPOSES, TYPES } from '#domain/listings/kinds.js';
import { areaText } from '#domain/listings/wording.js';

const among = (labels) => (key) => labels[key];

/** Each field's label and how its value reads, in the order that matters to a reviewer. */
const FIELDS = {
  price: ['Price', formatRupees],
  purpose: ['Purpose', among(PURPOSES)],
  type: ['Type', among(TYPES)],
  address: ['Address', String],
  locality: ['Locality', String],
  cityId: ['City', among(CITY_NAMES)],
  deposit: ['Deposit', formatRupees],
  maintenance: ['Maintenance', formatRupees],
  areaSqft: ['Area', (areaSqft) => areaText({ areaSqft })],
  rooms: ['Bedrooms', String],
  furnishing: ['Furnishing', among(FURNISHINGS)],
  availableFrom: ['Available from', formatDate],
  amenities: ['Amenities', (amenities) => amenities.map(among(AMENITIES)).join(', ') || null],
  title: ['Title', String],
  description: ['Description', String],
};

/** One field as a Fact's props. */
export function factOf(listing, name) {
  const [label, read] = FIELDS[name];
  return { label, value: listing[name] === null ? null : read(listing[name]) };
}

function photoChange({ photos: was }, { photos: now }) {
  const added = now.filter((url) => !was.includes(url)).length;
  const removed = was.length + added - now.length;
  const parts = [
    added && `${added} added`,
    removed && `${removed} removed`,
    was[0] !== now[0] && 'new cover',
  ];
  return capitalise(parts.filter(Boolean).join(', ') || 'reordered');
}

const pinChange = (before, after) =>
  `Moved ${groupDigits(Math.ceil(distanceKm(before, after) * 1000))} m`;

/** @returns {{ label: string, was?: string, now: string }[]} */
export function changesBetween(before, after) {
  const changed = new Set(changedFields(before, after));
  const valueChange = (name) => ({
    label: factOf(after, name).label,
    was: factOf(before, name).value ?? 'Not stated',
    now: factOf(after, name).value ?? 'Not stated',
  });
  return [
    ...Object.keys(FIELDS).map((name) => changed.has(name) && valueChange(name)),
    changed.has('photos') && { label: 'Photos', now: photoChange(before, after) },
    (changed.has('lat') || changed.has('lng')) && { label: 'Pin', now: pinChange(before, after) },
  ].filter(Boolean);
}
