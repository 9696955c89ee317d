import { sql } from 'drizzle-orm';
import * as z from 'zod';

export function healthRoutes(app, { db, clock }) {
  app.get(
    '/health',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Whether the server and its database answer',
        response: { 200: z.object({ status: z.literal('ok'), now: z.date() }) },
      },
    },
    async () => {
      await db.execute(sql`select 1`);
      return { status: 'ok', now: clock.now() };
    },
  );
}
