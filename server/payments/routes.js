import * as z from 'zod';
import { categoryField } from '#domain/payments/payees.js';
import { paymentRequestSchema } from '#domain/payments/request.js';
import { idParams, listOf, pageQuery } from '../http/shapes.js';
import { payableAccountOf } from '../payees/payout-accounts.js';
import { idempotencyKey } from '../repeats/creating.js';
import { isAttempt, pay } from './attempts.js';
import { findPayment, getPayment, listReceived, listSent } from './queries.js';
import { payableListing } from './recipient.js';
import { listingPayeeShape, paymentShape, receivedShape, sentOrReceivedShape } from './shapes.js';

const byCategory = { category: categoryField.optional() };

export function payRoutes(app, services) {
  app.post(
    '/payments',
    {
      config: { perMinute: 120 },
      schema: {
        summary: 'Pay by credit card. A repeat with the same key gives the same payment.',
        headers: z.object({ 'idempotency-key': idempotencyKey }),
        body: paymentRequestSchema,
        response: { 200: paymentShape, 201: paymentShape },
      },
    },
    async ({ user, headers, body }, reply) => {
      const { id, isNew } = await pay(services, user, headers['idempotency-key'], body);
      return reply.code(isNew ? 201 : 200).send(await getPayment(services, user, id));
    },
  );

  app.get(
    '/payment-attempts',
    {
      schema: {
        summary: 'The payment that an idempotency key made, for a client that missed the answer',
        querystring: z.object({ key: idempotencyKey }),
        response: { 200: paymentShape },
      },
    },
    ({ user, query }) => findPayment(services, isAttempt(user, query.key)),
  );

  app.get(
    '/listings/:id/payee',
    {
      schema: {
        summary: 'What a payer reviews: the listing as approved, and its owner’s payout account',
        params: idParams,
        querystring: z.object(byCategory),
        response: { 200: listingPayeeShape },
      },
    },
    async ({ user, params: { id }, query }) => {
      const { listing, category } = await payableListing(services, user, {
        ...query,
        listingId: id,
      });
      const account = await payableAccountOf(services, listing.ownerId);
      return { category, account, listing: { ...listing.approved, id, status: listing.status } };
    },
  );
}

export function historyRoutes(app, services) {
  app.get(
    '/payments',
    {
      schema: {
        summary: 'Payments made, newest first',
        querystring: pageQuery.extend(byCategory),
        response: { 200: listOf(paymentShape) },
      },
    },
    ({ user, query }) => listSent(services, user, query),
  );

  app.get(
    '/me/received',
    {
      schema: {
        summary: 'Payments that reached the payout account, newest first',
        querystring: pageQuery,
        response: { 200: listOf(receivedShape) },
      },
    },
    ({ user, query }) => listReceived(services, user, query),
  );

  app.get(
    '/payments/:id',
    {
      schema: {
        summary: 'A payment made or received',
        params: idParams,
        response: { 200: sentOrReceivedShape },
      },
    },
    ({ user, params }) => getPayment(services, user, params.id),
  );
}
