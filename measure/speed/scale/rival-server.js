// Chaabi's server with the rivals' search routes as well, which pass the same sign-in check, rate limit,
// validation and logging as its own.
import { listen } from '../../../server/commands/listen.js';
import { resultsQuery } from '../../../server/features/search/routes.js';
import { connectTo } from './load.js';
import {
  meilisearchQuery,
  meilisearchRequest,
  readMeilisearchAnswer,
} from './meilisearch-queries.js';
import { PLAIN_ANSWERS } from './plain-sql.js';
import { assembleServer } from './servers.js';

const app = await assembleServer(process.env);
const askMeilisearch = connectTo(process.env.MEILISEARCH_URL);

const ENGINES = {
  plain: (route, filters, window) => PLAIN_ANSWERS[route](app.services.db, filters, window),
  async meilisearch(route, filters, window) {
    const request = meilisearchRequest(meilisearchQuery(filters, route), window);
    return readMeilisearchAnswer(await askMeilisearch(request));
  },
};

const schema = { querystring: resultsQuery };

for (const [name, answer] of Object.entries(ENGINES)) {
  for (const route of Object.keys(PLAIN_ANSWERS)) {
    app.get(`/${name}/listings${route}`, { schema }, async ({ query }) => {
      const [offset, limit] = [Number(query.page ?? 0), query.limit];
      const { items, total, bars } = await answer(route, query, { offset, limit });
      const nextPage = offset + limit < total ? String(offset + limit) : null;
      return { items, bars, nextPage, total };
    });
  }
}

await listen(app, app.services.config);
