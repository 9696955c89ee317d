import { addEndpoints, pagedList } from './api';
import { removing, saving } from './collection';

const PATH = '/staff/providers';
const providesTags = ['Provider'];

const providersApi = addEndpoints(['Provider'], (build) => ({
  providers: pagedList(build, { query: (params) => ({ url: PATH, params }), providesTags }),
  // A form starts from this, so it is never taken from the cache.
  provider: build.query({ query: (id) => `${PATH}/${id}`, keepUnusedDataFor: 0 }),
  nearestProviders: build.query({
    query: (bookingId) => `/staff/bookings/${bookingId}/providers`,
    providesTags,
  }),
  saveProvider: build.mutation(saving(PATH, 'Provider')),
  removeProvider: build.mutation(removing(PATH, 'Provider')),
}));

export const {
  useNearestProvidersQuery,
  useProviderQuery,
  useProvidersInfiniteQuery,
  useRemoveProviderMutation,
  useSaveProviderMutation,
} = providersApi;
