import { sql } from 'drizzle-orm';
import * as z from 'zod';
import { SECOND } from '#domain/basics/time.js';
import { withDeadline } from '../deadline.js';
import { unavailable } from '../errors.js';

const DISK_PATIENCE = 3 * SECOND;

export function healthRoutes(app, { db, files, clock }) {
  // Callers share a check, since each one left waiting on a hung disk would keep a thread.
  let checking;
  const checkFiles = () => (checking ??= files.check().finally(() => (checking = undefined)));

  app.get(
    '/health',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Whether the server and its database answer, and files can be stored',
        response: { 200: z.object({ status: z.literal('ok'), now: z.date() }) },
      },
    },
    async () => {
      // Side by side, since a transaction may itself be waiting for a hung disk.
      await Promise.all([
        db.execute(sql`select 1`),
        withDeadline(DISK_PATIENCE, checkFiles).catch((error) => {
          throw unavailable('unavailable', 'Chaabi cannot store photos right now.', error);
        }),
      ]);
      return { status: 'ok', now: clock.now() };
    },
  );
}
