import * as z from 'zod';
import { renewalSchema, roleField, tenancySchema } from '#domain/tenancies/input.js';
import { emptyShape, idParams, listOf, pageQuery } from '../../plumbing/http/shapes.js';
import { creating } from '../idempotency/creating.js';
import { accountToPayShape } from '../payees/shapes.js';
import { answersWithTenancy } from './action-routes.js';
import { rentPayeeOf } from './card-rent.js';
import { declineInvitation, textIfNewcomer } from './invitations.js';
import { rentRollOf } from './roll.js';
import {
  rentAgendaShape,
  rentRollShape,
  tenancyShape,
  tenancySummaryShape,
  unconfirmedEntryShape,
} from './shapes.js';
import { createTenancy, deleteTenancy, renewTenancy, startFromAgreement } from './starting.js';
import { unconfirmedEntriesOf } from './unconfirmed.js';
import { SHORT_LISTS, getTenancy, listTenancies, rentAgendaOf } from './views.js';

const byRole = { role: roleField.optional() };

export function startingRoutes(app, services) {
  const leavesNothing = { params: idParams, response: { 200: emptyShape } };

  app.post(
    '/tenancies',
    creating(services, {
      ...answersWithTenancy(services),
      schema: { summary: 'Enter a tenancy', body: tenancySchema },
      create: (services, { user, body }) => createTenancy(services, user, body),
      onCreated: ({ user, body }) =>
        body.otherPhone && textIfNewcomer(services, user, body.otherPhone),
    }),
  );

  app.post(
    '/agreements/:id/tenancy',
    {
      schema: {
        summary: 'Start a delivered agreement’s tenancy. A repeat gives the same one.',
        params: idParams,
        body: z.strictObject(byRole),
        response: { 200: tenancyShape, 201: tenancyShape },
      },
    },
    async ({ user, params, body }, reply) => {
      const { id, isNew } = await startFromAgreement(services, user, params.id, body);
      return reply.code(isNew ? 201 : 200).send(await getTenancy(services, user, id));
    },
  );

  app.post(
    '/tenancies/:id/renewal',
    creating(services, {
      ...answersWithTenancy(services),
      schema: {
        summary: 'Start the next term, and invite the other party to it',
        params: idParams,
        body: renewalSchema,
      },
      create: (services, { user, params, body }) => renewTenancy(services, user, params.id, body),
    }),
  );

  app.post(
    '/tenancies/:id/decline',
    { schema: { summary: 'Decline an invitation', ...leavesNothing } },
    ({ user, params }) => declineInvitation(services, user, params.id).then(() => ({})),
  );

  app.delete(
    '/tenancies/:id',
    { schema: { summary: 'Delete an unshared tenancy with no card payments', ...leavesNothing } },
    ({ user, params }) => deleteTenancy(services, user, params.id).then(() => ({})),
  );
}

export function readingRoutes(app, services) {
  app.get(
    '/tenancies',
    {
      schema: {
        summary: 'The user’s tenancies, the last to end first',
        querystring: pageQuery.extend({
          ...byRole,
          only: z.enum(Object.keys(SHORT_LISTS)).optional(),
        }),
        response: { 200: listOf(tenancySummaryShape) },
      },
    },
    ({ user, query }) => listTenancies(services, user, query),
  );

  app.get(
    '/tenancies/:id',
    {
      schema: {
        summary: 'A tenancy with its rent book',
        params: idParams,
        response: { 200: tenancyShape },
      },
    },
    ({ user, params }) => getTenancy(services, user, params.id),
  );

  const account = accountToPayShape.extend({ isPayoutAccount: z.boolean() }).nullable();
  app.get(
    '/tenancies/:id/payee',
    {
      schema: {
        summary: 'The account that the tenant would pay',
        params: idParams,
        response: {
          200: z.object({ account, isFirstPayment: z.boolean() }),
        },
      },
    },
    ({ user, params }) => rentPayeeOf(services, user, params.id),
  );

  app.get(
    '/me/rent-agenda',
    {
      schema: {
        summary: 'The next rent to pay, and what waits for an answer',
        response: { 200: rentAgendaShape },
      },
    },
    ({ user }) => rentAgendaOf(services, user),
  );

  app.get(
    '/me/unconfirmed-entries',
    {
      schema: {
        summary: 'The latest entries that a landlord has yet to confirm or dispute',
        response: { 200: z.object({ entries: z.array(unconfirmedEntryShape) }) },
      },
    },
    async ({ user }) => ({ entries: await unconfirmedEntriesOf(services, user) }),
  );

  app.get(
    '/me/rent-roll',
    {
      schema: {
        summary: 'A landlord’s totals, overall and by month',
        response: { 200: rentRollShape },
      },
    },
    ({ user }) => rentRollOf(services, user),
  );
}
