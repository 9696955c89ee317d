import * as z from 'zod';
import { searchSchema } from '#domain/search/filters.js';
import { idParams, listOf, pageQuery } from '../../plumbing/http/shapes.js';
import { listSavedSearches, removeSavedSearch, saveSearch } from './searches.js';

const filtersField = z
  .looseObject({}, "Give the search's parameters as an object")
  .pipe(searchSchema.strict());

const savedSearchShape = z.object({
  id: z.string(),
  filters: z.record(z.string(), z.union([z.string(), z.array(z.string())])),
  createdAt: z.date(),
});

export function savedSearchRoutes(app, services) {
  app.post(
    '/saved-searches',
    {
      schema: {
        summary: 'Save a search, to be told of its new listings',
        description: '`filters` holds the query of `GET /listings`. A repeat answers 200.',
        body: z.strictObject({ filters: filtersField }),
        response: { 200: savedSearchShape, 201: savedSearchShape },
      },
    },
    async ({ user, body }, reply) => {
      const { search, isNew } = await saveSearch(services, user, body.filters);
      return reply.code(isNew ? 201 : 200).send(search);
    },
  );

  app.get(
    '/saved-searches',
    {
      schema: {
        summary: 'Saved searches, latest first',
        querystring: pageQuery,
        response: { 200: listOf(savedSearchShape) },
      },
    },
    ({ user, query }) => listSavedSearches(services, user, query),
  );

  app.delete(
    '/saved-searches/:id',
    {
      schema: {
        summary: 'Remove a saved search',
        params: idParams,
        response: { 200: savedSearchShape },
      },
    },
    ({ user, params }) => removeSavedSearch(services, user, params.id),
  );
}
