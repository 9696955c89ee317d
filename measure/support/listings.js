import { sql } from 'drizzle-orm';
import { queryString } from '#domain/search/filters.js';
import { sampleListingRows } from '../../dev/samples/listing-rows.js';
import { insertListings, listingBatches, ownedBy } from '../../test/support/bulk-listings.js';
import { randomSearchLike } from '../../test/support/random-search.js';

const WISHES = [...sampleListingRows({ seed: 'wishes', count: 5000 })];

/** Fills a benchmark's server with such listings, then vacuums it. */
export async function fillListings(server, count, seed) {
  const { user } = await server.signIn();
  for (const rows of listingBatches({ seed, count, now: await server.now() })) {
    await insertListings(server.db, 'listings', ownedBy(user, rows));
  }
  await server.db.execute(sql`vacuum analyze`);
}

/**
 * A search over such listings, with a random mix of filters and sorts.
 * @param {string} [kind] One of `SEARCH_KINDS`.
 * @returns {Record<string, string | string[]>} The strings of its query.
 */
export const randomQuery = (random, kind) =>
  randomSearchLike(random, random.pick(WISHES), kind && [kind]);

/** The same, ready to follow `/listings?`. */
export const randomSearch = (random) => queryString(randomQuery(random));
