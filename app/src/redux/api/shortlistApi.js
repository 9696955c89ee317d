import { currentToken } from '../../services/token';
import { copyOutdated } from '../slices/offlineCopiesSlice';
import { addEndpoints, api, pagedList } from './api';
import { abandoned, isWithdrawn } from './request';

// Changes leave one at a time, or a quick second press could overtake the first.
let latestChange = Promise.resolve();

/** Adds an entry, or without one removes it, in case the network goes before the next refresh. */
const keepChange = (listingId, entry) => (dispatch) => {
  const recipes = {
    shortlistedIds: (ids) => ids.filter((id) => id !== listingId).concat(entry ? listingId : []),
    shortlist({ pages }) {
      for (const page of pages)
        page.items = page.items.filter((item) => item.listingId !== listingId);
      if (entry) pages[0].items.unshift(entry);
    },
  };
  for (const [endpointName, recipe] of Object.entries(recipes)) {
    dispatch(api.util.updateQueryData(endpointName, undefined, recipe));
    dispatch(copyOutdated({ endpointName }));
  }
};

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
  /** Each of the listings, or null for one whose page does not open to this reader. */
  comparedListings: build.query({
    async queryFn(ids, context, options, send) {
      const answers = await Promise.all(ids.map((id) => send(`/listings/${id}`)));
      const failed = answers.find(({ error }) => error && !isWithdrawn(error));
      return failed ?? { data: answers.map(({ data }) => data ?? null) };
    },
    providesTags: ['Listing'],
  }),
  setShortlisted: build.mutation({
    queryFn({ listingId, isShortlisted }, context, options, send) {
      const change = { method: isShortlisted ? 'PUT' : 'DELETE', url: `/shortlist/${listingId}` };
      const token = currentToken();
      latestChange = latestChange.then(() =>
        token === currentToken() ? send(change) : abandoned(),
      );
      return latestChange;
    },
    async onQueryStarted({ listingId, isShortlisted }, { dispatch, queryFulfilled }) {
      const [{ value }] = await Promise.allSettled([queryFulfilled]);
      if (value) dispatch(keepChange(listingId, isShortlisted && value.data));
    },
    invalidatesTags: ['Shortlist'],
  }),
}));

export const {
  useComparedListingsQuery,
  useSetShortlistedMutation,
  useShortlistInfiniteQuery,
  useShortlistedIdsQuery,
} = shortlistApi;
