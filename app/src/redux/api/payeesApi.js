import { addEndpoints, pagedList } from './api';
import { keyedPost } from './keyedPost';
import { CHANGE_TAGS } from './waitingChangesApi';

const reads = { providesTags: ['Payee'] };
const writes = { invalidatesTags: (result) => (result ? ['Payee'] : []) };
const writesUpiId = { invalidatesTags: (result) => (result ? [...CHANGE_TAGS, 'Tenancy'] : []) };

export const payeesApi = addEndpoints([], (build) => ({
  payees: pagedList(build, {
    query: () => ({ url: '/payees' }),
    ...reads,
    extraOptions: { keepOffline: 1 },
  }),
  payee: build.query({ query: (id) => `/payees/${id}` }),
  savePayee: build.mutation({
    query: (data) => keyedPost('/payees', data),
    ...writes,
  }),
  removePayee: build.mutation({
    query: (id) => ({ method: 'DELETE', url: `/payees/${id}` }),
    ...writes,
  }),
  bank: build.query({ query: (code) => `/banks/${code}` }),
  listingPayee: build.query({
    query: ({ listingId, category }) => ({
      url: `/listings/${listingId}/payee`,
      params: { category },
    }),
    transformResponse: ({ account, ...rest }) => ({
      ...rest,
      account: account && { ...account, isPayoutAccount: true },
    }),
    ...reads,
  }),
  payoutAccount: build.query({
    query: () => '/me/payout-account',
    ...reads,
    extraOptions: { keepOffline: 1 },
  }),
  setPayoutAccount: build.mutation({
    query: (data) => ({ method: 'PUT', url: '/me/payout-account', data }),
    invalidatesTags: (result) => (result ? CHANGE_TAGS : []),
  }),
  upiId: build.query({ query: () => '/me/upi-id', ...reads, extraOptions: { keepOffline: 1 } }),
  setUpiId: build.mutation({
    query: (data) => ({ method: 'PUT', url: '/me/upi-id', data }),
    ...writesUpiId,
  }),
  removeUpiId: build.mutation({
    query: () => ({ method: 'DELETE', url: '/me/upi-id' }),
    ...writesUpiId,
  }),
  pausePayments: build.mutation({
    query: (isPaused) => ({
      method: 'POST',
      url: `/me/payout-account/${isPaused ? 'pause' : 'resume'}`,
    }),
    ...writes,
  }),
}));

export const {
  useBankQuery,
  useListingPayeeQuery,
  usePausePaymentsMutation,
  usePayeeQuery,
  usePayeesInfiniteQuery,
  usePayoutAccountQuery,
  useRemovePayeeMutation,
  useRemoveUpiIdMutation,
  useSavePayeeMutation,
  useSetPayoutAccountMutation,
  useSetUpiIdMutation,
  useUpiIdQuery,
} = payeesApi;
