import { acceptanceSchema, bookingSchema } from '#domain/bookings/input.js';
import { decisionSchema, reasonedDecisionSchema } from '#domain/input/decision.js';
import { idParams, listOf, pageQuery } from '../../plumbing/http/shapes.js';
import { creating } from '../idempotency/creating.js';
import { acceptQuote, cancelBooking, declineQuote, requestCancellation } from './customer-moves.js';
import { findBooking, listBookings, requestBooking } from './requests.js';
import { bookingShape, forCustomer } from './shapes.js';
import { bookings } from './tables.js';

const aboutOne = (schema) => ({
  schema: { ...schema, params: idParams, response: { 200: bookingShape } },
});

const ACTIONS = {
  accept: { run: acceptQuote, summary: 'Accept the quote', body: acceptanceSchema },
  decline: { run: declineQuote, summary: 'Decline the quote, and wait for another' },
  cancel: { run: cancelBooking, summary: 'Cancel a booking that is not yet confirmed' },
  'request-cancellation': {
    run: requestCancellation,
    summary: 'Ask staff to cancel a confirmed booking',
    body: reasonedDecisionSchema,
  },
};

export function bookingRoutes(app, services) {
  const answerWith =
    (run) =>
    async ({ user, params, body }) =>
      forCustomer(await run(services, user, params.id, body));

  app.post(
    '/bookings',
    creating(services, {
      schema: {
        summary: 'Request a quote for a service, interiors or property management',
        body: bookingSchema,
      },
      shape: bookingShape,
      table: bookings,
      create: (services, { user, body }) => requestBooking(services, user, body),
      present: forCustomer,
    }),
  );

  app.get(
    '/bookings',
    {
      schema: {
        summary: 'The user’s bookings, newest first',
        querystring: pageQuery,
        response: { 200: listOf(bookingShape) },
      },
    },
    ({ user, query }) => listBookings(services, user, query),
  );

  app.get('/bookings/:id', aboutOne({ summary: 'A booking' }), answerWith(findBooking));

  for (const [name, { run, ...schema }] of Object.entries(ACTIONS)) {
    app.post(
      `/bookings/:id/${name}`,
      aboutOne({ body: decisionSchema(), ...schema }),
      answerWith(run),
    );
  }
}
