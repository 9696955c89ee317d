import * as z from 'zod';
import * as field from '#domain/input/fields.js';
import { SUBMISSIONS } from '#domain/listings/lifecycle.js';
import { reasonSchema } from '#domain/staff/desk.js';
import { idParams, listOf } from '../../plumbing/http/shapes.js';
import { FLAG_FIELDS } from '../flags/flags.js';
import {
  listingShape,
  namedListingShape,
  ownFieldsShape,
  presentListing,
} from '../listings/shapes.js';
import { queueQuery } from '../staff/queues.js';
import { approveListing, rejectListing } from './decisions.js';
import { findNeighbours } from './neighbours.js';
import { findReview, listQueue } from './queue.js';

const queueItemShape = namedListingShape.extend({
  submission: z.enum(Object.keys(SUBMISSIONS)),
  dueAt: z.date().nullable(),
  overdue: z.boolean(),
  ...FLAG_FIELDS,
});

const reviewShape = queueItemShape.extend({ approved: ownFieldsShape.nullable() });

const seenVersion = z.strictObject({ version: field.version });

export function verificationRoutes(app, services) {
  const decision = (decide, summary, body) => ({
    schema: { summary, params: idParams, body, response: { 200: listingShape } },
    handler: async ({ user, params, body }) =>
      presentListing(await decide(services, user, params.id, body)),
  });

  app.get(
    '/staff/listings',
    {
      schema: {
        summary: 'Listings to verify, earliest deadline first',
        querystring: queueQuery,
        response: { 200: listOf(queueItemShape) },
      },
    },
    ({ query }) => listQueue(services, query),
  );

  app.get(
    '/staff/listings/neighbours',
    {
      schema: {
        summary:
          'The listings before and after one, or at the queue’s head, that are free to claim',
        querystring: z.object({ cityId: field.cityId.optional(), from: field.id.optional() }),
        response: { 200: z.object({ previous: z.array(z.uuid()), next: z.array(z.uuid()) }) },
      },
    },
    ({ user, query }) => findNeighbours(services, user, query),
  );

  app.get(
    '/staff/listings/:id',
    {
      schema: {
        summary: 'A submitted listing, beside what was last approved of it',
        params: idParams,
        response: { 200: reviewShape },
      },
    },
    ({ params }) => findReview(services, params.id),
  );

  app.post(
    '/staff/listings/:id/approve',
    decision(approveListing, 'Approve a listing', seenVersion),
  );
  app.post(
    '/staff/listings/:id/reject',
    decision(rejectListing, 'Reject a listing', seenVersion.extend(reasonSchema.shape)),
  );
}
