import * as z from 'zod';
import { quickReplySchema } from '#domain/enquiries/choosing.js';
import { idParams, listOf } from '../../plumbing/http/shapes.js';
import { keepQuickReply, listQuickReplies, removeQuickReply } from './quick-replies.js';

const shape = z.object({ id: z.string(), text: z.string() });

export function quickReplyRoutes(app, services) {
  app.get(
    '/me/quick-replies',
    { schema: { summary: 'Quick replies, the newest first', response: { 200: listOf(shape) } } },
    async ({ user }) => ({ items: await listQuickReplies(services, user), nextPage: null }),
  );

  app.post(
    '/me/quick-replies',
    {
      schema: {
        summary: 'Keep a quick reply. The same words return the one already kept.',
        body: quickReplySchema,
        response: { 200: shape, 201: shape },
      },
    },
    async ({ user, body }, reply) => {
      const { kept, isNew } = await keepQuickReply(services, user, body);
      reply.code(isNew ? 201 : 200);
      return kept;
    },
  );

  app.delete(
    '/me/quick-replies/:id',
    { schema: { summary: 'Remove a quick reply', params: idParams, response: { 200: shape } } },
    ({ user, params }) => removeQuickReply(services, user, params.id),
  );
}
