import * as field from '#domain/input/fields.js';
import { reasonSchema } from '#domain/staff/desk.js';
import { idParams, listOf } from '../../plumbing/http/shapes.js';
import { queueQuery } from '../staff/queues.js';
import { refundPayment } from './refunds.js';
import { staffPaymentShape } from './shapes.js';
import { getPaymentForStaff, listPaymentsForStaff } from './staff-queue.js';

const search = field.optional(field.text({ missing: 'Enter what to find', max: 200 }));

export function staffPaymentRoutes(app, services) {
  const onePayment = { params: idParams, response: { 200: staffPaymentShape } };

  app.get(
    '/staff/payments',
    {
      schema: {
        summary: 'Payments pending too long, or found by id, gateway reference or payer’s number',
        querystring: queueQuery.extend({ search }),
        response: { 200: listOf(staffPaymentShape) },
      },
    },
    ({ user, query }) => listPaymentsForStaff(services, user, query),
  );

  app.get(
    '/staff/payments/:id',
    { schema: { summary: 'Any payment', ...onePayment } },
    ({ user, params }) => getPaymentForStaff(services, user, params.id),
  );

  app.post(
    '/staff/payments/:id/refund',
    { schema: { summary: 'Refund a payment with its fee', body: reasonSchema, ...onePayment } },
    async ({ user, params, body, log }) => {
      await refundPayment({ ...services, log }, user, params.id, body.reason);
      return getPaymentForStaff(services, user, params.id);
    },
  );
}
