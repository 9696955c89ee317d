import { MAX_SAVED_SEARCHES } from '#domain/search/saved.js';
import { addEndpoints } from './api';
import { removing, saving } from './collection';

const PATH = '/saved-searches';

export const { useRemoveSavedSearchMutation, useSaveSearchMutation, useSavedSearchesQuery } =
  addEndpoints(['SavedSearch'], (build) => ({
    savedSearches: build.query({
      query: () => ({ url: PATH, params: { limit: MAX_SAVED_SEARCHES } }),
      providesTags: ['SavedSearch'],
      extraOptions: { keepOffline: 1 },
    }),
    saveSearch: build.mutation(saving(PATH, 'SavedSearch')),
    removeSavedSearch: build.mutation(removing(PATH, 'SavedSearch')),
  }));
