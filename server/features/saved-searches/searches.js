import { and, eq } from 'drizzle-orm';
import { queryOf } from '#domain/search/filters.js';
import { MAX_SAVED_SEARCHES, findSaved } from '#domain/search/saved.js';
import { lockName } from '../../plumbing/db/locks.js';
import { pageOf } from '../../plumbing/db/paging.js';
import { limitReached, notFound } from '../../plumbing/errors.js';
import { withAccountHeld } from '../accounts/hold.js';
import { criteriaOf } from '../search/criteria.js';
import { savedSearches } from './tables.js';

const { id, createdAt, userId } = savedSearches;

const selectSearches = ({ db }) =>
  db.select({ id, createdAt, filters: savedSearches.filters }).from(savedSearches);

/** @param {import('#domain/search/filters.js').Filters} filters */
export const searchColumns = (filters) => ({ ...criteriaOf(filters), filters: queryOf(filters) });

export const listSavedSearches = (services, user, query) =>
  pageOf(selectSearches(services), { where: eq(userId, user.id), by: { createdAt, id } }, query);

/** Saves a search, unless the user already has it. */
export const saveSearch = (services, user, filters) =>
  withAccountHeld(services, user, async (services) => {
    await lockName(services, `saved searches:${user.id}`);
    const earlier = await selectSearches(services).where(eq(userId, user.id));
    const same = findSaved(earlier, queryOf(filters));
    if (same) return { search: same, isNew: false };
    if (earlier.length >= MAX_SAVED_SEARCHES) {
      const message = `You can save ${MAX_SAVED_SEARCHES} searches. Remove one to add another.`;
      throw limitReached('saved_search_limit', message);
    }
    const [search] = await services.db
      .insert(savedSearches)
      .values({ ...searchColumns(filters), userId: user.id, createdAt: services.clock.now() })
      .returning();
    return { search, isNew: true };
  });

export async function removeSavedSearch({ db }, user, searchId) {
  const [search] = await db
    .delete(savedSearches)
    .where(and(eq(userId, user.id), eq(id, searchId)))
    .returning();
  if (!search) throw notFound('saved search');
  return search;
}

export const removeSearchesOf = ({ db }, user) =>
  db.delete(savedSearches).where(eq(userId, user.id));
