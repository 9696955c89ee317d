import { createSlice } from '@reduxjs/toolkit';
import { queryOf, queryString } from '#domain/search/filters.js';

export const MAX_RECENT_SEARCHES = 6;

const inAnyOrder = (search) => queryString(queryOf({ ...search, sort: null }));

/** Whether two searches find the same listings, in whatever order. */
export const isSameSearch = (one, other) => inAnyOrder(one) === inAnyOrder(other);

/**
 * The latest searches that found something, newest first, each as the strings of its query. `last`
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
    searchShown(state, { payload: { search, cityId } }) {
      state.last = { search, cityId };
    },
    recentSearchesCleared: () => ({ searches: [] }),
  },
  selectors: {
    selectRecentSearches: (state) => state.searches,
    selectLastSearch: ({ last }, cityId) =>
      last && last.cityId === cityId ? last.search : undefined,
  },
});

export const { recentSearchesCleared, searchShown, searched } = recentSearchesSlice.actions;
export const { selectLastSearch, selectRecentSearches } = recentSearchesSlice.selectors;
