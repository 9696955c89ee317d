import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import { takesRent } from '#domain/payments/categories.js';
import { conflict, invalid, notAllowed, notFound } from '../errors.js';
import { listings } from '../listings/tables.js';
import { payableAccountOf } from '../payees/payout-accounts.js';
import { getPayee } from '../payees/saved-payees.js';

/**
 * A listing that this user may pay for, with the category that the payment falls under. It must be
 * live, except that a shop's rent outlasts its listing.
 */
export async function payableListing({ db }, user, { listingId, category: asked }) {
  const [listing] = await db
    .select()
    .from(listings)
    .where(
      and(eq(listings.id, listingId), isNotNull(listings.approved), isNull(listings.deletedAt)),
    );
  if (!listing) throw notFound('listing');
  if (listing.ownerId === user.id) throw notAllowed('This listing is yours', 'own_listing');

  const category = asked ?? (takesRent(listing.approved) ? 'rent' : 'token_deposit');
  const isShopRent = category === 'rent' && takesRent(listing.approved);
  if (listing.status !== 'live' && !isShopRent) {
    throw conflict('listing_not_live', 'This listing is not live, so it cannot take a payment');
  }
  return { listing, category, isShopRent };
}

async function payoutTo(services, recipientId, { payoutAccountId }) {
  const payee = await payableAccountOf(services, recipientId);
  if (payoutAccountId && payoutAccountId !== payee?.id) {
    throw conflict(
      'payout_account_changed',
      'The owner has changed their account. Check it again.',
    );
  }
  if (!payee) throw conflict('no_payout_account', 'The owner has not added a payout account');
  return { payee, recipientId };
}

/**
 * Who a request pays, and for what: one of the payer's saved payees, or a listing's owner.
 * @returns The `payee`'s row, and the payment's `category`, `listingId` and `recipientId`.
 */
export async function resolveRecipient(services, user, request) {
  const { payeeId, listingId } = request;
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
  return { ...(await payoutTo(services, listing.ownerId, request)), category, listingId };
}
