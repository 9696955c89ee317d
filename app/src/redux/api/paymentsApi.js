import { addEndpoints, pagedList } from './api';
import { keyedPost } from './keyedPost';

const providesTags = ['Payment'];
const keptOffline = (keepOffline) => ({ providesTags, extraOptions: { keepOffline } });

export const paymentsApi = addEndpoints([], (build) => ({
  pay: build.mutation({
    query: (data) => keyedPost('/payments', data),
    // After a refusal too, which may mean that the balance or an owner's account has changed.
    invalidatesTags: ['Payment', 'Payee'],
  }),
  // A query, since asking again changes nothing and should happen by itself on reconnecting.
  closedAttempt: build.query({
    query: (key) => ({ method: 'POST', url: '/payment-attempts/close', data: { key } }),
  }),
  payment: build.query({ query: (id) => `/payments/${id}`, ...keptOffline(30) }),
  payments: pagedList(build, {
    query: ({ category }) => ({ url: '/payments', params: { category } }),
    ...keptOffline(5),
  }),
  received: pagedList(build, { query: () => ({ url: '/me/received' }), ...keptOffline(1) }),
  rewards: pagedList(build, { query: () => ({ url: '/rewards' }), ...keptOffline(1) }),
  staffPayments: pagedList(build, {
    query: (params) => ({ url: '/staff/payments', params }),
    providesTags: ['Payment', 'StaffQueue'],
  }),
  staffPayment: build.query({ query: (id) => `/staff/payments/${id}`, providesTags }),
  refundPayment: build.mutation({
    query: ({ id, ...data }) => ({ method: 'POST', url: `/staff/payments/${id}/refund`, data }),
    invalidatesTags: ['Payment', 'StaffQueue'],
  }),
}));

export const {
  useClosedAttemptQuery,
  usePayMutation,
  usePaymentQuery,
  usePaymentsInfiniteQuery,
  useReceivedInfiniteQuery,
  useRefundPaymentMutation,
  useRewardsInfiniteQuery,
  useStaffPaymentsInfiniteQuery,
} = paymentsApi;

/** The cashback balance, or nothing until it is known. */
export const useCashbackBalance = () => useRewardsInfiniteQuery().data?.pages[0].balance;
