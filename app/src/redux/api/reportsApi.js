import { addEndpoints, pagedList } from './api';
import { LISTING_VIEWS } from './listingsApi';

const providesTags = ['StaffQueue'];

export const {
  useDecideOnReportMutation,
  useLiftSuspensionMutation,
  useReportQuery,
  useReportQueueInfiniteQuery,
  useSendReportMutation,
  useSuspensionsInfiniteQuery,
} = addEndpoints([], (build) => ({
  sendReport: build.mutation({
    query: ({ listingId, enquiryId, ...data }) => ({
      method: 'POST',
      url: enquiryId ? `/enquiries/${enquiryId}/reports` : `/listings/${listingId}/reports`,
      data,
    }),
    invalidatesTags: ['StaffQueue'],
  }),
  reportQueue: pagedList(build, {
    query: (params) => ({ url: '/staff/reports', params }),
    providesTags,
  }),
  report: build.query({ query: (id) => `/staff/reports/${id}`, providesTags }),
  decideOnReport: build.mutation({
    query: ({ id, move, data }) => ({ method: 'POST', url: `/staff/reports/${id}/${move}`, data }),
    invalidatesTags: LISTING_VIEWS,
  }),
  suspensions: pagedList(build, { query: () => ({ url: '/staff/suspensions' }), providesTags }),
  liftSuspension: build.mutation({
    query: (userId) => ({ method: 'DELETE', url: `/staff/suspensions/${userId}` }),
    invalidatesTags: ['StaffQueue'],
  }),
}));
