import { messageSchema } from '#domain/enquiries/messages.js';
import * as field from '#domain/input/fields.js';
import { idParams, listOf, pageQuery } from '../../plumbing/http/shapes.js';
import { listMessages, sendMessage } from './messages.js';
import { messageShape } from './shapes.js';

const messageNumber = field.wholeNumber({ min: 1, max: 2 ** 31 - 1 });

export function messageRoutes(app, services) {
  app.get(
    '/enquiries/:id/messages',
    {
      schema: {
        summary: "A thread's messages, newest first, optionally from before a number",
        params: idParams,
        querystring: pageQuery.extend({ before: messageNumber.optional() }),
        response: { 200: listOf(messageShape) },
      },
    },
    ({ user, params, query }) => listMessages(services, user, params.id, query),
  );

  app.post(
    '/enquiries/:id/messages',
    {
      config: { perMinute: 120 },
      schema: {
        summary: 'Send a message. Repeating its clientId returns the stored one.',
        params: idParams,
        body: messageSchema,
        response: { 200: messageShape, 201: messageShape },
      },
    },
    async ({ user, params, body }, reply) => {
      const { message, isNew } = await sendMessage(services, user, params.id, body);
      reply.code(isNew ? 201 : 200);
      return message;
    },
  );
}
