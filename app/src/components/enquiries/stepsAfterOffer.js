// The arguments of `navigate` for the screens that an accepted offer leads to, with its terms.
import { AMOUNT_LIMITS } from '#domain/payments/pricing.js';

const asParams = (values) =>
  Object.fromEntries(
    Object.entries(values)
      .filter(([, value]) => value !== null)
      .map(([name, value]) => [name, String(value)]),
  );

export function toPayToken(listingId, { price, deposit }) {
  const fitsOnePayment = deposit >= AMOUNT_LIMITS.min && deposit <= AMOUNT_LIMITS.max;
  const amount = fitsOnePayment ? deposit : null;
  return ['Pay', asParams({ category: 'token_deposit', listingId, price, deposit, amount })];
}

export const toRequestAgreement = (listingId, { enquiryId, price, deposit, startDate }) => [
  'RequestAgreement',
  asParams({ listingId, enquiryId, rent: price, deposit: deposit ?? 0, startDate }),
];
