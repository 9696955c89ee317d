import { addDays, fromIst, istDate } from '#domain/basics/time.js';
import { PROPOSAL_KINDS } from '#domain/enquiries/proposals.js';

/** A seeker's enquiry about a new live listing. Either person is new unless given. */
export async function startThread(server, { owner, seeker, text, listing } = {}) {
  owner ??= await server.signIn({ name: 'Test Owner' });
  seeker ??= await server.signIn({ name: 'Test Seeker' });
  const listingId = await server.addListing(owner, listing);
  const { id } = await seeker.post(`/listings/${listingId}/enquiries`, { text });
  return { owner, seeker, listingId, id, path: `/enquiries/${id}` };
}

export const dayAfter = async (server, days) => addDays(istDate(await server.now()), days);

/** Terms that the server takes for each kind of proposal. */
export async function usualTerms(server) {
  const day = await dayAfter(server, 3);
  return {
    visit: { startsAt: fromIst(day, '11:00').toISOString() },
    offer: { price: 28_000, deposit: 80_000, startDate: day },
  };
}

/** The seeker proposes a `visit` or an `offer`, and the owner agrees to it. */
export async function agree({ owner, seeker, path }, kind, terms) {
  const { id } = await seeker.post(`${path}/${kind}s`, terms);
  return owner.post(`/${kind}s/${id}/${PROPOSAL_KINDS[kind].agreeingMove}`);
}
