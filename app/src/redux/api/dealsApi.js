import { addEndpoints, pagedList } from './api';
import { keyedPost } from './keyedPost';
import { LISTING_VIEWS } from './listingsApi';

const dealsApi = addEndpoints([], (build) => ({
  candidates: pagedList(build, {
    query: (listingId) => ({ url: `/listings/${listingId}/candidates` }),
    providesTags: ['Enquiry'],
  }),
  /** Gives `{ deal }`, which is empty where the user has none for that listing. */
  deal: build.query({
    query: (listingId) => ({ url: '/deals', params: { listingId } }),
    transformResponse: ({ items }) => ({ deal: items[0] }),
    providesTags: ['Enquiry', 'Agreement', 'Tenancy'],
    extraOptions: { keepOffline: 3 },
  }),
  makeDeal: build.mutation({
    query: ({ listingId, ...data }) => ({
      method: 'POST',
      url: `/listings/${listingId}/deal`,
      data,
    }),
    invalidatesTags: LISTING_VIEWS,
  }),
  openDealsBook: build.mutation({
    query: ({ listingId, ...data }) => keyedPost(`/listings/${listingId}/deal/tenancy`, data),
    invalidatesTags: ['Tenancy'],
  }),
  inviteToDealsBook: build.mutation({
    query: (listingId) => ({ method: 'PUT', url: `/listings/${listingId}/deal/invitation` }),
    invalidatesTags: ['Tenancy'],
  }),
}));

export const {
  useCandidatesInfiniteQuery,
  useDealQuery,
  useInviteToDealsBookMutation,
  useMakeDealMutation,
  useOpenDealsBookMutation,
} = dealsApi;
