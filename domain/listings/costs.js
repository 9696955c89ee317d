import { FACTS, isRuledOut } from './facts.js';

/**
 * What a tenant pays each month, and in all before moving in. A charge that the owner has not
 * stated adds nothing, and leaves its total a floor: `isExact` is then false.
 * @param {{ price: number, deposit?: number | null, maintenance?: number | null }} listing
 * @returns {Record<'monthly' | 'moveIn', { amount: number, isExact: boolean }>}
 */
export function rentingCosts(listing) {
  const { price, deposit } = listing;
  const maintenance = listing.maintenance ?? (isRuledOut(FACTS.maintenance, listing) ? 0 : null);
  const totalOf = (...charges) => ({
    amount: charges.reduce((sum, charge) => sum + (charge ?? 0), 0),
    isExact: charges.every(Number.isInteger),
  });
  return { monthly: totalOf(price, maintenance), moveIn: totalOf(price, maintenance, deposit) };
}

export const pricePerSqft = ({ price, areaSqft }) => Math.max(1, Math.round(price / areaSqft));
