import { addEndpoints } from './api';

export const { useEmptySearchesQuery, useFiguresQuery, useListingStatsQuery, useOwnerCardQuery } =
  addEndpoints([], (build) => ({
    listingStats: build.query({
      query: (id) => `/listings/${id}/stats`,
      providesTags: ['MyListings'],
    }),
    ownerCard: build.query({ query: (id) => `/listings/${id}/owner` }),
    figures: build.query({ query: (params) => ({ url: '/staff/figures', params }) }),
    emptySearches: build.query({ query: (params) => ({ url: '/staff/empty-searches', params }) }),
  }));
