import * as z from 'zod';
import { stateLabels } from '#domain/basics/lifecycle.js';
import * as field from '#domain/input/fields.js';
import {
  PAPER_LIFECYCLE,
  PAPER_LIMITS,
  paperKind,
  paperRefusalSchema,
} from '#domain/trust/papers.js';
import { acceptFiles, receiveFile } from '../../plumbing/http/multipart.js';
import { emptyShape, idParams, listOf } from '../../plumbing/http/shapes.js';
import { checkOwnOrStaff } from '../listings/access.js';
import { queueQuery } from '../staff/queues.js';
import { acceptPaper, openPaper, refusePaper } from './checking.js';
import { listPapers, showPaper } from './queue.js';
import { addPaper, latestPaper, withdrawPaper } from './sending.js';

const text = z.string().nullable();

const paperShape = z.object({
  id: z.string(),
  listingId: z.string(),
  kind: paperKind,
  status: z.enum(Object.keys(stateLabels(PAPER_LIFECYCLE))),
  refusal: paperRefusalSchema.shape.refusal.nullable(),
  createdAt: z.date(),
  endedAt: z.date().nullable().describe('When it was decided or lapsed, and its file erased'),
});

const paperToCheckShape = paperShape.extend({
  ownerId: z.string(),
  ownerName: text,
  contentType: text,
  listing: z.object({
    version: z.int(),
    title: text,
    cityId: text,
    locality: text,
    address: text,
    society: text,
  }),
  dueAt: z.date().nullable(),
  overdue: z.boolean(),
});

const binary = { schema: z.string().meta({ format: 'binary' }) };

const fileResponse = {
  description: 'The paper',
  content: { 'application/pdf': binary, 'image/jpeg': binary },
};

const aboutOne = (summary, answer, more) => ({
  schema: { summary, params: idParams, response: { 200: answer }, ...more },
});

export async function ownPaperRoutes(app, services) {
  await acceptFiles(app);

  app.get(
    '/listings/:id/paper',
    aboutOne(
      "What became of a listing's latest paper, for its owner and staff",
      z.object({ paper: paperShape.nullable() }),
    ),
    async ({ user, params }) => {
      await checkOwnOrStaff(services, user, params.id);
      return { paper: await latestPaper(services, params.id) };
    },
  );

  app.post(
    '/listings/:id/paper',
    aboutOne(
      `Add or replace a paper that only staff see: a photo or PDF as multipart "file", up to ${PAPER_LIMITS.megabytes} MB`,
      paperShape,
      { consumes: ['multipart/form-data'], querystring: z.object({ kind: paperKind }) },
    ),
    async (request) => {
      const { user, params, query } = request;
      const bytes = await receiveFile(request, PAPER_LIMITS.megabytes);
      return addPaper(services, user, params.id, { ...query, bytes });
    },
  );

  app.delete(
    '/listings/:id/paper',
    aboutOne('Withdraw and erase a waiting paper', emptyShape),
    async ({ user, params }) => {
      await withdrawPaper(services, user, params.id);
      return {};
    },
  );
}

export function staffPaperRoutes(app, services) {
  app.get(
    '/staff/papers',
    {
      schema: {
        summary: 'Papers to check, earliest deadline first',
        querystring: queueQuery,
        response: { 200: listOf(paperToCheckShape) },
      },
    },
    ({ query }) => listPapers(services, query),
  );

  app.get(
    '/staff/papers/:id',
    aboutOne('A paper, with the name and address that it must show', paperToCheckShape),
    ({ params }) => showPaper(services, params.id),
  );

  app.get(
    '/staff/papers/:id/file',
    aboutOne("A waiting paper's file. Each opening is logged.", fileResponse),
    async ({ user, params }, reply) => {
      const { bytes, contentType } = await openPaper(services, user, params.id);
      return reply.type(contentType).header('content-disposition', 'attachment').send(bytes);
    },
  );

  app.post(
    '/staff/papers/:id/accept',
    aboutOne('Accept a paper, and erase it', paperShape, {
      body: z.strictObject({ listingVersion: field.version }),
    }),
    ({ user, params, body }) => acceptPaper(services, user, params.id, body),
  );

  app.post(
    '/staff/papers/:id/refuse',
    aboutOne('Refuse a paper, and erase it', paperShape, { body: paperRefusalSchema }),
    ({ user, params, body }) => refusePaper(services, user, params.id, body),
  );
}
