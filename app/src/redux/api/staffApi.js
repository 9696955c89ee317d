import { addEndpoints, pagedList } from './api';

const providesTags = ['StaffQueue'];

export const staffApi = addEndpoints([], (build) => ({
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
}));

export const { useLazyQueueHeadQuery, useQueueCountsQuery, useStaffActivityInfiniteQuery } =
  staffApi;
