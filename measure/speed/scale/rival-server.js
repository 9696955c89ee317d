// Chaabi's server with two more search routes, which pass the same sign-in check, rate limit,
// validation and logging as its own.
import { listen } from '../../../server/commands/listen.js';
import { resultsQuery } from '../../../server/features/search/routes.js';
import { connectTo } from './load.js';
import { searchPlainly } from './plain-sql.js';
import { meilisearchQuery, meilisearchRequest, readMeilisearchAnswer } from './rival-filters.js';
import { assembleServer } from './servers.js';

const app = await assembleServer(process.env);
const askMeilisearch = connectTo(process.env.MEILISEARCH_URL);

const ENGINES = {
  plain: (filters, window) => searchPlainly(app.services.db, filters, window),
  async meilisearch(filters, window) {
    const request = meilisearchRequest(meilisearchQuery(filters), window);
    return readMeilisearchAnswer(await askMeilisearch(request));
  },
};

const schema = { querystring: resultsQuery };

for (const [name, search] of Object.entries(ENGINES)) {
  app.get(`/${name}/listings`, { schema }, async ({ query }) => {
    const [offset, limit] = [Number(query.page ?? 0), query.limit];
    const { items, total } = await search(query, { offset, limit });
    return { items, nextPage: offset + limit < total ? String(offset + limit) : null, total };
  });
}

await listen(app, app.services.config);
