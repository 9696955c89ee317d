import { LAKH, THOUSAND } from '../../basics/rupees.js';
import { depositInRupees } from '../../input/deposits.js';
import { agreed, find } from '../../vocabulary/patterns.js';

/** @typedef {import('./amounts.js').Amount} Amount */

// With nothing to say what it is, an amount over this is a price, and one under it a rent.
const DEAREST_UNLABELLED_RENT = 5 * LAKH;
// A smaller number may be an area that has lost its unit.
const SMALLEST_UNMARKED_PRICE = 3000;

const isSum = ({ months, perSqft, period }) =>
  months === undefined && !perSqft && period !== 'other';
const rupeesOf = (amounts) => amounts.map(({ rupees }) => rupees);
const charged = (amounts, ...charges) => amounts.filter(({ charge }) => charges.includes(charge));

/** "247 security" is a guard. */
const depositsIn = (amounts) =>
  charged(amounts, 'deposit').filter(
    ({ rupees, perSqft }) => !perSqft && !(rupees > 0 && rupees < THOUSAND),
  );

/** PIN codes, years and door numbers are seldom round. */
const looksLikePrice = ({ rupees, isMoney, period }) =>
  isMoney || period || (rupees >= SMALLEST_UNMARKED_PRICE && rupees % 100 === 0);

/** In the south a home "for lease" takes a few lakh, returned at the end, in place of any rent. */
export function withoutLeaseSums(terms, amounts) {
  const isLease =
    find(terms, '[lease]').length > 0 && terms.every(({ is }) => !is.purpose || is.lease);
  const isLump = ({ rupees, charge, period }) => rupees >= LAKH && !charge && !period;
  return isLease ? amounts.filter((amount) => !isLump(amount)) : amounts;
}

/**
 * Those that the offer is priced by. A bed's rent is each person's, and a whole flat's is not.
 * @param {Amount[]} amounts
 */
export function asPricedBy(isShared, amounts) {
  if (!isShared) return amounts.filter(({ payer }) => payer !== 'each');
  const purposeOf = ({ charge }) => charge ?? 'rent';
  const split = new Set(amounts.filter(({ payer }) => payer === 'each').map(purposeOf));
  return amounts.filter(({ payer, ...amount }) =>
    payer ? payer === 'each' : !split.has(purposeOf(amount)),
  );
}

/** @param {Amount[]} amounts */
export function readPurpose(terms, amounts, type) {
  const sums = amounts.filter(isSum);
  const asked = charged(sums, 'price', undefined).filter(
    (sum) => sum.rupees && looksLikePrice(sum),
  );
  const hintOf = ({ rupees, period }) =>
    period || rupees <= DEAREST_UNLABELLED_RENT ? 'rent' : 'sale';
  const hints = [...charged(sums, 'rent').map(() => 'rent'), ...asked.map(hintOf)];
  const said = find(terms, '[purpose]');
  const weakHints = [
    ...depositsIn(amounts).map(() => 'rent'),
    ...find(terms, '[ownership]').map(() => 'sale'),
    ...amounts
      .filter(({ perSqft, charge }) => perSqft && (charge === 'rent' || type === 'plot'))
      .map(({ charge, period }) => (charge === 'rent' || period ? 'rent' : 'sale')),
  ];
  return agreed(said) ?? agreed(hints, said, weakHints);
}

function priceOf(amounts, { purpose, limits, offersSeveral, exactSqft }) {
  const { min, max } = limits[purpose];
  const isRent = purpose === 'rent';
  const sums = amounts.filter(
    (amount) =>
      isSum(amount) &&
      (isRent || !amount.period) &&
      (amount.rupees === null || (amount.rupees >= min && amount.rupees <= max)),
  );
  const unlabelled = charged(sums, undefined).filter(looksLikePrice);
  const surestFirst = [
    charged(sums, isRent ? 'rent' : 'price'),
    [...charged(sums, 'price'), ...unlabelled.filter(({ period }) => period)],
    unlabelled.filter(({ rupees }) => !isRent || rupees <= DEAREST_UNLABELLED_RENT),
  ].map(rupeesOf);
  if (surestFirst.flat().length > 0) {
    return offersSeveral ? agreed(surestFirst.flat()) : agreed(...surestFirst);
  }
  const rates = charged(amounts, 'price', isRent ? 'rent' : 'price', undefined).filter(
    ({ perSqft }) => perSqft,
  );
  const rate = agreed(rates.map(({ rupees, perSqft }) => rupees && rupees / perSqft));
  return rate && exactSqft && Math.round(rate * exactSqft);
}

/**
 * @param {Amount[]} amounts
 * @param {{ purpose?: string, limits: object, offersSeveral: boolean, exactSqft?: number }} ad
 *   `limits` are those of a price, by purpose.
 */
export function readMoney(amounts, ad) {
  const price = ad.purpose && priceOf(amounts, ad);
  const inRupees = ({ rupees, months }) =>
    months ? depositInRupees({ months }, price).value : rupees;
  return {
    price,
    deposit: agreed(depositsIn(amounts).map(inRupees)),
    maintenance: agreed(rupeesOf(charged(amounts, 'maintenance').filter(isSum))),
    minMonths: agreed(charged(amounts, 'stay').map(({ months }) => months)),
  };
}
