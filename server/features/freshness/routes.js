import { idParams } from '../../plumbing/http/shapes.js';
import { listingShape, presentListing } from '../listings/shapes.js';
import { confirmListing } from './question.js';

export function freshnessRoutes(app, services) {
  app.post(
    '/listings/:id/confirm',
    {
      schema: {
        summary: 'Say that a listing is still available, which reopens an expired, unedited one',
        params: idParams,
        response: { 200: listingShape },
      },
    },
    async ({ user, params }) => presentListing(await confirmListing(services, user, params.id)),
  );
}
