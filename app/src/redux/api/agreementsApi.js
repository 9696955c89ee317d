import { MINUTE } from '#domain/basics/time.js';
import { uploadForm } from '../../services/uploadForm';
import { addEndpoints, pagedList } from './api';
import { keyedPost } from './keyedPost';

const agreementsApi = addEndpoints([], (build) => {
  const invalidatesTags = ['Agreement', 'StaffQueue'];
  const write = (query) => build.mutation({ query, invalidatesTags });
  const staffWrite = (action, method = 'POST') =>
    write(({ id, ...data }) => ({ method, url: `/staff/agreements/${id}/${action}`, data }));
  return {
    agreements: pagedList(build, {
      query: () => ({ url: '/agreements' }),
      providesTags: ['Agreement'],
      extraOptions: { keepOffline: 1 },
    }),
    agreement: build.query({
      query: (id) => `/agreements/${id}`,
      providesTags: ['Agreement'],
      extraOptions: { keepOffline: 5 },
    }),
    requestAgreement: write((data) => keyedPost('/agreements', data)),
    cancelAgreement: write(({ id, ...data }) => ({
      method: 'POST',
      url: `/agreements/${id}/cancel`,
      data,
    })),
    agreementQueue: pagedList(build, {
      query: (params) => ({ url: '/staff/agreements', params }),
      providesTags: ['StaffQueue'],
    }),
    takeUpAgreement: staffWrite('take-up'),
    correctAgreement: staffWrite('details', 'PUT'),
    deliverDraft: staffWrite('deliver'),
    turnDownAgreement: staffWrite('cancel'),
    uploadAgreement: build.mutation({
      queryFn: async ({ id, version, file }, api, options, request) =>
        request({
          method: 'POST',
          url: `/staff/agreements/${id}/pdf`,
          params: { version },
          data: await uploadForm(file),
          timeout: 2 * MINUTE,
        }),
      invalidatesTags,
    }),
  };
});

export const {
  useAgreementQuery,
  useAgreementQueueInfiniteQuery,
  useAgreementsInfiniteQuery,
  useCancelAgreementMutation,
  useCorrectAgreementMutation,
  useDeliverDraftMutation,
  useRequestAgreementMutation,
  useTakeUpAgreementMutation,
  useTurnDownAgreementMutation,
  useUploadAgreementMutation,
} = agreementsApi;
