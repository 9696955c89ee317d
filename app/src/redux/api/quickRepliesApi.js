import { addEndpoints } from './api';

const url = '/me/quick-replies';

export const quickRepliesApi = addEndpoints(['QuickReply'], (build) => ({
  quickReplies: build.query({
    query: () => url,
    providesTags: ['QuickReply'],
    extraOptions: { keepOffline: 1 },
  }),
  keepQuickReply: build.mutation({
    query: (text) => ({ method: 'POST', url, data: { text } }),
    invalidatesTags: ['QuickReply'],
  }),
  removeQuickReply: build.mutation({
    query: (id) => ({ method: 'DELETE', url: `${url}/${id}` }),
    invalidatesTags: ['QuickReply'],
  }),
}));

export const { useKeepQuickReplyMutation, useQuickRepliesQuery, useRemoveQuickReplyMutation } =
  quickRepliesApi;
