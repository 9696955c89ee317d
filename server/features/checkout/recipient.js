import { takesToken } from '#domain/enquiries/offers.js';
import { takesRent } from '#domain/payments/categories.js';
import { conflict, invalid, notAllowed, notFound } from '../../plumbing/errors.js';
import { areKeptApart } from '../blocks/blocks.js';
import { listAgreed } from '../enquiries/agreed.js';
import { listingOf } from '../listings/summary.js';
import { ownerCannotBePaid } from '../payees/payout-accounts.js';
import { getPayee } from '../payees/saved-payees.js';
import { payableTenancy } from '../tenancies/card-rent.js';
import { accountToPay } from '../tenancies/new-account.js';

async function hasAcceptedOffer(services, user, listingId) {
  const { items } = await listAgreed(services, user, 'offer', { listingId, limit: 1 });
  return items.length > 0;
}

/**
 * A listing that this user may pay for, with the category that the payment falls under. It must be
 * live, except that a shop's rent and an accepted seeker's token outlast it.
 */
export async function payableListing(services, user, { listingId, category: asked }) {
  const listing = await listingOf(services, { listingId });
  if (!listing || listing.deletedAt) throw notFound('listing');
  if (listing.ownerId === user.id) throw notAllowed('This listing is yours', 'own_listing');

  const category = asked ?? (takesRent(listing) ? 'rent' : 'token_deposit');
  const isShopRent = category === 'rent' && takesRent(listing);
  if (!isShopRent && !takesToken(listing, await hasAcceptedOffer(services, user, listingId))) {
    throw conflict('listing_not_live', 'This listing is not live, so it cannot take a payment');
  }
  const isShutOut = !isShopRent && (await areKeptApart(services, user.id, listing.ownerId));
  if (isShutOut || listing.withheldAs === 'scam') throw ownerCannotBePaid();
  return { listing, category, isShopRent };
}

/** Naming the account is how a payer confirms one that has changed. */
async function payoutTo(services, user, recipientId, { payoutAccountId }) {
  const payee = await accountToPay(services, user, recipientId);
  if ((payoutAccountId || payee?.changedAt) && payoutAccountId !== payee?.id) {
    throw conflict(
      'payout_account_changed',
      'The owner has changed their account. Check it again.',
    );
  }
  if (!payee) throw conflict('no_payout_account', 'The owner has not added a payout account');
  return { payee, recipientId };
}

async function rentRecipient(services, user, request) {
  const { payeeId, listingId, tenancyId, month, category = 'rent' } = request;
  if (!tenancyId) throw invalid({ tenancyId: 'Say which tenancy this month belongs to' });
  const { landlordId } = await payableTenancy(services, user, request);
  if (listingId) throw invalid({ listingId: 'Pay for a listing or a tenancy, not both' });
  if (category !== 'rent') throw invalid({ category: 'A tenancy takes only rent' });
  const purpose = { category, tenancyId, month };
  if (!payeeId) return { ...(await payoutTo(services, user, landlordId, request)), ...purpose };

  const payee = await getPayee(services, user, payeeId);
  if (payee.category !== category) throw invalid({ payeeId: 'Choose a payee saved for rent' });
  return { payee, ...purpose };
}

async function namedRecipient(services, user, request) {
  const { payeeId, listingId } = request;
  if (request.tenancyId || request.month) return rentRecipient(services, user, request);
  if (payeeId) {
    const payee = await getPayee(services, user, payeeId);
    const { category } = payee;
    if (listingId) await payableListing(services, user, { listingId, category });
    return { payee, category, listingId };
  }
  if (!listingId) throw invalid({ payeeId: 'Choose who to pay' });

  const { listing, category, isShopRent } = await payableListing(services, user, request);
  if (category !== 'token_deposit' && !isShopRent) {
    throw invalid({ category: 'A listing takes a token, or rent if it is a shop or an office' });
  }
  return { ...(await payoutTo(services, user, listing.ownerId, request)), category, listingId };
}

/**
 * Who a request pays, and for what: one of the payer's saved payees, a listing's owner or a
 * tenancy's landlord.
 * @returns The `payee`'s row, and the payment's `category`, `recipientId` and what it is for.
 */
export async function resolveRecipient(services, user, request) {
  const recipient = await namedRecipient(services, user, request);
  const { status, refusal } = recipient.payee;
  if (status === 'pending') {
    throw conflict('payee_pending', 'The bank is still checking this account. Pay once it has.');
  }
  if (status === 'refused') throw conflict('payee_refused', refusal);
  return recipient;
}
