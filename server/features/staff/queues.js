import { sql } from 'drizzle-orm';
import * as z from 'zod';
import * as field from '#domain/input/fields.js';
import { QUEUE_COUNT_LIMIT } from '#domain/staff/desk.js';
import { pageQuery } from '../../plumbing/http/shapes.js';

const cityFilter = z.object({ cityId: field.cityId.optional() });

export const queueQuery = pageQuery.extend(cityFilter.shape);

/** Counts a queue's rows, stopping one past the limit so that a long queue costs no more. */
export const countQueue = ({ db }, table, where) =>
  db.$count(
    db
      .select({ one: sql`1`.as('one') })
      .from(table)
      .where(where)
      .limit(QUEUE_COUNT_LIMIT + 1)
      .as('head'),
  );

export function queueRoutes(app, services) {
  const queues = services.features.flatMap((feature) => Object.entries(feature.queues ?? {}));
  app.get(
    '/staff/queues',
    {
      schema: {
        summary: 'How many items wait in each queue, and how many are overdue',
        querystring: cityFilter,
        response: { 200: z.record(z.string(), z.object({ waiting: z.int(), overdue: z.int() })) },
      },
    },
    async ({ query }) =>
      Object.fromEntries(
        await Promise.all(
          queues.map(async ([name, count]) => [name, await count(services, query)]),
        ),
      ),
  );
}
