import { isBeingViewed } from '../../services/viewing';
import { UNATTENDED, addEndpoints, pagedList } from './api';
import { keyedPost } from './keyedPost';

/** Everything that can show a listing. */
export const LISTING_VIEWS = [
  'Listing',
  'MyListings',
  'Search',
  'Shortlist',
  'Enquiry',
  'StaffQueue',
];

const listingsApi = addEndpoints([], (build) => {
  const write = (query) => build.mutation({ query, invalidatesTags: LISTING_VIEWS });
  return {
    listing: build.query({
      query: (id) => ({ url: `/listings/${id}`, ...(!isBeingViewed(id) && UNATTENDED) }),
      providesTags: ['Listing'],
      extraOptions: { keepOffline: 30 },
    }),
    myListings: pagedList(build, {
      query: (status) => ({ url: '/me/listings', params: { status } }),
      providesTags: ['MyListings'],
      extraOptions: { keepOffline: 5 },
    }),
    myListingCounts: build.query({
      query: () => '/me/listings/counts',
      providesTags: ['MyListings'],
      extraOptions: { keepOffline: 1 },
    }),
    openWebQuestion: build.query({
      query: () => '/me/listings/open-web',
      providesTags: ['MyListings'],
    }),
    answerOpenWeb: write((isPublic) => ({
      method: 'POST',
      url: '/me/listings/open-web',
      data: { isPublic },
    })),
    nearbySocieties: build.query({ query: (params) => ({ url: '/societies', params }) }),
    namedSocieties: build.query({ query: (params) => ({ url: '/societies/suggestions', params }) }),
    createListing: write((data) => keyedPost('/listings', data)),
    changeListing: write(({ id, ...data }) => ({ method: 'PATCH', url: `/listings/${id}`, data })),
    submitListing: write(({ id, ...data }) => ({
      method: 'POST',
      url: `/listings/${id}/submit`,
      data,
    })),
    closeListing: write((id) => ({ method: 'POST', url: `/listings/${id}/close` })),
    confirmListing: write((id) => ({ method: 'POST', url: `/listings/${id}/confirm` })),
    deleteListing: write((id) => ({ method: 'DELETE', url: `/listings/${id}` })),
  };
});

export const {
  useAnswerOpenWebMutation,
  useChangeListingMutation,
  useCloseListingMutation,
  useConfirmListingMutation,
  useCreateListingMutation,
  useDeleteListingMutation,
  useListingQuery,
  useMyListingCountsQuery,
  useMyListingsInfiniteQuery,
  useNamedSocietiesQuery,
  useNearbySocietiesQuery,
  useOpenWebQuestionQuery,
  useSubmitListingMutation,
} = listingsApi;
