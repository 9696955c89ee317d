import * as z from 'zod';
import { MAX_EXACT_TOTAL, searchSchema } from '#domain/search/filters.js';
import { listOf } from '../../plumbing/http/shapes.js';
import { OPEN_TO_GUESTS, forCaller } from '../listings/guests.js';
import { matchesNextDoor, waysOut } from './alternatives.js';

const offersShape = listOf(
  z.object({
    text: z.string().describe('What to show, with the count in it.'),
    search: z
      .record(z.string(), z.union([z.string(), z.array(z.string())]))
      .describe('The parameters of `GET /listings`. A list repeats its parameter.'),
    total: z.int().describe(`What that search finds, exact up to ${MAX_EXACT_TOTAL}.`),
  }),
);

export function alternativeRoutes(app, services) {
  const offer = (path, summary, offersFor) =>
    app.get(
      path,
      {
        ...OPEN_TO_GUESTS,
        schema: { summary, querystring: searchSchema, response: { 200: offersShape } },
      },
      async ({ user, query }) => ({
        items: await offersFor(forCaller(services, user), query),
        nextPage: null,
      }),
    );

  offer(
    '/listings/ways-out',
    'The best few looser searches for one that finds nothing. None means that the city is empty',
    waysOut,
  );
  offer(
    '/listings/next-door',
    'What the same search finds in neighbouring cities',
    matchesNextDoor,
  );
}
