import * as z from 'zod';
import { emptyShape, idParams, listOf, pageQuery } from '../../plumbing/http/shapes.js';
import { claimItem, listClaims, releaseItem } from './claims.js';

const claimShape = z.object({
  itemId: z.uuid(),
  staffId: z.uuid(),
  staffName: z.string().nullable(),
  expiresAt: z.date(),
});

export function claimRoutes(app, services) {
  app.get(
    '/staff/claims',
    {
      schema: {
        summary: 'Who is working on which item, latest first',
        querystring: pageQuery,
        response: { 200: listOf(claimShape) },
      },
    },
    ({ query }) => listClaims(services, query),
  );

  app.put(
    '/staff/claims/:id',
    {
      schema: {
        summary: 'Claim an item of any queue. The answer names whoever then has it.',
        params: idParams,
        body: z.strictObject({ takeOver: z.boolean().default(false) }),
        response: { 200: claimShape },
      },
    },
    ({ user, params, body }) => claimItem(services, user, params.id, body),
  );

  app.delete(
    '/staff/claims/:id',
    {
      schema: {
        summary: 'Give up one’s claim on an item',
        params: idParams,
        response: { 200: emptyShape },
      },
    },
    async ({ user, params }) => {
      await releaseItem(services, user, params.id);
      return {};
    },
  );
}
