import { and, gt, inArray, ne } from 'drizzle-orm';
import { later } from '#domain/basics/time.js';
import { queryOf } from '#domain/search/filters.js';
import { FOR_YOU, inTurns, readWholeSearch } from '#domain/search/for-you.js';
import { findSaved } from '#domain/search/saved.js';
import { listings } from '../listings/tables.js';
import { listSavedSearches } from '../saved-searches/searches.js';
import { resultsJson } from '../search/results.js';

/** As a list of one, or of none if its filters are no longer a search. */
function readable(filters, since, isSaved) {
  const parsed = readWholeSearch(filters);
  return parsed ? [{ parsed, filters: queryOf(parsed), since: new Date(since), isSaved }] : [];
}

async function searchesOf(services, user, recent) {
  const { items } = await listSavedSearches(services, user, { limit: FOR_YOU.savedSearches });
  const saved = items.flatMap(({ filters, createdAt }) => readable(filters, createdAt, true));
  const unsaved = recent
    .flatMap(({ filters, since }) => readable(filters, since, false))
    .filter(({ filters }) => !findSaved(saved, filters));
  return [...saved, ...unsaved];
}

async function newestCards(services, filters) {
  const page = await resultsJson(services, { ...filters, sort: 'newest', limit: FOR_YOU.sent });
  return JSON.parse(page).items;
}

/** When each was listed, for those that are someone else's and not too old. A card says neither. */
async function listingTimes({ db, clock }, user, cards) {
  const rows = await db
    .select({ id: listings.id, listedAt: listings.listedAt })
    .from(listings)
    .where(
      and(
        inArray(listings.id, [...new Set(cards.map(({ id }) => id))]),
        ne(listings.ownerId, user.id),
        gt(listings.listedAt, later(clock.now(), -FOR_YOU.newForMs)),
      ),
    );
  return new Map(rows.map(({ id, listedAt }) => [id, listedAt]));
}

/**
 * Searches take turns, so that a broad one cannot crowd out the others.
 * @param {{ filters: unknown, since: string }[]} recent
 */
export async function newMatchesFor(services, user, recent) {
  const searches = await searchesOf(services, user, recent);
  const found = [];
  // One at a time, so that a request never holds more than one of the database's connections.
  for (const { parsed } of searches) found.push(await newestCards(services, parsed));

  // A listing is verified when it is listed or later, so most need no looking up.
  const candidates = searches.flatMap(({ since }, index) =>
    found[index].filter(({ verifiedAt }) => new Date(verifiedAt) > since),
  );
  const times = await listingTimes(services, user, candidates);
  const matches = searches.map(({ filters, isSaved, since }, index) =>
    found[index]
      .filter(({ id }) => times.get(id) > since)
      .map((card) => ({ ...card, listedAt: times.get(card.id), search: { filters, isSaved } })),
  );
  return inTurns(matches).slice(0, FOR_YOU.sent);
}
