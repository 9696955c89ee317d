import { reportSchema } from '#domain/reports/rules.js';
import { reasonSchema } from '#domain/staff/desk.js';
import { emptyShape, idParams, listOf, pageQuery } from '../../plumbing/http/shapes.js';
import { queueQuery } from '../staff/queues.js';
import { dismissReport, suspendReported, takeDownReported } from './decisions.js';
import { reportListing, reportOtherParty } from './filing.js';
import { findReport, listReports } from './queue.js';
import { queuedReportShape, reportDetailShape, reportShape, suspensionShape } from './shapes.js';
import { liftSuspension, listSuspensions } from './suspensions.js';

export function reportingRoutes(app, services) {
  const reporting = (file, summary) => ({
    schema: { summary, params: idParams, body: reportSchema, response: { 201: reportShape } },
    handler: async ({ user, params, body }, reply) =>
      reply.code(201).send(await file(services, user, params.id, body)),
  });

  app.post('/listings/:id/reports', reporting(reportListing, 'Report a listing'));
  app.post('/enquiries/:id/reports', reporting(reportOtherParty, "Report a thread's other party"));
}

export function reportQueueRoutes(app, services) {
  const oneReport = { params: idParams, response: { 200: reportDetailShape } };
  const deciding = (decide, schema) => ({
    schema: { ...oneReport, ...schema },
    async handler({ user, params, body }) {
      await decide(services, user, params.id, body?.reason);
      return findReport(services, params.id);
    },
  });

  app.get(
    '/staff/reports',
    {
      schema: {
        summary: 'Open reports, earliest deadline first',
        querystring: queueQuery,
        response: { 200: listOf(queuedReportShape) },
      },
    },
    ({ query }) => listReports(services, query),
  );
  app.get(
    '/staff/reports/:id',
    { schema: { ...oneReport, summary: 'A report, with what was reported' } },
    ({ params }) => findReport(services, params.id),
  );
  app.post('/staff/reports/:id/dismiss', deciding(dismissReport, { summary: 'Dismiss a report' }));
  app.post(
    '/staff/reports/:id/take-down',
    deciding(takeDownReported, { summary: 'Take the reported listing down', body: reasonSchema }),
  );
  app.post(
    '/staff/reports/:id/suspend',
    deciding(suspendReported, { summary: 'Suspend the reported account', body: reasonSchema }),
  );
}

export function suspensionRoutes(app, services) {
  app.get(
    '/staff/suspensions',
    {
      schema: {
        summary: 'Suspended accounts, newest first',
        querystring: pageQuery,
        response: { 200: listOf(suspensionShape) },
      },
    },
    ({ query }) => listSuspensions(services, query),
  );
  app.delete(
    '/staff/suspensions/:id',
    {
      schema: {
        summary: 'Lift the suspension of the user with this id',
        params: idParams,
        response: { 200: emptyShape },
      },
    },
    async ({ user, params }) => {
      await liftSuspension(services, user, params.id);
      return {};
    },
  );
}
