import { MINUTE } from '#domain/basics/time.js';
import { allPages } from './server.js';

export const noticesOf = async (client, kind) =>
  (await allPages(client, '/notifications?limit=100')).filter((notice) => notice.kind === kind);

/** A new user's report of a listing. */
export const reportAsStranger = async (server, listingId, complaint = { reason: 'scam' }) =>
  (await server.signIn({ name: 'Test Seeker' })).post(`/listings/${listingId}/reports`, complaint);

/** Signs in with the number of someone who has been signed out, or has deleted their account. */
export async function signInAgain(server, { user }) {
  await server.moveClockBy(MINUTE);
  return server.signIn({ phone: user.phoneE164 });
}

/** The texts to someone that match, once all that are due have gone. */
export async function textsTo(server, { user }, pattern) {
  await server.moveClockBy(MINUTE);
  return (await server.smsTo(user.phoneE164)).filter((text) => pattern.test(text));
}
