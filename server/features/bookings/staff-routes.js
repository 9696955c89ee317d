import * as z from 'zod';
import { assignmentSchema, quoteSchema } from '#domain/bookings/providers.js';
import { decisionSchema, reasonedDecisionSchema } from '#domain/input/decision.js';
import { phoneField } from '#domain/input/phone.js';
import { idParams, listOf } from '../../plumbing/http/shapes.js';
import { nearestProviders } from '../providers/providers.js';
import { providerShape } from '../providers/routes.js';
import { queueQuery } from '../staff/queues.js';
import { QUEUES, findBookingForStaff } from './queues.js';
import { staffBookingShape } from './shapes.js';
import {
  assignProvider,
  callOffBooking,
  completeWork,
  keepBooking,
  sendQuote,
  startWork,
} from './staff-moves.js';

const oneBooking = { params: idParams, response: { 200: staffBookingShape } };

const ACTIONS = {
  assign: {
    run: assignProvider,
    summary: 'Assign or change the provider',
    body: assignmentSchema(phoneField),
  },
  quote: { run: sendQuote, summary: 'Send or replace a quote', body: quoteSchema(phoneField) },
  start: { run: startWork, summary: 'Mark the work as started' },
  complete: { run: completeWork, summary: 'Mark the work as completed' },
  cancel: { run: callOffBooking, summary: 'Cancel a booking', body: reasonedDecisionSchema },
  keep: {
    run: keepBooking,
    summary: 'Turn down a request to cancel',
    body: reasonedDecisionSchema,
  },
};

export function staffBookingRoutes(app, services) {
  for (const [name, { list }] of Object.entries(QUEUES)) {
    app.get(
      `/staff/${name}`,
      {
        schema: {
          summary: `The ${name} queue, earliest deadline first`,
          querystring: queueQuery,
          response: { 200: listOf(staffBookingShape) },
        },
      },
      ({ query }) => list(services, query),
    );
  }

  app.get(
    '/staff/bookings/:id',
    { schema: { summary: 'A booking with its customer and deadline', ...oneBooking } },
    ({ params }) => findBookingForStaff(services, params.id),
  );

  app.get(
    '/staff/bookings/:id/providers',
    {
      schema: {
        summary: 'The providers of this booking’s trade who are nearest to it',
        params: idParams,
        response: { 200: listOf(providerShape.extend({ distanceKm: z.number() })) },
      },
    },
    async ({ params }) => {
      const booking = await findBookingForStaff(services, params.id);
      return { items: await nearestProviders(services, booking.category, booking), nextPage: null };
    },
  );

  for (const [name, { run, ...schema }] of Object.entries(ACTIONS)) {
    app.post(
      `/staff/bookings/:id/${name}`,
      { schema: { body: decisionSchema(), ...schema, ...oneBooking } },
      async ({ user, params, body }) => {
        await run(services, user, params.id, body);
        return findBookingForStaff(services, params.id);
      },
    );
  }
}
