// A page only notes its viewer in memory, so that counting costs it no query.
import { createHash } from 'node:crypto';
import { isbot } from 'isbot';
import { istDate } from '#domain/basics/time.js';
import { heldBack } from '../../plumbing/held-back.js';
import { isUnattended } from '../../plumbing/http/callers.js';
import { networkOf } from '../../plumbing/limits/addresses.js';

// Reached only while the database is down or the server is flooded. Further views go uncounted.
const MOST_NOTED = 100_000;

/** A guest chooses their browser's name, so one address can pass for no more people than this. */
export const GUESTS_PER_ADDRESS = 32;

/** @type {(services: object) => Map<string, { day: string, listingId: string }>} */
export const notedViews = heldBack(() => new Map());

const browserOf = ({ headers }) => headers['user-agent'] ?? '';

function guestOf(request) {
  const [byte] = createHash('sha256').update(browserOf(request)).digest();
  return `${networkOf(request.ip)} ${byte % GUESTS_PER_ADDRESS}`;
}

function note(services, request, { id, status }, isPerson) {
  const noted = notedViews(services);
  if (status !== 'live' || isUnattended(request) || noted.size >= MOST_NOTED) return;
  if (!isPerson(browserOf(request))) return;
  const day = istDate(services.clock.now());
  noted.set(`${day} ${id} ${request.user?.id ?? guestOf(request)}`, { day, listingId: id });
}

/** Notes that the app has opened a listing. */
export function noteAppView(services, request, listing) {
  const { user } = request;
  if (user && (user.isStaff || user.id === listing.ownerId)) return;
  // A phone's app goes by the name of its HTTP library, which `isbot` takes for a crawler. A crawler
  // that runs the web app does so in a browser.
  const isCrawler = (browser) => browser.startsWith('Mozilla/') && isbot(browser);
  note(services, request, listing, (browser) => user || !isCrawler(browser));
}

/** Notes that a browser has opened a listing's public page. */
export const notePageView = (services, request, listing) =>
  note(services, request, listing, (browser) => browser && !isbot(browser));
