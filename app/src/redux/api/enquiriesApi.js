import { joinMessages } from '#domain/enquiries/messages.js';
import { unsentRemoved } from '../slices/outboxSlice';
import { addEndpoints, pagedList } from './api';
import { keyedPost } from './keyedPost';

const EARLIER_PAGE_SIZE = 50;

const post = (url, data) => ({ method: 'POST', url, data });

/** An answer may be older than live events that overtook it, and lacks the earlier messages. */
function mergeThread(known, fresh) {
  Object.assign(known, fresh, {
    messages: joinMessages(fresh.messages, known.messages),
    seekerReadUpTo: Math.max(known.seekerReadUpTo, fresh.seekerReadUpTo),
    ownerReadUpTo: Math.max(known.ownerReadUpTo, fresh.ownerReadUpTo),
  });
}

// `EnquiryList` lets a read mark refresh rows and badges without fetching its thread again.
export const enquiriesApi = addEndpoints(['EnquiryList', 'Contacted'], (build) => ({
  enquiries: pagedList(build, {
    query: (box) => ({ url: '/enquiries', params: { box } }),
    providesTags: ['Enquiry', 'EnquiryList'],
    extraOptions: { keepOffline: 2 },
  }),
  enquirySummary: build.query({
    query: () => '/enquiries/summary',
    providesTags: ['Enquiry', 'EnquiryList'],
    extraOptions: { keepOffline: 1 },
  }),
  /** The user's own enquiries by their listings. MainTabs keeps it loaded, so no card asks. */
  contacted: build.query({
    query: () => '/enquiries/contacted',
    transformResponse: ({ items }) =>
      Object.fromEntries(items.map(({ listingId, enquiryId }) => [listingId, enquiryId])),
    providesTags: ['Contacted'],
    extraOptions: { keepOffline: 1 },
  }),
  enquiry: build.query({
    query: (id) => `/enquiries/${id}`,
    merge: mergeThread,
    providesTags: ['Enquiry'],
    extraOptions: { keepOffline: 20 },
  }),
  acceptedOffers: build.query({
    query: (listingId) => ({ url: '/offers', params: { listingId } }),
    providesTags: ['Enquiry'],
  }),
  loadEarlierMessages: build.mutation({
    query: ({ id, before }) => ({
      url: `/enquiries/${id}/messages`,
      params: { before, limit: EARLIER_PAGE_SIZE },
    }),
    async onQueryStarted({ id }, { dispatch, queryFulfilled }) {
      const [{ value }] = await Promise.allSettled([queryFulfilled]);
      if (value) dispatch(addToThread(id, value.data.items));
    },
  }),
  openEnquiry: build.mutation({
    query: ({ listingId, text }) => post(`/listings/${listingId}/enquiries`, { text }),
    invalidatesTags: ['Enquiry', 'Contacted'],
  }),
  revealPhone: build.mutation({
    query: (listingId) => post(`/listings/${listingId}/reveal-phone`),
    // The listing now shows its street address.
    invalidatesTags: ['Enquiry', 'Listing'],
  }),
  sendMessage: build.mutation({
    query: ({ enquiryId, text, clientId }) =>
      post(`/enquiries/${enquiryId}/messages`, { text, clientId }),
    invalidatesTags: (message, failure) => (failure?.status === 409 ? ['Enquiry'] : []),
  }),
  markEnquiryRead: build.mutation({
    query: ({ id, upTo }) => post(`/enquiries/${id}/read`, { upTo }),
    invalidatesTags: ['EnquiryList', 'Notification'],
  }),
  actOnEnquiry: build.mutation({
    query: ({ id, action }) => post(`/enquiries/${id}/${action}`),
    invalidatesTags: ['Enquiry'],
  }),
  propose: build.mutation({
    query: ({ enquiryId, kind, key, terms }) =>
      keyedPost(`/enquiries/${enquiryId}/${kind}s`, { key, ...terms }),
    invalidatesTags: ['Enquiry'],
  }),
  answerProposal: build.mutation({
    query: ({ kind, id, move }) => post(`/${kind}s/${id}/${move}`),
    invalidatesTags: ['Enquiry'],
  }),
}));

const selectContacted = enquiriesApi.endpoints.contacted.select();

/** The id of the user's enquiry about a listing, if they have made one. */
export const selectEnquiryId = (state, listingId) => selectContacted(state).data?.[listingId];

const addToThread = (enquiryId, messages) =>
  enquiriesApi.util.updateQueryData('enquiry', enquiryId, (thread) => {
    thread.messages = joinMessages(messages, thread.messages);
  });

/** Shows a stored message at once. The refresh brings what else it changed, and the offline copy. */
export const showMessage = (enquiryId, message) => (dispatch, getState) => {
  const thread = enquiriesApi.endpoints.enquiry.select(enquiryId)(getState()).data;
  const followsOn = thread && message.number <= (thread.messages.at(-1)?.number ?? 0) + 1;
  if (followsOn) dispatch(addToThread(enquiryId, [message]));
  dispatch(unsentRemoved(message.clientId));
  dispatch(enquiriesApi.util.invalidateTags(['Enquiry']));
};

export const showReadMark = ({ enquiryId, side, upTo }) =>
  enquiriesApi.util.updateQueryData('enquiry', enquiryId, (thread) => {
    thread[`${side}ReadUpTo`] = upTo;
  });

export const {
  useAcceptedOffersQuery,
  useActOnEnquiryMutation,
  useAnswerProposalMutation,
  useContactedQuery,
  useEnquiriesInfiniteQuery,
  useEnquiryQuery,
  useEnquirySummaryQuery,
  useLoadEarlierMessagesMutation,
  useMarkEnquiryReadMutation,
  useOpenEnquiryMutation,
  useProposeMutation,
  useRevealPhoneMutation,
} = enquiriesApi;
