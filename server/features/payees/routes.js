import * as z from 'zod';
import { categoryField, payeeSchema } from '#domain/payments/payees.js';
import { idParams, listOf, pageQuery } from '../../plumbing/http/shapes.js';
import { idempotencyKey } from '../idempotency/creating.js';
import { bankNameOf } from './banks.js';
import { getPayee, listPayees, removePayee, savePayee } from './saved-payees.js';
import { payeeShape } from './shapes.js';

export function payeeRoutes(app, services) {
  const onePayee = (summary) => ({
    schema: { summary, params: idParams, response: { 200: payeeShape } },
  });

  app.post(
    '/payees',
    {
      schema: {
        summary: 'Save a payee',
        headers: z.object({
          'idempotency-key': idempotencyKey
            .optional()
            .describe('Other details under the same key replace the unpaid payee that it saved'),
        }),
        body: payeeSchema,
        response: { 201: payeeShape },
      },
    },
    async ({ user, headers, body }, reply) =>
      reply.code(201).send(await savePayee(services, user, body, headers['idempotency-key'])),
  );

  app.get(
    '/payees',
    {
      schema: {
        summary: 'Saved payees, newest first',
        querystring: pageQuery.extend({ category: categoryField.optional() }),
        response: { 200: listOf(payeeShape) },
      },
    },
    ({ user, query }) => listPayees(services, user, query),
  );

  app.get('/payees/:id', onePayee('A saved payee'), ({ user, params }) =>
    getPayee(services, user, params.id),
  );

  app.delete('/payees/:id', onePayee('Remove a saved payee'), ({ user, params }) =>
    removePayee(services, user, params.id),
  );

  app.get(
    '/banks/:code',
    {
      schema: {
        summary: 'The bank behind the first four letters of an IFSC, if known',
        params: z.object({
          code: z
            .string()
            .toUpperCase()
            .regex(/^[A-Z]{4}$/),
        }),
        response: { 200: z.object({ name: z.string().nullable() }) },
      },
    },
    ({ params }) => ({ name: bankNameOf(params.code) }),
  );
}
