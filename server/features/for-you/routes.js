import * as z from 'zod';
import { cardShape } from '#domain/listings/cards.js';
import { FOR_YOU, MAX_RECENT_SEARCHES } from '#domain/search/for-you.js';
import { listOf } from '../../plumbing/http/shapes.js';
import { newMatchesFor } from './new-matches.js';

const NO_LIST = 'Give a JSON list of searches, each with its filters and since';

function readJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

const recentField = z
  .string(NO_LIST)
  .transform(readJson)
  .pipe(
    z
      .array(z.object({ filters: z.unknown(), since: z.iso.datetime(NO_LIST) }, NO_LIST), NO_LIST)
      .max(MAX_RECENT_SEARCHES, `Give at most ${MAX_RECENT_SEARCHES} searches`),
  );

const matchShape = cardShape.extend({
  listedAt: z.date(),
  search: z.object({
    filters: z.record(z.string(), z.union([z.string(), z.array(z.string())])),
    isSaved: z.boolean(),
  }),
});

export function forYouRoutes(app, services) {
  app.get(
    '/for-you',
    {
      schema: {
        summary: 'New matches for recent and saved searches, each with the search that it meets',
        description: `\`recent\` is a JSON list of \`{ filters, since }\`. Filters that are not a valid search are passed over. The latest ${FOR_YOU.savedSearches} saved searches are added.`,
        querystring: z.object({ recent: recentField.optional() }),
        response: { 200: listOf(matchShape) },
      },
    },
    async ({ user, query }) => ({
      items: await newMatchesFor(services, user, query.recent ?? []),
      nextPage: null,
    }),
  );
}
