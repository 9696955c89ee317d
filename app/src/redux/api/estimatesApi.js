import { addEndpoints } from './api';

export const estimatesApi = addEndpoints([], (build) => ({
  createEstimate: build.mutation({
    query: (data) => ({ method: 'POST', url: '/estimates', data }),
  }),
  marketView: build.query({
    query: (params) => ({ url: '/market-view', params }),
    extraOptions: { keepOffline: 30 },
  }),
}));

export const { useCreateEstimateMutation, useMarketViewQuery } = estimatesApi;
