import * as z from 'zod';
import { emptyShape, idParams, listOf, pageQuery } from '../../plumbing/http/shapes.js';
import { listSessions, signOutOthers, signOutSession } from './signed-in.js';

const sessionShape = z.object({
  id: z.string(),
  name: z.string(),
  signedInAt: z.date(),
  lastUsedAt: z.date(),
  isCurrent: z.boolean(),
});

export function sessionRoutes(app, services) {
  const response = { 200: emptyShape };

  app.get(
    '/me/sessions',
    {
      schema: {
        summary: 'Signed-in devices, latest sign-in first',
        querystring: pageQuery,
        response: { 200: listOf(sessionShape) },
      },
    },
    ({ user, query }) => listSessions(services, user, query),
  );

  app.delete(
    '/me/sessions/:id',
    { schema: { summary: 'Sign a device out', params: idParams, response } },
    async ({ user, params }) => {
      await signOutSession(services, user, params.id);
      return {};
    },
  );

  app.post(
    '/auth/sign-out-others',
    { schema: { summary: 'End every session but this one', response } },
    async ({ user }) => {
      await signOutOthers(services, user);
      return {};
    },
  );
}
