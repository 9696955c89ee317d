import * as z from 'zod';
import * as field from '#domain/input/fields.js';
import { FACTS } from '#domain/listings/facts.js';
import { idParams } from '../../plumbing/http/shapes.js';
import { creating } from '../idempotency/creating.js';
import { closeListing, deleteListing } from './closing.js';
import { OPEN_TO_GUESTS, forCaller } from './guests.js';
import { answerForUnasked, countUnasked } from './open-web-choice.js';
import { changeListing, createListing, replaceDraft, submitListing } from './posting.js';
import { listingBody, listingShape, presentListing } from './shapes.js';
import { listSocietiesNamed, listSocietiesNear } from './societies.js';
import { listings } from './tables.js';

export function listingRoutes(app, services) {
  /** A route that does one thing to the listing in its path, and answers with that listing. */
  const onListing = (action, summary, schema) => ({
    schema: { summary, params: idParams, response: { 200: listingShape }, ...schema },
    handler: async ({ user, params, body }) =>
      presentListing(await action(services, user, params.id, body)),
  });

  app.post(
    '/listings',
    creating(services, {
      schema: { summary: 'Start a draft', body: listingBody },
      shape: listingShape,
      table: listings,
      create: (services, { user, body }) => createListing(services, user, body),
      amend: (services, { user, body }, draft) => replaceDraft(services, user, draft, body),
      present: presentListing,
    }),
  );
  app.patch('/listings/:id', onListing(changeListing, 'Edit a listing', { body: listingBody }));
  app.delete('/listings/:id', onListing(deleteListing, 'Delete a listing'));
  app.post(
    '/listings/:id/submit',
    onListing(submitListing, 'Send a listing for verification', {
      body: z.strictObject({ version: field.version.optional() }),
    }),
  );
  app.post(
    '/listings/:id/close',
    onListing(
      (services, owner, id) => closeListing(services, owner, id),
      'Mark a listing rented or sold, without saying to whom',
    ),
  );

  app.get(
    '/me/listings/open-web',
    {
      schema: {
        summary: "How many of the user's live or pending listings were never given an `isPublic`",
        response: { 200: z.object({ unasked: z.int() }) },
      },
    },
    async ({ user }) => ({ unasked: await countUnasked(services, user) }),
  );

  app.post(
    '/me/listings/open-web',
    {
      schema: {
        summary: 'Say whether all of those go on the open web',
        body: z.strictObject({ isPublic: listingBody.shape.isPublic.unwrap() }),
        response: { 200: z.object({ changed: z.int() }) },
      },
    },
    async ({ user, body }) => ({ changed: await answerForUnasked(services, user, body.isPublic) }),
  );

  app.get(
    '/societies',
    {
      schema: {
        summary: 'The societies of live listings near a place, nearest first',
        querystring: z.strictObject({
          cityId: field.cityId,
          lat: field.fromQueryString(field.latitude),
          lng: field.fromQueryString(field.longitude),
        }),
        response: { 200: z.object({ items: z.array(z.object({ name: z.string() })) }) },
      },
    },
    async ({ query }) => ({ items: await listSocietiesNear(services, query) }),
  );

  app.get(
    '/societies/suggestions',
    {
      ...OPEN_TO_GUESTS,
      schema: {
        summary:
          'The societies of live listings in a city and its neighbours, by a half-typed name',
        querystring: z.strictObject({ cityId: field.cityId, name: FACTS.society.schema }),
        response: {
          200: z.object({ items: z.array(z.object({ name: z.string(), cityId: z.string() })) }),
        },
      },
    },
    async ({ user, query }) => ({
      items: await listSocietiesNamed(forCaller(services, user), query),
    }),
  );
}
