import { allPages } from './server.js';

export const noticesOf = async (client, kind) =>
  (await allPages(client, '/notifications?limit=100')).filter((notice) => notice.kind === kind);

/** A new user's report of a listing. */
export const reportAsStranger = async (server, listingId, complaint = { reason: 'scam' }) =>
  (await server.signIn({ name: 'Test Seeker' })).post(`/listings/${listingId}/reports`, complaint);
