import * as z from 'zod';
import { categoryField } from '#domain/payments/payees.js';
import { paymentRequestSchema } from '#domain/payments/request.js';
import { idParams } from '../../plumbing/http/shapes.js';
import { idempotencyKey } from '../idempotency/creating.js';
import { findPayment, getPayment } from '../payments/queries.js';
import { listingPayeeShape, paymentShape } from '../payments/shapes.js';
import { accountToPay } from '../tenancies/new-account.js';
import { pay } from './attempts.js';
import { closeAttempt, isAttempt } from './keys.js';
import { payableListing } from './recipient.js';

/**
 * Where the payer comes back to. A caller writes its own headers, so a live site goes by its setting.
 * On a local network a server has several names, and the web app is signed in under only one.
 */
function originOf({ publicUrl }, { raw: { headers }, protocol, host }) {
  if (publicUrl?.startsWith('https:')) return publicUrl;
  const isWebApp = ['http', 'https'].some((scheme) => headers.origin === `${scheme}://${host}`);
  return isWebApp ? headers.origin : (publicUrl ?? `${protocol}://${host}`);
}

const callerOf = ({ config }, request) => ({
  origin: originOf(config, request),
  ip: request.ip,
  userAgent: request.raw.headers['user-agent'] ?? '',
});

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
    async (request, reply) => {
      const { user, headers, body, log } = request;
      const [key, caller] = [headers['idempotency-key'], callerOf(services, request)];
      const { id, isNew } = await pay({ ...services, log }, user, key, body, caller);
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

  app.post(
    '/payment-attempts/close',
    {
      config: { perMinute: 120 },
      schema: {
        summary: 'The payment that an idempotency key made. If it made none, it now never will.',
        body: z.strictObject({ key: idempotencyKey }),
        response: { 200: z.object({ payment: paymentShape.nullable() }) },
      },
    },
    async ({ user, body }) => ({ payment: await closeAttempt(services, user, body.key) }),
  );

  app.get(
    '/listings/:id/payee',
    {
      schema: {
        summary: 'What a payer reviews: the listing as approved, and its owner’s payout account',
        params: idParams,
        querystring: z.object({ category: categoryField.optional() }),
        response: { 200: listingPayeeShape },
      },
    },
    async ({ user, params: { id }, query }) => {
      const { listing, category } = await payableListing(services, user, {
        ...query,
        listingId: id,
      });
      const account = await accountToPay(services, user, listing.ownerId);
      return { category, account, listing };
    },
  );
}
