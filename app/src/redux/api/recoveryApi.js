import { addEndpoints, pagedList } from './api';

const providesTags = ['StaffQueue'];
const invalidatesTags = providesTags;

export const {
  useClearNumberMutation,
  useDecideRecoveryMutation,
  useNumberQuery,
  useProposeRecoveryMutation,
  useRecoveryQuery,
  useRecoveryQueueInfiniteQuery,
} = addEndpoints([], (build) => ({
  recoveryQueue: pagedList(build, {
    query: (params) => ({ url: '/staff/recoveries', params }),
    providesTags,
  }),
  recovery: build.query({ query: (id) => `/staff/recoveries/${id}`, providesTags }),
  proposeRecovery: build.mutation({
    query: (data) => ({ method: 'POST', url: '/staff/recoveries', data }),
    invalidatesTags,
  }),
  decideRecovery: build.mutation({
    query: ({ id, move, ...data }) => ({
      method: 'POST',
      url: `/staff/recoveries/${id}/${move}`,
      data,
    }),
    invalidatesTags,
  }),
  number: build.query({
    query: (phone) => ({ url: '/staff/numbers', params: { phone } }),
    providesTags,
  }),
  clearNumber: build.mutation({
    query: (data) => ({ method: 'POST', url: '/staff/numbers/clear', data }),
    invalidatesTags,
  }),
}));
