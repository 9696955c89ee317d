import * as z from 'zod';
import { NOTICE_TARGET_IDS } from '#domain/notices/targets.js';
import { announce } from '../../plumbing/events.js';
import { emptyShape, idParams, listOf, pageQuery } from '../../plumbing/http/shapes.js';
import {
  countUnread,
  findNotification,
  listNotifications,
  markRead,
  readNotification,
} from './inbox.js';

const notificationShape = z.object({
  id: z.string(),
  kind: z.string(),
  title: z.string(),
  body: z.string(),
  createdAt: z.date(),
  readAt: z.date().nullable(),
  ...Object.fromEntries(NOTICE_TARGET_IDS.map((name) => [name, z.string().nullish()])),
  entryId: z.string().nullish().describe('An entry in a rent book that asks to be confirmed'),
});

export function notificationRoutes(app, services) {
  app.get(
    '/notifications',
    {
      schema: {
        summary: 'The inbox, newest first',
        querystring: pageQuery.extend({
          key: z
            .string()
            .max(100)
            .optional()
            .describe("Only the one with this `k` in its text's link"),
        }),
        response: { 200: listOf(notificationShape) },
      },
    },
    async ({ user, query }) => {
      await announce(services, 'inboxOpening', { user });
      return listNotifications(services, user.id, query);
    },
  );

  app.get(
    '/notifications/unread',
    {
      schema: {
        summary: 'How many notifications are unread',
        response: { 200: z.object({ count: z.int() }) },
      },
    },
    async ({ user }) => ({ count: await countUnread(services, user.id) }),
  );

  app.post(
    '/notifications/read',
    { schema: { summary: 'Mark the whole inbox read', response: { 200: emptyShape } } },
    async ({ user }) => {
      await markRead(services, user.id);
      return {};
    },
  );

  const oneNotification = { params: idParams, response: { 200: notificationShape } };

  app.get(
    '/notifications/:id',
    { schema: { summary: 'One notification', ...oneNotification } },
    ({ user, params }) => findNotification(services, user.id, params.id),
  );

  app.post(
    '/notifications/:id/read',
    { schema: { summary: 'Mark a notification read', ...oneNotification } },
    ({ user, params }) => readNotification(services, user.id, params.id),
  );
}
