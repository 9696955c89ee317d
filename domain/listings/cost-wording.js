// "The whole cost", as the app and the open web both say it.
import { formatRupees } from '../basics/rupees.js';
import { DOWN_PAYMENT_PERCENT, USUAL_TERMS, purchaseOnLoan } from '../loans/emi.js';
import { pricePerSqft, rentingCosts } from './costs.js';
import { FACTS, factLabel, isRuledOut } from './facts.js';
import { isLetPerPerson } from './kinds.js';

/** One of `rentingCosts`' totals. */
export const totalText = ({ amount, isExact }) =>
  `${isExact ? '' : 'From '}${formatRupees(amount)}`;

/** One that does not suit the listing still shows if the owner asks for it. */
function chargeOf(fact, listing, period = '') {
  const amount = listing[fact.name] ?? null;
  if (!amount && isRuledOut(fact, listing)) return undefined;
  const value = amount === null ? 'Not stated' : formatRupees(amount) + (amount ? period : '');
  return { label: factLabel(fact, listing), value };
}

function costOfRenting(listing) {
  const { monthly, moveIn } = rentingCosts(listing);
  const note = 'Moving in takes the deposit and the first month’s total.';
  return {
    charges: [
      chargeOf(FACTS.price, listing, isLetPerPerson(listing) ? ' per person' : ''),
      chargeOf(FACTS.maintenance, listing),
      chargeOf(FACTS.deposit, listing),
    ].filter(Boolean),
    totals: { 'Monthly total': totalText(monthly), 'Cash to move in': totalText(moveIn) },
    note: moveIn.isExact ? note : `${note} Ask the owner about what is not stated.`,
  };
}

function costOfBuying(listing) {
  const { downPayment, amount, emi } = purchaseOnLoan(listing.price);
  const { rate, years } = USUAL_TERMS;
  return {
    charges: [
      chargeOf(FACTS.price, listing),
      listing.areaSqft && { label: 'Per sq ft', value: formatRupees(pricePerSqft(listing)) },
      chargeOf(FACTS.deposit, listing),
      chargeOf(FACTS.maintenance, listing, ' / month'),
    ].filter(Boolean),
    totals: {
      [`${DOWN_PAYMENT_PERCENT}% down payment`]: formatRupees(downPayment),
      'EMI a month': formatRupees(emi),
    },
    note: `The EMI is a guide, for a loan of ${formatRupees(amount)} at ${rate}% over ${years} years. Stamp duty and registration are extra.`,
  };
}

/**
 * Of a listing that has a price and a purpose.
 * @returns {{ charges: { label: string, value: string }[], totals: Record<string, string>,
 *   note: string }}
 */
export const wholeCostOf = (listing) =>
  listing.purpose === 'rent' ? costOfRenting(listing) : costOfBuying(listing);
