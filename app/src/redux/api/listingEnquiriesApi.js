import { MOST_AT_ONCE } from '#domain/enquiries/choosing.js';
import { addEndpoints, pagedList } from './api';

const pathOf = (listingId) => `/listings/${listingId}/enquiries`;

export const listingEnquiriesApi = addEndpoints(['EnquiryList'], (build) => ({
  listingEnquiries: pagedList(build, {
    // The first page is then as many as can be selected together.
    query: ({ listingId, filter }) => ({
      url: pathOf(listingId),
      params: { filter, limit: MOST_AT_ONCE },
    }),
    providesTags: ['Enquiry', 'EnquiryList'],
    extraOptions: { keepOffline: 4 },
  }),
  listingEnquirySummary: build.query({
    query: (listingId) => `${pathOf(listingId)}/summary`,
    providesTags: ['Enquiry', 'Listing'],
    extraOptions: { keepOffline: 4 },
  }),
  /** Its `action` is `mark`, `reply` or `decline`. */
  actOnSeveral: build.mutation({
    query: ({ listingId, action, ...data }) => ({
      method: 'POST',
      url: `${pathOf(listingId)}/${action}`,
      data,
    }),
    invalidatesTags: ['Enquiry'],
  }),
}));

export const {
  useActOnSeveralMutation,
  useListingEnquiriesInfiniteQuery,
  useListingEnquirySummaryQuery,
} = listingEnquiriesApi;
