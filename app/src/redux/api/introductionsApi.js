import { addEndpoints } from './api';

const SAVED = '/me/introduction';
const sentIn = (enquiryId) => `/enquiries/${enquiryId}/introduction`;

export const introductionsApi = addEndpoints(['Introduction'], (build) => ({
  introduction: build.query({
    query: () => SAVED,
    providesTags: ['Introduction'],
    extraOptions: { keepOffline: 1 },
  }),
  saveIntroduction: build.mutation({
    query: (data) => ({ method: 'PUT', url: SAVED, data }),
    invalidatesTags: ['Introduction', 'Enquiry'],
  }),
  deleteIntroduction: build.mutation({
    query: () => ({ method: 'DELETE', url: SAVED }),
    invalidatesTags: ['Introduction', 'Enquiry'],
  }),
  sendIntroduction: build.mutation({
    query: ({ enquiryId, ...data }) => ({ method: 'PUT', url: sentIn(enquiryId), data }),
    invalidatesTags: ['Enquiry'],
  }),
  withdrawIntroduction: build.mutation({
    query: (enquiryId) => ({ method: 'DELETE', url: sentIn(enquiryId) }),
    invalidatesTags: ['Enquiry'],
  }),
}));

export const {
  useDeleteIntroductionMutation,
  useIntroductionQuery,
  useSaveIntroductionMutation,
  useSendIntroductionMutation,
  useWithdrawIntroductionMutation,
} = introductionsApi;
