import { addEndpoints, pagedList } from './api';

/** All that a change makes stale by starting or ending. */
export const CHANGE_TAGS = ['WaitingChange', 'Payee', 'Profile'];

const providesTags = ['WaitingChange'];

const linkPath = (key) => `/stop-links/${encodeURIComponent(key)}`;

const waitingChangesApi = addEndpoints(CHANGE_TAGS, (build) => {
  // After a refusal too, which may mean that the change ended meanwhile.
  const post = (query) =>
    build.mutation({
      query: (arg) => ({ method: 'POST', ...query(arg) }),
      invalidatesTags: [...CHANGE_TAGS, 'StaffQueue'],
    });
  return {
    waitingChanges: build.query({
      query: () => '/me/changes',
      providesTags,
      extraOptions: { keepOffline: 1 },
    }),
    changeNumber: post((data) => ({ url: '/me/number', data })),
    stopChange: post((id) => ({ url: `/me/changes/${id}/stop` })),
    linkedChange: build.query({ query: linkPath, providesTags }),
    stopLinkedChange: post((key) => ({ url: `${linkPath(key)}/stop` })),
    changeQueue: pagedList(build, {
      query: (params) => ({ url: '/staff/changes', params }),
      providesTags: ['StaffQueue'],
    }),
    stopChangeAsStaff: post(({ id, ...data }) => ({ url: `/staff/changes/${id}/stop`, data })),
  };
});

export const {
  useChangeNumberMutation,
  useChangeQueueInfiniteQuery,
  useLinkedChangeQuery,
  useStopChangeAsStaffMutation,
  useStopChangeMutation,
  useStopLinkedChangeMutation,
  useWaitingChangesQuery,
} = waitingChangesApi;
