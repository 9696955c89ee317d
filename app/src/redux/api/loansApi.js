import { addEndpoints, pagedList } from './api';
import { keyedPost } from './keyedPost';

const providesTags = ['Loan'];
const invalidatesTags = ['Loan', 'StaffQueue'];

const loansApi = addEndpoints([], (build) => ({
  loans: pagedList(build, {
    query: () => ({ url: '/loans', params: { limit: 3 } }),
    providesTags,
    extraOptions: { keepOffline: 1 },
  }),
  submitLoan: build.mutation({
    query: (data) => keyedPost('/loans', data),
    invalidatesTags,
  }),
  loanQueue: pagedList(build, {
    query: (params) => ({ url: '/staff/loans', params }),
    providesTags: ['StaffQueue'],
  }),
  staffLoan: build.query({ query: (id) => `/staff/loans/${id}`, providesTags }),
  recordLenderResponse: build.mutation({
    query: ({ id, move, ...data }) => ({ method: 'POST', url: `/staff/loans/${id}/${move}`, data }),
    invalidatesTags,
  }),
}));

export const {
  useLoanQueueInfiniteQuery,
  useLoansInfiniteQuery,
  useRecordLenderResponseMutation,
  useStaffLoanQuery,
  useSubmitLoanMutation,
} = loansApi;
