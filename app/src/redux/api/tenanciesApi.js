import { addEndpoints, pagedList } from './api';
import { keyedPost } from './keyedPost';

// A payment that settles or is refunded changes its tenancy's book.
const providesTags = ['Tenancy', 'Payment'];
const keptOffline = (keepOffline) => ({ providesTags, extraOptions: { keepOffline } });

const tenanciesApi = addEndpoints([], (build) => {
  const write = (query) => build.mutation({ query, invalidatesTags: ['Tenancy'] });
  return {
    tenancies: pagedList(build, {
      query: (role) => ({ url: '/tenancies', params: { role } }),
      ...keptOffline(2),
    }),
    lettings: pagedList(build, {
      query: (only) => ({ url: '/tenancies', params: { role: 'landlord', only } }),
      providesTags,
    }),
    tenancy: build.query({ query: (id) => `/tenancies/${id}`, ...keptOffline(5) }),
    rentAgenda: build.query({ query: () => '/me/rent-agenda', ...keptOffline(1) }),
    rentRoll: build.query({ query: () => '/me/rent-roll', ...keptOffline(1) }),
    unconfirmedEntries: build.query({ query: () => '/me/unconfirmed-entries', providesTags }),
    receiptYears: build.query({ query: (id) => `/tenancies/${id}/receipt-years`, providesTags }),
    rentPayee: build.query({ query: (id) => `/tenancies/${id}/payee`, providesTags }),
    createTenancy: write((data) => keyedPost('/tenancies', data)),
    startTenancy: write(({ id, ...data }) => ({
      method: 'POST',
      url: `/agreements/${id}/tenancy`,
      data,
    })),
    actOnTenancy: write(({ id, path, method = 'POST', key, data }) => ({
      ...keyedPost(`/tenancies/${id}/${path}`, { key, ...data }),
      method,
    })),
    deleteTenancy: write((id) => ({ method: 'DELETE', url: `/tenancies/${id}` })),
  };
});

export const {
  useActOnTenancyMutation,
  useCreateTenancyMutation,
  useDeleteTenancyMutation,
  useLettingsInfiniteQuery,
  useReceiptYearsQuery,
  useRentAgendaQuery,
  useRentPayeeQuery,
  useRentRollQuery,
  useStartTenancyMutation,
  useTenanciesInfiniteQuery,
  useTenancyQuery,
  useUnconfirmedEntriesQuery,
} = tenanciesApi;
