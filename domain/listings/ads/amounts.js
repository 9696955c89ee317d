// Works out what each amount in an ad is for, from the words beside it.
import { isRange } from '../../vocabulary/quantities.js';

/**
 * @typedef {import('../../vocabulary/terms.js').Term} Term
 *
 * @typedef {object} Amount
 * @property {number | null} [rupees] Null when it is a range, or otherwise unsure.
 * @property {number | null} [months] In place of rupees: "2 months' deposit".
 * @property {string} [charge] A value of the vocabulary's `charge`, or `stay`.
 * @property {'month' | 'other'} [period]
 * @property {'each' | 'all'} [payer]
 * @property {number} [perSqft] It is a rate for this many square feet.
 * @property {boolean} isMoney It has a currency or a unit, so it is no mere number.
 */

const SMALLEST_BARE_AMOUNT = 100;
const LONGEST_LEAD = 9;
const LONGEST_TAIL = 4;
const LONGEST_LIST = 4;

const sensesAt = (terms, at) => terms[at]?.is ?? { stop: true };

/** The first position from `start` whose term is not passed over. */
function skipping(terms, start, isPassed) {
  let at = start;
  while (at < start + LONGEST_TAIL && isPassed(sensesAt(terms, at))) at += 1;
  return at;
}

const endOfAmount = (terms, at) =>
  skipping(terms, at + 1, (is) => is.currency || is.only || is.period || is.payer || is.perSqft);

function isAmountAt(terms, at) {
  const { rupees, months, number, nothing } = sensesAt(terms, at);
  if (rupees !== undefined || months !== undefined) return true;
  const [before, after] = [sensesAt(terms, at - 1), sensesAt(terms, at + 1)];
  if (nothing) return !after.charge;
  if (number === undefined || after.times || before.times) return false;
  // "Rs. 1. 03 cr" is a slip, not one rupee.
  if (number > 0 && after.stop && sensesAt(terms, at + 2).rupees) return false;
  return (
    number >= SMALLEST_BARE_AMOUNT || number === 0 || Boolean(before.currency || after.perSqft)
  );
}

/** "Including maintenance" and "maintenance extra" label no amount. */
function chargeAt(terms, at) {
  const { charge, shortestStay } = sensesAt(terms, at);
  const before = sensesAt(terms, at - 1);
  if (shortestStay) return sensesAt(terms, at + 1).months ? 'stay' : charge;
  const isRemark =
    charge === 'maintenance' && (before.including || sensesAt(terms, at + 1).included);
  return isRemark || before.no ? undefined : charge;
}

/** The position of the label that leads up to an amount, within its sentence. */
function labelBefore(terms, at, taken) {
  let vague;
  for (let position = at - 1; position >= Math.max(0, at - LONGEST_LEAD); position -= 1) {
    const is = sensesAt(terms, position);
    // A label may have a line to itself, and brackets may follow it.
    const isInLabel = sensesAt(terms, position - 1).colon || terms[position].written !== ',';
    const parts = is.stop
      ? !sensesAt(terms, position - 1).colon
      : (is.comma && !isInLabel) || is.plus;
    if (parts || taken.has(position) || is.areaLabel || is.areaKind || isAmountAt(terms, position))
      break;
    const charge = chargeAt(terms, position);
    // "Cost" and "rate" take their meaning from the word before: "electricity cost".
    if (charge === 'price') vague ??= position;
    else if (charge) return vague === undefined || vague === position + 1 ? position : vague;
  }
  return vague;
}

function labelAfter(terms, at) {
  const position = skipping(terms, endOfAmount(terms, at), (is) => is.filler || is.of);
  return chargeAt(terms, position) ? position : undefined;
}

/** In "24k rent 50k deposit" the labels follow their amounts, but not in "24k deposit 50k". */
function closesWithLabel(terms, first) {
  let at = first;
  for (let pairs = 0; pairs < LONGEST_LIST; pairs += 1) {
    const label = labelAfter(terms, at);
    if (label === undefined) return false;
    at = skipping(terms, label + 1, (is) => is.colon || is.currency || is.filler || is.of);
    if (!isAmountAt(terms, at)) return true;
  }
  return true;
}

function labelOf(terms, at, taken) {
  const before = labelBefore(terms, at, taken);
  const after = closesWithLabel(terms, at) ? labelAfter(terms, at) : undefined;
  // A label some way back gives way to one right after: "rent negotiable for family 50k deposit".
  const isClose = skipping(terms, before + 1, (is) => !is.unknown && !is.household) >= at;
  return isClose ? before : (after ?? before);
}

function isInRange(terms, at) {
  const [from, to] = [-1, 1].map((step) => sensesAt(terms, at + step));
  const valueAt = (position) => {
    const { rupees, number } = sensesAt(terms, position);
    return rupees ?? number;
  };
  const rises = (low, high) => isRange(valueAt(low), valueAt(high));
  const upper = skipping(terms, at + 2, (is) => is.currency);
  return (
    from.inexact ||
    ((to.to || to.or) && rises(at, upper)) ||
    ((from.to || from.or) && rises(at - 2, at))
  );
}

/** "6200 per sft + amenities 5 lakh": whatever is added to an amount is not the price. */
function isAddedOn(terms, at) {
  const lead = terms.slice(Math.max(0, at - LONGEST_TAIL), at);
  const plus = lead.findLastIndex(({ is }) => is.plus || is.comma || is.stop);
  const { rupees, number, currency, period, perSqft } = sensesAt(
    terms,
    at - lead.length + plus - 1,
  );
  const followsAmount = rupees || currency || period || perSqft || number >= SMALLEST_BARE_AMOUNT;
  return Boolean(lead[plus]?.is.plus && followsAmount);
}

function amountAt(terms, at, label) {
  const unlabelled = isAddedOn(terms, at) ? 'other' : undefined;
  const { rupees, number = 0, months, unsure } = terms[at].is;
  const tail = terms.slice(at + 1, endOfAmount(terms, at)).map(({ is }) => is);
  const sure = (value) => (unsure || isInRange(terms, at) ? null : value);
  return {
    ...(months === undefined ? { rupees: sure(rupees ?? number) } : { months: sure(months) }),
    charge: label === undefined ? unlabelled : chargeAt(terms, label),
    payer: terms[label]?.is.payer ?? tail.find(({ payer }) => payer)?.payer,
    period: tail.find(({ period }) => period)?.period,
    perSqft: tail.find(({ perSqft }) => perSqft)?.perSqft,
    isMoney: Boolean(
      rupees || sensesAt(terms, at - 1).currency || tail.some(({ currency }) => currency),
    ),
  };
}

/**
 * Each label serves one amount.
 * @param {Term[]} terms
 * @returns {Amount[]}
 */
export function amountsIn(terms) {
  const taken = new Set();
  return terms.flatMap(({ is }, at) => {
    const { charge } = sensesAt(terms, at + 1);
    if (is.no && charge) return { rupees: 0, charge, isMoney: true };
    if (!isAmountAt(terms, at)) return [];
    const label = labelOf(terms, at, taken);
    taken.add(label);
    return amountAt(terms, at, label);
  });
}
