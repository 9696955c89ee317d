import { addEndpoints } from './api';

export const estimatesApi = addEndpoints([], (build) => ({
  createEstimate: build.mutation({
    query: (data) => ({ method: 'POST', url: '/estimates', data }),
  }),
  marketView: build.query({
    query: ({ amenities, ...params }) => ({
      url: '/market-view',
      params: { ...params, amenities: amenities?.join(',') || undefined },
    }),
    extraOptions: { keepOffline: 30 },
  }),
}));

export const { useCreateEstimateMutation, useMarketViewQuery } = estimatesApi;
