import { PRICE_LIMITS } from '#domain/listings/input.js';
import { RENT_ONLY_TYPES } from '#domain/listings/kinds.js';
import { PROFILES } from './listing-profiles.js';

const FURNISHING_PREMIUMS = {
  rent: { unfurnished: 0.9, semi: 1, full: 1.18 },
  sale: { unfurnished: 0.97, semi: 1, full: 1.05 },
};

// Each pays less in a shared room, though not in proportion.
const PG_PAYERS = { 1: 0.7, 2: 1, 3: 1.25 };

/** Owners ask for 24,500 or 85 lakh, never 24,371. */
function askingFigure(rupees) {
  const step = 10 ** Math.floor(Math.log10(rupees)) / 20;
  return Math.round(rupees / step) * step;
}

/** The `price`, `deposit` and `maintenance` that an owner in this place might ask. */
export function askingTerms(random, { market, premium }, listing) {
  const { purpose, type, areaSqft, rooms, furnishing, sharing } = listing;
  const { rate, paysMaintenance } = PROFILES[type];
  const perSqft =
    market[purpose] * premium * rate[purpose] * (FURNISHING_PREMIUMS[purpose][furnishing] ?? 1);
  // A shared flat gives the area of the whole flat and the rent of one bedroom.
  const payers = type === 'shared_flat' ? rooms : type === 'pg' ? PG_PAYERS[sharing] : 1;
  const worth = (perSqft * areaSqft * Math.exp(random.normal() * 0.09)) / payers;
  const { min, max } = PRICE_LIMITS[purpose];
  const price = askingFigure(Math.min(max, Math.max(min, worth)));
  const depositMonths = RENT_ONLY_TYPES.includes(type) ? [1, 2] : market.depositMonths;
  return {
    price,
    deposit: purpose === 'rent' ? price * random.int(...depositMonths) : null,
    maintenance: paysMaintenance
      ? Math.ceil((areaSqft * premium * random.int(2, 4)) / 100) * 100
      : null,
  };
}
