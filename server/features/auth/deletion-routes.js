import { and, eq, isNull } from 'drizzle-orm';
import * as z from 'zod';
import { users } from '../accounts/tables.js';
import { claimsOf, tokenOf } from './guard.js';

export function deletionRoutes(app, { db }) {
  app.get(
    '/me/deletion',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Whether the bearer token’s account is deleted. Its session may have ended.',
        response: { 200: z.object({ isDeleted: z.boolean() }) },
      },
    },
    async (request) => {
      const { sub } = claimsOf(app, tokenOf(request));
      const isThere = and(eq(users.id, sub), isNull(users.deletedAt));
      return { isDeleted: (await db.$count(users, isThere)) === 0 };
    },
  );
}
