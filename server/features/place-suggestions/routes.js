import * as z from 'zod';
import * as field from '#domain/input/fields.js';
import { suggestedPlaceSchema } from '#domain/trust/place-suggestions.js';
import { idParams } from '../../plumbing/http/shapes.js';
import { checkOwnOrStaff } from '../listings/access.js';
import { listingShape, presentListing } from '../listings/shapes.js';
import {
  acceptSuggestion,
  declineSuggestion,
  openSuggestion,
  suggestPlace,
} from './suggestions.js';

const suggestionShape = z.object({
  id: z.string(),
  locality: z.string(),
  lat: z.number(),
  lng: z.number(),
  createdAt: z.date(),
});

export function suggestionRoutes(app, services) {
  const answer = (give, summary) => ({
    schema: {
      summary,
      params: idParams,
      body: z.strictObject({ suggestionId: field.id }),
      response: { 200: listingShape },
    },
    handler: async ({ user, params, body }) =>
      presentListing(await give(services, user, params.id, body)),
  });

  app.put(
    '/staff/listings/:id/suggestion',
    {
      schema: {
        summary: 'Suggest a better locality or pin to the owner',
        params: idParams,
        body: suggestedPlaceSchema.extend({ version: field.version }),
        response: { 200: suggestionShape },
      },
    },
    ({ user, params, body }) => suggestPlace(services, user, params.id, body),
  );

  app.get(
    '/listings/:id/suggestion',
    {
      schema: {
        summary: 'The locality and pin that staff suggest, for the owner and staff',
        params: idParams,
        response: { 200: z.object({ suggestion: suggestionShape.nullable() }) },
      },
    },
    async ({ user, params }) => {
      await checkOwnOrStaff(services, user, params.id);
      return { suggestion: await openSuggestion(services, params.id) };
    },
  );

  app.post(
    '/listings/:id/suggestion/accept',
    answer(acceptSuggestion, 'Accept it. The listing keeps its status.'),
  );
  app.post('/listings/:id/suggestion/decline', answer(declineSuggestion, 'Decline it'));
}
