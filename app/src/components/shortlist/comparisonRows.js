import { formatRupees, formatRupeesShort } from '#domain/basics/rupees.js';
import { pricePerSqft, rentingCosts } from '#domain/listings/costs.js';
import { AMENITIES, FURNISHINGS, TYPES } from '#domain/listings/kinds.js';
import { areaText } from '#domain/listings/wording.js';
import { availabilityText, chargeText, totalText } from '../shared/listings/wording';

const isRental = ({ purpose }) => purpose === 'rent';

const rentingTotal = (name) => ({
  text: (listing) => isRental(listing) && totalText(rentingCosts(listing)[name]),
  rank(listing) {
    const { amount, isExact } = rentingCosts(listing)[name];
    return isExact ? amount : NaN;
  },
});

/** `text` gives nothing where an aspect does not apply. The lowest `rank` is the best. */
const ASPECTS = {
  Rent: { text: (listing) => isRental(listing) && formatRupees(listing.price) },
  Price: {
    text: (listing) => !isRental(listing) && formatRupeesShort(listing.price),
    rank: ({ price }) => price,
  },
  Maintenance: { text: ({ maintenance }) => chargeText(maintenance) },
  'Monthly total': rentingTotal('monthly'),
  Deposit: { text: (listing) => isRental(listing) && chargeText(listing.deposit) },
  'Cash to move in': rentingTotal('moveIn'),
  Area: {
    text: areaText,
    rank: ({ areaSqft }) => -areaSqft,
  },
  'Per sq ft': { text: (listing) => formatRupees(pricePerSqft(listing)), rank: pricePerSqft },
  Type: { text: ({ type }) => TYPES[type] },
  Bedrooms: { text: ({ rooms }) => rooms && String(rooms) },
  Furnishing: { text: ({ furnishing }) => FURNISHINGS[furnishing] },
  Available: { text: availabilityText },
  ...Object.fromEntries(
    Object.entries(AMENITIES).map(([key, label]) => [
      label,
      { text: ({ amenities }) => amenities.includes(key) && 'Yes' },
    ]),
  ),
};

/** Nothing is best when all tie, when a figure is unknown, or between a rent and a sale. */
function bestAmong(listings, rank) {
  if (!rank || new Set(listings.map(isRental)).size > 1) return [];
  const ranks = listings.map(rank);
  return ranks.map((own) => own === Math.min(...ranks) && own < Math.max(...ranks));
}

/** @returns {{ label: string, cells: { text?: string, isBest?: boolean }[] }[]} */
export function comparisonRows(listings, now) {
  return Object.entries(ASPECTS)
    .map(([label, { text, rank }]) => {
      const best = bestAmong(listings, rank);
      const cells = listings.map((listing, column) => ({
        text: text(listing, now),
        isBest: best[column],
      }));
      return { label, cells };
    })
    .filter(({ cells }) => cells.some(({ text }) => text));
}
