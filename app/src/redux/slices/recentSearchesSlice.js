import { createSelector, createSlice } from '@reduxjs/toolkit';
import { queryOf, queryString } from '#domain/search/filters.js';
import { MAX_RECENT_SEARCHES, readWholeSearch } from '#domain/search/for-you.js';

const inAnyOrder = (search) => queryString(queryOf({ ...search, sort: null }));

/** Whether two searches find the same listings, in whatever order. */
export const isSameSearch = (one, other) => inAnyOrder(one) === inAnyOrder(other);

/**
 * The latest searches that found something, newest first, each as the strings of its query. `ranAt`
 * has when their results were last loaded, and is absent from what earlier releases stored. `last`
 * is the one that the Search tab showed last, with the user's own city at the time.
 */
export const recentSearchesSlice = createSlice({
  name: 'recentSearches',
  initialState: { searches: [] },
  reducers: {
    searched(state, { payload: search }) {
      const others = state.searches.filter((other) => !isSameSearch(search, other));
      state.searches = [search, ...others].slice(0, MAX_RECENT_SEARCHES);
    },
    searchRan(state, { payload: { filters, since } }) {
      const times = { ...state.ranAt, [inAnyOrder(filters)]: since };
      const keys = state.searches.map(inAnyOrder);
      state.ranAt = Object.fromEntries(keys.map((key) => [key, times[key]]));
    },
    searchShown(state, { payload: { search, cityId } }) {
      state.last = { search, cityId };
    },
    recentSearchesCleared: () => ({ searches: [] }),
  },
  selectors: {
    /** Those that are still valid, each with the time `since` which its matches are new. */
    selectRecentRuns: createSelector(
      [(state) => state.searches, (state) => state.ranAt],
      (searches, ranAt) =>
        searches
          .filter(readWholeSearch)
          .map((filters) => ({ filters, since: ranAt?.[inAnyOrder(filters)] })),
    ),
    selectLastSearch: ({ last }, cityId) =>
      last && last.cityId === cityId ? last.search : undefined,
  },
});

export const { recentSearchesCleared, searchRan, searchShown, searched } =
  recentSearchesSlice.actions;
export const { selectLastSearch, selectRecentRuns } = recentSearchesSlice.selectors;
