import { addEndpoints, pagedList } from './api';

const providesTags = ['StaffQueue'];

export const staffApi = addEndpoints(['Claims'], (build) => ({
  queueCounts: build.query({
    query: (params) => ({ url: '/staff/queues', params }),
    providesTags,
  }),
  queueHead: build.query({
    query: ({ queue, ...params }) => ({ url: `/staff/${queue}`, params }),
    keepUnusedDataFor: 0,
  }),
  staffActivity: pagedList(build, {
    query: (params) => ({ url: '/staff/activity', params }),
    providesTags,
  }),
  claims: build.query({
    query: () => ({ url: '/staff/claims', params: { limit: 100 } }),
    providesTags: ['StaffQueue', 'Claims'],
  }),
  claimItem: build.mutation({
    query: ({ id, takeOver }) => ({
      method: 'PUT',
      url: `/staff/claims/${id}`,
      data: { takeOver },
    }),
    invalidatesTags: ['Claims'],
  }),
  releaseItem: build.mutation({
    query: (id) => ({ method: 'DELETE', url: `/staff/claims/${id}` }),
  }),
}));

export const {
  useClaimItemMutation,
  useClaimsQuery,
  useLazyQueueHeadQuery,
  useQueueCountsQuery,
  useReleaseItemMutation,
  useStaffActivityInfiniteQuery,
} = staffApi;
