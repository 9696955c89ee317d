import { forgetHelpKey, heldHelpKeys, keepHelpKey } from '../../services/helpKeys';
import { addEndpoints, pagedList } from './api';
import { keyedPost } from './keyedPost';

const providesTags = ['Help'];
const invalidatesTags = ['Help', 'StaffQueue'];

const heldKeyOf = async (id) => (await heldHelpKeys()).find((held) => held.id === id);

/** A call about one conversation, with its key if this device holds one. */
async function callAbout(id, send, { path = '', ...config } = {}) {
  const held = await heldKeyOf(id);
  const headers = held && { 'Help-Key': held.key };
  const { data, error } = await send({ ...config, url: `/help/${id}${path}`, headers });
  return error ? { error } : { data: { ...data, isHeldHere: Boolean(held) } };
}

const helpApi = addEndpoints([], (build) => ({
  ownHelp: pagedList(build, {
    query: () => ({ url: '/help', params: { limit: 3 } }),
    providesTags,
  }),
  heldHelp: build.query({
    async queryFn(_, __, ___, send) {
      const held = await heldHelpKeys();
      const answers = await Promise.all(held.map(({ id }) => callAbout(id, send)));
      const failed = answers.find(({ error }) => error && error.status !== 404);
      return failed ?? { data: answers.flatMap(({ data }) => data ?? []) };
    },
    providesTags,
  }),
  helpConversation: build.query({
    queryFn: (id, _, __, send) => callAbout(id, send),
    providesTags,
  }),
  askForHelp: build.mutation({
    async queryFn(request, _, __, send) {
      const { data, error } = await send(keyedPost('/help', request));
      if (data?.key) await keepHelpKey(data);
      return error ? { error } : { data: { id: data.id } };
    },
    invalidatesTags,
  }),
  writeToHelp: build.mutation({
    queryFn: ({ id, text }, _, __, send) =>
      callAbout(id, send, { method: 'POST', path: '/messages', data: { text } }),
    invalidatesTags,
  }),
  closeOwnHelp: build.mutation({
    queryFn: (id, _, __, send) => callAbout(id, send, { method: 'POST', path: '/close' }),
    invalidatesTags,
  }),
  forgetHelp: build.mutation({
    async queryFn(id) {
      const held = await heldKeyOf(id);
      if (held) await forgetHelpKey(held);
      return { data: {} };
    },
    invalidatesTags: providesTags,
  }),
  helpQueue: pagedList(build, {
    query: (params) => ({ url: '/staff/help', params }),
    providesTags: ['StaffQueue'],
  }),
  staffHelp: build.query({ query: (id) => `/staff/help/${id}`, providesTags }),
  decideHelp: build.mutation({
    query: ({ id, move, ...data }) => ({ method: 'POST', url: `/staff/help/${id}/${move}`, data }),
    invalidatesTags,
  }),
}));

export const {
  useAskForHelpMutation,
  useCloseOwnHelpMutation,
  useDecideHelpMutation,
  useForgetHelpMutation,
  useHeldHelpQuery,
  useHelpConversationQuery,
  useHelpQueueInfiniteQuery,
  useOwnHelpInfiniteQuery,
  useStaffHelpQuery,
  useWriteToHelpMutation,
} = helpApi;
