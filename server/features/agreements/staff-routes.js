import * as z from 'zod';
import { agreementCorrectionSchema, referenceField } from '#domain/agreements/input.js';
import { DESK_SHELVES, MAX_PDF_MEGABYTES, agreementFileName } from '#domain/agreements/rules.js';
import { decisionSchema, reasonedDecisionSchema } from '#domain/input/decision.js';
import * as field from '#domain/input/fields.js';
import { acceptFiles, receiveFile } from '../../plumbing/http/multipart.js';
import { listOf } from '../../plumbing/http/shapes.js';
import { pdfResponse, sendPdf } from '../../plumbing/pdf/send.js';
import { queueQuery } from '../staff/queues.js';
import { deliverDraft, deliverUpload, draftPdf } from './delivery.js';
import { listQueue } from './queue.js';
import { aboutOne } from './routes.js';
import { agreementShape, showAgreement, showPage } from './shape.js';
import { cancelAsStaff, correctDetails, takeUp } from './staff-moves.js';

export async function staffAgreementRoutes(app, services) {
  await acceptFiles(app);

  const answerWith =
    (decide) =>
    async ({ user, params, body }) =>
      showAgreement(services, await decide(services, user, params.id, body));

  app.get(
    '/staff/agreements',
    {
      schema: {
        summary: 'Agreements to fulfil, earliest deadline first; or delivered ones, latest first',
        querystring: queueQuery.extend({
          shelf: field.choice(DESK_SHELVES, 'Choose waiting or delivered').default('waiting'),
          reference: referenceField.optional(),
        }),
        response: { 200: listOf(agreementShape) },
      },
    },
    async ({ query }) => showPage(services, await listQueue(services, query)),
  );

  app.post(
    '/staff/agreements/:id/take-up',
    aboutOne('Start drafting', { body: decisionSchema() }),
    answerWith(takeUp),
  );

  app.put(
    '/staff/agreements/:id/details',
    aboutOne("Correct or complete a request's details", { body: agreementCorrectionSchema }),
    answerWith(correctDetails),
  );

  app.get(
    '/staff/agreements/:id/draft',
    aboutOne('The agreement as drafted from the present details', { response: pdfResponse }),
    async ({ user, params }, reply) =>
      sendPdf(reply, await draftPdf(services, user, params.id), agreementFileName(params)),
  );

  app.post(
    '/staff/agreements/:id/deliver',
    aboutOne('Deliver the draft, in place of any earlier PDF', {
      body: z.strictObject({ version: field.version }),
    }),
    answerWith(deliverDraft),
  );

  app.post(
    '/staff/agreements/:id/pdf',
    aboutOne(`Deliver a PDF of your own: multipart "file", up to ${MAX_PDF_MEGABYTES} MB`, {
      consumes: ['multipart/form-data'],
      querystring: z.object({ version: z.preprocess(Number, field.version).optional() }),
    }),
    async (request) => {
      const { user, params, query } = request;
      const bytes = await receiveFile(request, MAX_PDF_MEGABYTES);
      return showAgreement(
        services,
        await deliverUpload(services, user, params.id, { bytes, ...query }),
      );
    },
  );

  app.post(
    '/staff/agreements/:id/cancel',
    aboutOne('Cancel a request that cannot be fulfilled', { body: reasonedDecisionSchema }),
    answerWith(cancelAsStaff),
  );
}
