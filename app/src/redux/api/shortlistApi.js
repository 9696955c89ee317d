import { addEndpoints, pagedList } from './api';

// Changes leave one at a time, or a quick second press could overtake the first.
let latestChange = Promise.resolve();

export const shortlistApi = addEndpoints([], (build) => ({
  shortlist: pagedList(build, {
    query: () => ({ url: '/shortlist', params: { limit: 100 } }),
    providesTags: ['Shortlist'],
    extraOptions: { keepOffline: 1 },
  }),
  shortlistedIds: build.query({
    query: () => '/shortlist/ids',
    transformResponse: ({ listingIds }) => listingIds,
    providesTags: ['Shortlist'],
    extraOptions: { keepOffline: 1 },
  }),
  setShortlisted: build.mutation({
    queryFn({ listingId, isShortlisted }, context, options, send) {
      const method = isShortlisted ? 'PUT' : 'DELETE';
      latestChange = latestChange.then(() => send({ method, url: `/shortlist/${listingId}` }));
      return latestChange;
    },
    async onQueryStarted({ listingId, isShortlisted }, { dispatch, queryFulfilled }) {
      const [{ value }] = await Promise.allSettled([queryFulfilled]);
      if (!value) return;
      const changed = (ids) =>
        isShortlisted ? [...ids, listingId] : ids.filter((id) => id !== listingId);
      dispatch(shortlistApi.util.updateQueryData('shortlistedIds', undefined, changed));
    },
    invalidatesTags: ['Shortlist'],
  }),
}));

export const { useSetShortlistedMutation, useShortlistInfiniteQuery, useShortlistedIdsQuery } =
  shortlistApi;
