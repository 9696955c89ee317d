import { conflict } from '../../plumbing/errors.js';
import { transaction } from '../../plumbing/services.js';
import { holdAccount } from '../accounts/hold.js';
import { inviteUnseen } from '../tenancies/invitations.js';
import { createTenancy } from '../tenancies/starting.js';
import { viewDeal } from './views.js';

export async function openRentBook(services, user, listingId, terms) {
  const { listing } = await viewDeal(services, user, listingId);
  if (listing?.purpose === 'sale') throw conflict('wrong_state', 'A sale has no rent book');
  return createTenancy(services, user, { ...terms, listingId });
}

/** Shares the deal's rent book with its other party, whose number stays their own. */
export const inviteOtherParty = (services, user, listingId) =>
  transaction(services, async (services) => {
    const { tenancyId, otherParty } = await viewDeal(services, user, listingId);
    if (!tenancyId) throw conflict('wrong_state', 'Open the rent book first');
    const invitee = otherParty && (await holdAccount(services, otherParty.id));
    if (!invitee?.phoneE164) throw conflict('wrong_state', 'Invite them by their number instead');
    await inviteUnseen(services, user, tenancyId, invitee);
    return { id: tenancyId };
  });
