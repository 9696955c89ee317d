import * as field from '#domain/input/fields.js';
import { reportSchema } from '#domain/reports/rules.js';
import { emptyShape, idParams, listOf, pageQuery } from '../../plumbing/http/shapes.js';
import { queueQuery } from '../staff/queues.js';
import { dismissReport } from './decisions.js';
import { reportListing, reportOtherParty } from './filing.js';
import { findReport, listAllReports, listReports } from './queue.js';
import {
  queuedReportShape,
  reportDetailShape,
  reportRowShape,
  reportShape,
  suspensionShape,
} from './shapes.js';
import { liftSuspension, listSuspensions } from './suspensions.js';

const ONE_REPORT = { params: idParams, response: { 200: reportDetailShape } };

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
    '/staff/reports/all',
    {
      schema: {
        summary: 'Open and decided reports, newest first',
        querystring: pageQuery.extend({ listingId: field.id.optional() }),
        response: { 200: listOf(reportRowShape) },
      },
    },
    ({ query }) => listAllReports(services, query),
  );
  app.get(
    '/staff/reports/:id',
    { schema: { ...ONE_REPORT, summary: 'A report, with what was reported' } },
    ({ params }) => findReport(services, params.id),
  );
  app.post(
    '/staff/reports/:id/dismiss',
    { schema: { ...ONE_REPORT, summary: 'Dismiss a report' } },
    async ({ user, params }) => {
      await dismissReport(services, user, params.id);
      return findReport(services, params.id);
    },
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
