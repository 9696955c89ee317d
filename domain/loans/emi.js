import * as z from 'zod';
import * as field from '../input/fields.js';
import { plainDigits } from '../input/typed-numbers.js';

const MAX_RATE = 40;

/** The terms that a guide starts from. */
export const USUAL_TERMS = { rate: 9, years: 20 };

export const DOWN_PAYMENT_PERCENT = 20;

function readRate(typed) {
  const [, digits] = /^(\d+\.?\d*|\.\d+) ?%? ?(p\.? ?a\.?)?$/i.exec(plainDigits(typed)) ?? [];
  if (!digits) return { problem: 'Enter a rate, such as 9.5' };
  const value = Number(digits);
  return value <= MAX_RATE ? { value } : { problem: `Enter a rate from 0 to ${MAX_RATE}` };
}

export const emiTermsSchema = z.strictObject({
  rate: field.typedValue(readRate, 'Enter a rate'),
  years: field.wholeNumber({ min: 1, max: 30, missing: 'Enter the years' }),
});

/**
 * The equal monthly instalment that clears a loan on its reducing balance, to the nearest rupee.
 * @param {{ amount: number, rate: number, years: number }} loan `rate` is per cent a year.
 */
export function repaymentOf({ amount, rate, years }) {
  const months = years * 12;
  const monthlyRate = rate / 100 / 12;
  const instalment = monthlyRate
    ? (amount * monthlyRate) / -Math.expm1(-months * Math.log1p(monthlyRate))
    : amount / months;
  const total = Math.round(instalment * months);
  return { emi: Math.round(instalment), interest: total - amount, total };
}

/** A price as a down payment and the `amount` borrowed, with that loan's EMI on the usual terms. */
export function purchaseOnLoan(price) {
  const downPayment = Math.round((price * DOWN_PAYMENT_PERCENT) / 100);
  const amount = price - downPayment;
  return { downPayment, amount, emi: repaymentOf({ amount, ...USUAL_TERMS }).emi };
}
