import { categoryField } from '#domain/payments/payees.js';
import { idParams, listOf, pageQuery } from '../../plumbing/http/shapes.js';
import { getPayment, listReceived, listSent } from './queries.js';
import { paymentShape, receivedShape, sentOrReceivedShape } from './shapes.js';

export function historyRoutes(app, services) {
  app.get(
    '/payments',
    {
      schema: {
        summary: 'Payments made, newest first',
        querystring: pageQuery.extend({ category: categoryField.optional() }),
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
