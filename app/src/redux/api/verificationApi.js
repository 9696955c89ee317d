import { addEndpoints, pagedList } from './api';
import { LISTING_VIEWS } from './listingsApi';

const verificationApi = addEndpoints([], (build) => ({
  listingQueue: pagedList(build, {
    query: (params) => ({ url: '/staff/listings', params }),
    providesTags: ['StaffQueue'],
  }),
  listingReview: build.query({
    query: (id) => `/staff/listings/${id}`,
    providesTags: ['StaffQueue'],
  }),
  listingNeighbours: build.query({
    query: (params) => ({ url: '/staff/listings/neighbours', params }),
    keepUnusedDataFor: 0,
  }),
  // A refusal invalidates too, which is what brings up the new version after a stale decision.
  decideOnListing: build.mutation({
    query: ({ id, move, ...data }) => ({
      method: 'POST',
      url: `/staff/listings/${id}/${move}`,
      data,
    }),
    invalidatesTags: LISTING_VIEWS,
  }),
}));

export const {
  useDecideOnListingMutation,
  useLazyListingNeighboursQuery,
  useListingNeighboursQuery,
  useListingQueueInfiniteQuery,
  useListingReviewQuery,
} = verificationApi;
