// A phone's number pad has no letters, so "25" is offered the units that cannot be typed after it.
import { readAmount } from './amounts.js';
import { typedDeposit } from './deposits.js';
import { plainDigits } from './typed-numbers.js';

const UNITS = ['thousand', 'lakh', 'crore'];

// From 100 up a number is as likely to mean rupees, and the next unit says it in fewer digits.
const SMALL_NUMBER = /^\d{0,2}(\.\d*)?$/;

/** @typedef {{ unit: string, rupees: number }} UnitChoice */

function choicesOf(typed, units, rupeesIn) {
  const number = plainDigits(typed ?? '');
  if (!SMALL_NUMBER.test(number)) return [];
  return units
    .map((unit) => ({ unit, rupees: rupeesIn(`${number} ${unit}`) }))
    .filter(({ rupees }) => rupees > 0);
}

/** @returns {UnitChoice[]} What a small bare number may be short for. Other text has no choices. */
export const amountUnitsFor = (typed) => choicesOf(typed, UNITS, (text) => readAmount(text).value);

/** @returns {UnitChoice[]} The same for a deposit, which may also be months of the typed `rent`. */
export const depositUnitsFor = (typed, rent) =>
  choicesOf(typed, ['months', ...UNITS], (text) => typedDeposit(text, rent));
