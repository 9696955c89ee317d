import { AMOUNT_LIMITS } from '#domain/payments/pricing.js';

const asParams = (values) =>
  Object.fromEntries(
    Object.entries(values)
      .filter(([, value]) => value !== null)
      .map(([name, value]) => [name, String(value)]),
  );

/** The screens that an accepted offer leads to, with its terms as their params. */
export function stepsAfterOffer({ listing, seekerId, offer: { price, deposit, startDate } }, user) {
  const listingId = listing.id;
  const fitsOnePayment = deposit >= AMOUNT_LIMITS.min && deposit <= AMOUNT_LIMITS.max;
  const payToken = {
    title: 'Pay token',
    screen: 'Pay',
    params: asParams({
      category: 'token_deposit',
      listingId,
      price,
      deposit,
      amount: fitsOnePayment ? deposit : null,
    }),
  };
  const requestAgreement = {
    title: 'Request agreement',
    screen: 'RequestAgreement',
    params: asParams({ listingId, rent: price, deposit: deposit ?? 0, startDate }),
  };
  return [
    user.id === seekerId && listing.status === 'live' && payToken,
    listing.purpose === 'rent' && requestAgreement,
  ].filter(Boolean);
}
