import * as z from 'zod';
import { helpMessageSchema, helpRequestSchema } from '#domain/help/input.js';
import { notFound } from '../../plumbing/errors.js';
import { idParams, listOf, pageQuery } from '../../plumbing/http/shapes.js';
import { addressKey, blockKey } from '../../plumbing/limits/addresses.js';
import { creating } from '../idempotency/creating.js';
import { isKeyOf, keyOf } from './guests.js';
import {
  askAsGuest,
  askAsMember,
  closeAsWriter,
  findRequest,
  listRequests,
  writeAgain,
} from './requests.js';
import { conversationShape, summaryShape } from './shapes.js';
import { noun, withMessages } from './store.js';
import { helpRequests } from './tables.js';

// A guest's usual rate is meant for reads.
const WRITES_A_MINUTE = 240;

const ONE_CONVERSATION = {
  params: idParams,
  headers: z.object({
    'help-key': z.string().optional().describe('Opens a conversation that a guest began'),
  }),
  response: { 200: conversationShape },
};

export function helpRoutes(app, services) {
  const writing = { access: 'guests', perMinute: WRITES_A_MINUTE };

  const withKey = (conversation, { user }) =>
    user ? conversation : { ...conversation, key: keyOf(services, conversation.id) };

  const originOf = (request) => ({
    address: addressKey(services.config, request),
    block: blockKey(services.config, request),
  });

  function targetOf({ user, params: { id }, headers }) {
    if (isKeyOf(services, id, headers['help-key'] ?? '')) return { id };
    if (!user) throw notFound(noun);
    return { id, userId: user.id };
  }

  app.post('/help', {
    ...creating(services, {
      schema: {
        summary: 'Write to staff. A guest may give a phone, and gets the key to the conversation.',
        body: helpRequestSchema,
      },
      shape: conversationShape.extend({
        key: z.string().optional().describe('A guest’s, to send as Help-Key. It is given once.'),
      }),
      table: helpRequests,
      create: (services, request) =>
        request.user
          ? askAsMember(services, request.user, request.body)
          : askAsGuest(services, originOf(request), request.body),
      present: async (row, request) => withKey(await withMessages(services, row), request),
    }),
    config: {
      ...writing,
      secretAnswer: {
        keep: (answer) => ({ ...answer, key: undefined }),
        rebuild: (kept, request) => JSON.stringify(withKey(kept, request)),
      },
    },
  });

  app.get(
    '/help',
    {
      schema: {
        summary: 'The user’s conversations with staff, latest first',
        querystring: pageQuery,
        response: { 200: listOf(summaryShape) },
      },
    },
    ({ user, query }) => listRequests(services, user, query),
  );

  app.get(
    '/help/:id',
    {
      config: { access: 'guests' },
      schema: { summary: 'A conversation with staff', ...ONE_CONVERSATION },
    },
    async (request) => withMessages(services, await findRequest(services, targetOf(request))),
  );

  app.post(
    '/help/:id/messages',
    {
      config: writing,
      schema: {
        summary: 'Write again, which reopens a closed conversation',
        body: helpMessageSchema,
        ...ONE_CONVERSATION,
      },
    },
    async (request) =>
      withMessages(services, await writeAgain(services, targetOf(request), request.body)),
  );

  app.post(
    '/help/:id/close',
    { config: writing, schema: { summary: 'Say that it is settled', ...ONE_CONVERSATION } },
    async (request) => withMessages(services, await closeAsWriter(services, targetOf(request))),
  );
}
