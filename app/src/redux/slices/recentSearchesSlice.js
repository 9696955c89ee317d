import { createSlice } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

export const MAX_RECENT_SEARCHES = 6;

const isSameSearch = (one, other) => shallowEqual({ ...one, sort: '' }, { ...other, sort: '' });

/** The latest searches, newest first, each as the strings of its query. */
export const recentSearchesSlice = createSlice({
  name: 'recentSearches',
  initialState: { searches: [] },
  reducers: {
    searched(state, { payload: search }) {
      const others = state.searches.filter((other) => !isSameSearch(search, other));
      state.searches = [search, ...others].slice(0, MAX_RECENT_SEARCHES);
    },
    recentSearchesCleared(state) {
      state.searches = [];
    },
  },
  selectors: { selectRecentSearches: (state) => state.searches },
});

export const { recentSearchesCleared, searched } = recentSearchesSlice.actions;
export const { selectRecentSearches } = recentSearchesSlice.selectors;
