import { sql } from 'drizzle-orm';
import * as z from 'zod';

function healthRoutes(app, { db, clock, config, gateway }) {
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

  app.get(
    '/settings',
    {
      schema: {
        summary: 'What the operator has set up',
        response: {
          200: z.object({
            paymentsAvailable: z.boolean(),
            lenderName: z.string().nullable(),
            mapTileUrl: z.string().nullable(),
            mapTileCredit: z.string().nullable(),
          }),
        },
      },
    },
    () => ({
      paymentsAvailable: Boolean(gateway),
      lenderName: config.lenderName ?? null,
      mapTileUrl: config.mapTileUrl ?? null,
      mapTileCredit: config.mapTileCredit ?? null,
    }),
  );
}

export default { routes: [healthRoutes] };
