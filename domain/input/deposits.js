// A deposit is often stated as so many months' rent, which only the rent beside it can turn to rupees.
import * as z from 'zod';
import { CRORE } from '../basics/rupees.js';
import { readAmount } from './amounts.js';
import * as field from './fields.js';
import { plainDigits } from './typed-numbers.js';

export const MAX_DEPOSIT = 100 * CRORE;

const MAX_MONTHS = 36;
const IN_MONTHS =
  /^(\d+(?:\.\d+)?|[a-z]+) ?(?:months?|mn?ths?|mo|mah(?:i|ee)n[ae]|महीन[ाे]|माह)(?:['’]s?)?(?: (?:of )?(?:rent|deposit|advance))?\.?$/;
const NUMBER_WORDS = 'zero one two three four five six seven eight nine ten eleven twelve'.split(
  ' ',
);

function monthsIn(typed) {
  const [, count] = IN_MONTHS.exec(plainDigits(typed).toLowerCase()) ?? [];
  return NUMBER_WORDS.includes(count) ? NUMBER_WORDS.indexOf(count) : Number(count);
}

const inRupees = field.rupees({ min: 0, max: MAX_DEPOSIT });

function readDeposit(typed) {
  const months = monthsIn(typed);
  if (months > MAX_MONTHS) return { problem: `Enter at most ${MAX_MONTHS} months’ rent` };
  if (months >= 0) return { value: { months } };
  const { data, error } = inRupees.safeParse(typed);
  return error ? { problem: error.issues[0].message } : { value: data };
}

/** Gives rupees, or `{ months }` for `depositInRupees`. */
export const depositField = field.typedValue(readDeposit, 'Enter the deposit, or 0');

/**
 * @param {unknown} deposit What `depositField` gave, if anything.
 * @param {number | null} [monthlyRent] None for a sale.
 * @returns {import('./typed-numbers.js').Reading}
 */
export function depositInRupees(deposit, monthlyRent) {
  if (deposit?.months === undefined) return { value: deposit };
  return Number.isInteger(monthlyRent)
    ? { value: Math.round(deposit.months * monthlyRent) }
    : { problem: 'Without a monthly rent, give the deposit in rupees' };
}

/** A check for an object with a `deposit` and a monthly rent, which leaves that deposit in rupees. */
export const depositFrom = (rentName) =>
  z.superRefine((terms, context) => {
    const { value, problem } = depositInRupees(terms.deposit, terms[rentName]);
    if (problem) context.addIssue({ code: 'custom', path: ['deposit'], message: problem });
    else terms.deposit = value;
  });

export const DEPOSIT_FROM_RENT = depositFrom('rent');

/** The rupees that a form's deposit comes to, if it can be read yet. */
export const typedDeposit = (deposit, rent) =>
  depositInRupees(depositField.safeParse(deposit).data, readAmount(rent ?? '').value).value;
