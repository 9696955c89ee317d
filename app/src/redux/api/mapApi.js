import { addEndpoints, pagedList } from './api';

export const { useSpotListingsInfiniteQuery } = addEndpoints([], (build) => ({
  // Apart from `search`, so that tapping pins pushes no recent search out of the offline cache.
  spotListings: pagedList(build, {
    query: (params) => ({ url: '/listings', params }),
    providesTags: ['Search'],
  }),
}));
