import { addEndpoints, pagedList } from './api';
import { LISTING_VIEWS } from './listingsApi';

const providesTags = ['StaffQueue'];

export const {
  useAllReportsInfiniteQuery,
  useDismissReportMutation,
  useLiftSuspensionMutation,
  useListingStandingQuery,
  usePenaliseMutation,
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
  allReports: pagedList(build, {
    query: (params) => ({ url: '/staff/reports/all', params }),
    providesTags,
  }),
  listingStanding: build.query({ query: (id) => `/staff/listings/${id}/standing`, providesTags }),
  dismissReport: build.mutation({
    query: (id) => ({ method: 'POST', url: `/staff/reports/${id}/dismiss` }),
    invalidatesTags: ['StaffQueue'],
  }),
  penalise: build.mutation({
    query: ({ kind, id, move, data }) => ({
      method: 'POST',
      url: `/staff/${kind}/${id}/${move}`,
      data,
    }),
    invalidatesTags: LISTING_VIEWS,
  }),
  suspensions: pagedList(build, { query: () => ({ url: '/staff/suspensions' }), providesTags }),
  liftSuspension: build.mutation({
    query: (userId) => ({ method: 'DELETE', url: `/staff/suspensions/${userId}` }),
    invalidatesTags: ['StaffQueue'],
  }),
}));
