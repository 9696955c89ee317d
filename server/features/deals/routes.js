import * as z from 'zod';
import * as field from '#domain/input/fields.js';
import { tenancySchema } from '#domain/tenancies/input.js';
import { idParams, listOf, pageQuery } from '../../plumbing/http/shapes.js';
import { creating } from '../idempotency/creating.js';
import { answersWithTenancy } from '../tenancies/action-routes.js';
import { textIfNewcomer } from '../tenancies/invitations.js';
import { listCandidates } from './candidates.js';
import { makeDeal } from './making.js';
import { inviteOtherParty, openRentBook } from './rent-book.js';
import { candidateShape, dealShape } from './shapes.js';
import { listDeals, viewDeal } from './views.js';

export function dealRoutes(app, services) {
  const tenancy = answersWithTenancy(services);

  app.get(
    '/listings/:id/candidates',
    {
      schema: {
        summary: 'Whom one’s own listing may have gone to, the likeliest first',
        params: idParams,
        querystring: pageQuery,
        response: { 200: listOf(candidateShape) },
      },
    },
    ({ user, params, query }) => listCandidates(services, user, params.id, query),
  );

  app.post(
    '/listings/:id/deal',
    {
      schema: {
        summary: 'Mark a listing rented or sold, and say to whom. A repeat changes nothing.',
        params: idParams,
        body: z.strictObject({
          enquiryId: field.id
            .toLowerCase()
            .nullable()
            .describe('Null for someone who has not enquired'),
        }),
        response: { 200: dealShape },
      },
    },
    async ({ user, params, body }) => {
      await makeDeal(services, user, params.id, body);
      return viewDeal(services, user, params.id);
    },
  );

  app.get(
    '/deals',
    {
      schema: {
        summary: 'What the user has let, sold or been chosen for, the latest first',
        querystring: pageQuery.extend({ listingId: field.id.optional() }),
        response: { 200: listOf(dealShape) },
      },
    },
    ({ user, query }) => listDeals(services, user, query),
  );

  app.post(
    '/listings/:id/deal/tenancy',
    creating(services, {
      ...tenancy,
      schema: { summary: 'Open a deal’s rent book', params: idParams, body: tenancySchema },
      create: (services, { user, params, body }) => openRentBook(services, user, params.id, body),
      onCreated: ({ user, body }) =>
        body.otherPhone && textIfNewcomer(services, user, body.otherPhone),
    }),
  );

  app.put(
    '/listings/:id/deal/invitation',
    {
      schema: {
        summary: 'Invite a deal’s other party to its rent book, with no need of their number',
        params: idParams,
        response: { 200: tenancy.shape },
      },
    },
    async (request) =>
      tenancy.present(await inviteOtherParty(services, request.user, request.params.id), request),
  );
}
