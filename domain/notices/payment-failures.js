import { fillSentence } from './sentences.js';
import { TEXT } from './values.js';

/** Why a payment failed. A payment stores the `kind`, beside any values. */
export const PAYMENT_FAILURES = {
  // In the gateway's own words.
  declined: '{reason}',
  unexplained: 'The payment did not go through',
  not_charged: 'Not charged',
};

/** Why a settled payment went back without a refund from our staff. */
export const PAYMENT_REVERSALS = {
  chargeback: 'The card’s bank took this payment back after a dispute.',
  by_provider: 'The payment provider returned this payment.',
};

export const failureText = ({ kind, ...values }) =>
  fillSentence(PAYMENT_FAILURES[kind], { reason: TEXT }, values);
