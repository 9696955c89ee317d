import * as z from 'zod';
import { REPLY_HABITS } from '#domain/enquiries/replying.js';
import { idParams } from '../../plumbing/http/shapes.js';
import { viewListing } from '../listing-pages/viewing.js';
import { ownerCardOf } from './card.js';

const cardShape = z.object({
  since: z
    .string()
    .nullable()
    .describe('The month in which they joined. Null once they have left.'),
  replies: z.enum(Object.keys(REPLY_HABITS)).nullable().describe('Null with too few enquiries'),
});

export function ownerCardRoutes(app, services) {
  // Not for guests, who could tell by it which listings have one owner.
  app.get(
    '/listings/:id/owner',
    {
      schema: {
        summary: 'How long a listing’s owner has been here, and how soon they usually reply',
        params: idParams,
        response: { 200: cardShape },
      },
    },
    async ({ user, params }) => ownerCardOf(services, await viewListing(services, user, params.id)),
  );
}
