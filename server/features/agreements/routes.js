import { agreementRequestSchema } from '#domain/agreements/input.js';
import { agreementFileName } from '#domain/agreements/rules.js';
import { decisionSchema } from '#domain/input/decision.js';
import { idParams, listOf, pageQuery } from '../../plumbing/http/shapes.js';
import { pdfResponse, sendPdf } from '../../plumbing/pdf/send.js';
import { creating } from '../idempotency/creating.js';
import { readDeliveredPdf } from './delivery.js';
import { findAgreement } from './records.js';
import { cancelRequest, listRequests, requestAgreement } from './requests.js';
import { agreementShape, showAgreement, showPage } from './shape.js';
import { agreements } from './tables.js';

/** The options of a route about one agreement. */
export const aboutOne = (summary, schema) => ({
  schema: { summary, params: idParams, response: { 200: agreementShape }, ...schema },
});

export function agreementRoutes(app, services) {
  app.post(
    '/agreements',
    creating(services, {
      schema: { summary: 'Request an agreement, due in 24 hours', body: agreementRequestSchema },
      shape: agreementShape,
      table: agreements,
      create: (services, { user, body }) => requestAgreement(services, user, body),
      present: (agreement) => showAgreement(services, agreement),
    }),
  );

  app.get(
    '/agreements',
    {
      schema: {
        summary: 'Your agreement requests, newest first',
        querystring: pageQuery,
        response: { 200: listOf(agreementShape) },
      },
    },
    async ({ user, query }) => showPage(services, await listRequests(services, user, query)),
  );

  app.get('/agreements/:id', aboutOne('One agreement request'), async ({ user, params }) =>
    showAgreement(services, await findAgreement(services, user, params.id)),
  );

  app.post(
    '/agreements/:id/cancel',
    aboutOne('Cancel your request, until it is delivered', { body: decisionSchema() }),
    async ({ user, params, body }) =>
      showAgreement(services, await cancelRequest(services, user, params.id, body)),
  );

  app.get(
    '/agreements/:id/pdf',
    aboutOne('The delivered agreement', { response: pdfResponse }),
    async ({ user, params }, reply) =>
      sendPdf(reply, await readDeliveredPdf(services, user, params.id), agreementFileName(params)),
  );
}
