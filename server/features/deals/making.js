import { and, eq, inArray, ne } from 'drizzle-orm';
import { conflict, invalid } from '../../plumbing/errors.js';
import { transaction } from '../../plumbing/services.js';
import { isUnderWay } from '../enquiries/closing.js';
import { cancelComingVisits } from '../enquiries/coming-visits.js';
import { lockParties, notifyOtherParty, publishChange } from '../enquiries/parties.js';
import { storeProposal } from '../enquiries/standing.js';
import { enquiries, proposals } from '../enquiries/tables.js';
import { closeListing } from '../listings/closing.js';
import { withOwnListing } from '../listings/posting.js';
import { summaryOf } from '../listings/summary.js';
import { deals } from './tables.js';

export const forgetDeal = ({ db }, { listing }) =>
  db.delete(deals).where(eq(deals.listingId, listing.id));

/** An accepted offer would go on inviting its seeker to pay a token for a home that has gone. */
async function endOffers(services, matching) {
  const offers = await services.db
    .select({ offer: proposals, ownerId: enquiries.ownerId })
    .from(proposals)
    .innerJoin(enquiries, eq(enquiries.id, proposals.enquiryId))
    .where(
      and(
        matching,
        eq(proposals.kind, 'offer'),
        inArray(proposals.status, ['proposed', 'accepted']),
      ),
    );
  for (const { offer, ownerId } of offers) {
    const status = offer.fromId === ownerId ? 'withdrawn' : 'declined';
    await storeProposal(services, { ...offer, status });
  }
}

/** Their threads stay open, in case the deal falls through. */
async function letOthersGo(services, listingId, chosen) {
  const areOthers = and(
    eq(enquiries.listingId, listingId),
    isUnderWay,
    chosen && ne(enquiries.id, chosen.id),
  );
  const others = await services.db
    .select()
    .from(enquiries)
    .where(areOthers)
    .orderBy(enquiries.id)
    .for('no key update');
  await cancelComingVisits(services, others, 'owner');
  await endOffers(services, areOthers);
  await publishChange(services, others);
}

/**
 * Marks a listing rented or sold to the seeker of one enquiry or, with none, to someone else.
 * Saying the same again changes nothing.
 */
export const makeDeal = (services, owner, listingId, { enquiryId }) =>
  transaction(services, async (services) => {
    const selectChosen = () =>
      services.db
        .select()
        .from(enquiries)
        .where(
          and(
            eq(enquiries.id, enquiryId),
            eq(enquiries.listingId, listingId),
            eq(enquiries.ownerId, owner.id),
          ),
        );
    const [named] = enquiryId ? await selectChosen() : [];
    if (named) await lockParties(services, owner.id, named.seekerId);

    await withOwnListing(services, owner, listingId, async (services) => {
      if (enquiryId && !named) throw invalid({ enquiryId: 'Choose an enquiry about this listing' });
      const [made] = await services.db.select().from(deals).where(eq(deals.listingId, listingId));
      if (made?.enquiryId === enquiryId) return;
      const [chosen] = named ? await selectChosen().for('no key update') : [];
      if (chosen?.status === 'closed') {
        throw conflict('enquiry_closed', 'That enquiry has closed. Choose someone else.');
      }

      const listing = await closeListing(services, owner, listingId, { toEnquiryId: chosen?.id });
      await services.db.insert(deals).values({
        listingId,
        ownerId: owner.id,
        seekerId: chosen?.seekerId,
        enquiryId,
        createdAt: services.clock.now(),
      });
      await letOthersGo(services, listingId, chosen);
      // We do not urge anyone on towards a listing that may be a scam.
      if (!chosen || listing.withheldAs) return;
      await publishChange(services, chosen);
      await notifyOtherParty(services, chosen, owner, {
        kind: 'deal_made',
        variant: listing.closedReason === 'sold' ? 'sold' : undefined,
        values: { listing: summaryOf(listing) },
      });
    });
  });
