import * as field from '../input/fields.js';

export const AMOUNT_LIMITS = { min: 100, max: 5_00_000 };
export const FEE_PERCENT = 1.5;
export const CASHBACK_PERCENT = 0.5;
export const CASHBACK_CAP = 500;

export const amountField = field.rupees(AMOUNT_LIMITS);

// Halves are exact in floating point, so multiplying before dividing leaves no rounding error.
export const feeFor = (amount) => Math.ceil((amount * FEE_PERCENT) / 100);

export const cashbackFor = (amount) =>
  Math.min(CASHBACK_CAP, Math.floor((amount * CASHBACK_PERCENT) / 100));

/** Points pay up to the fee, and a negative balance pays nothing. */
export const spendableCashback = (amount, balance) =>
  Math.max(0, Math.min(balance, feeFor(amount)));

/** What the card pays. The payee gets `amount`. */
export const totalOf = ({ amount, fee, cashbackUsed }) => amount + fee - cashbackUsed;

export const priceOf = (amount, cashbackUsed = 0) => ({
  amount,
  fee: feeFor(amount),
  cashback: cashbackFor(amount),
  cashbackUsed,
});
