import * as z from 'zod';
import * as field from '#domain/input/fields.js';
import { approvedFields, cardShape } from '#domain/listings/cards.js';
import { PARTICULARS } from '#domain/listings/facts.js';
import { ABSENCES } from '#domain/shortlist/rules.js';
import { emptyShape, listOf, pageQuery } from '../../plumbing/http/shapes.js';
import { addToShortlist, removeFromShortlist, shortlistOf, shortlistedIds } from './shortlist.js';

const entryShape = z.object({
  listingId: z.string(),
  available: z.boolean(),
  absence: z.enum(Object.keys(ABSENCES)).nullable(),
  priceDrop: z.int().nullable().describe('How far an available listing is below its first price'),
  createdAt: z.date(),
  /** A card, with what Compare needs besides. */
  listing: cardShape.extend(approvedFields(PARTICULARS)),
});

export function shortlistRoutes(app, services) {
  const params = z.object({ listingId: field.id });

  app.get(
    '/shortlist',
    {
      schema: {
        summary: 'Shortlisted listings, latest first',
        querystring: pageQuery,
        response: { 200: listOf(entryShape) },
      },
    },
    ({ user, query }) => shortlistOf(services, user, query),
  );

  app.get(
    '/shortlist/ids',
    {
      schema: {
        summary: 'The id of every shortlisted listing',
        response: { 200: z.object({ listingIds: z.array(z.string()) }) },
      },
    },
    async ({ user }) => ({ listingIds: await shortlistedIds(services, user) }),
  );

  app.put(
    '/shortlist/:listingId',
    { schema: { summary: 'Shortlist a live listing', params, response: { 200: entryShape } } },
    ({ user, params: { listingId } }) => addToShortlist(services, user, listingId),
  );

  app.delete(
    '/shortlist/:listingId',
    {
      schema: {
        summary: 'Take a listing off the shortlist',
        params,
        response: { 200: emptyShape },
      },
    },
    async ({ user, params: { listingId } }) => {
      await removeFromShortlist(services, user, listingId);
      return {};
    },
  );
}
