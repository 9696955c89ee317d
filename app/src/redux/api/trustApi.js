import { MINUTE } from '#domain/basics/time.js';
import { uploadForm } from '../../services/uploadForm';
import { addEndpoints, pagedList } from './api';
import { LISTING_VIEWS } from './listingsApi';

const trustApi = addEndpoints([], (build) => {
  const write = (query) => build.mutation({ query, invalidatesTags: LISTING_VIEWS });
  const ofListing = (part) =>
    build.query({ query: (id) => `/listings/${id}/${part}`, providesTags: ['Listing'] });
  return {
    listingPaper: ofListing('paper'),
    addPaper: build.mutation({
      queryFn: async ({ listingId, kind, file }, api, options, request) =>
        request({
          method: 'POST',
          url: `/listings/${listingId}/paper`,
          params: { kind },
          data: await uploadForm(file),
          timeout: 3 * MINUTE,
        }),
      invalidatesTags: ['Listing', 'StaffQueue'],
    }),
    withdrawPaper: write((id) => ({ method: 'DELETE', url: `/listings/${id}/paper` })),
    paperQueue: pagedList(build, {
      query: (params) => ({ url: '/staff/papers', params }),
      providesTags: ['StaffQueue'],
    }),
    staffPaper: build.query({ query: (id) => `/staff/papers/${id}`, providesTags: ['StaffQueue'] }),
    decideOnPaper: write(({ id, move, ...data }) => ({
      method: 'POST',
      url: `/staff/papers/${id}/${move}`,
      data,
    })),

    placeSuggestion: ofListing('suggestion'),
    suggestPlace: write(({ id, ...data }) => ({
      method: 'PUT',
      url: `/staff/listings/${id}/suggestion`,
      data,
    })),
    answerSuggestion: write(({ id, move, ...data }) => ({
      method: 'POST',
      url: `/listings/${id}/suggestion/${move}`,
      data,
    })),

    lookUp: build.mutation({ query: (data) => ({ method: 'POST', url: '/staff/look-ups', data }) }),
    foundPerson: build.query({ query: (id) => `/staff/look-ups/${id}`, keepUnusedDataFor: 0 }),
    foundItems: pagedList(build, {
      query: ({ id, list }) => ({ url: `/staff/look-ups/${id}/items`, params: { list, limit: 5 } }),
      keepUnusedDataFor: 0,
    }),
  };
});

export const {
  useAddPaperMutation,
  useAnswerSuggestionMutation,
  useDecideOnPaperMutation,
  useFoundItemsInfiniteQuery,
  useFoundPersonQuery,
  useListingPaperQuery,
  useLookUpMutation,
  usePaperQueueInfiniteQuery,
  usePlaceSuggestionQuery,
  useStaffPaperQuery,
  useSuggestPlaceMutation,
  useWithdrawPaperMutation,
} = trustApi;
