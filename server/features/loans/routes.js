import * as z from 'zod';
import * as field from '#domain/input/fields.js';
import { lenderResponseSchema, loanSchema } from '#domain/loans/input.js';
import { LOAN_LIFECYCLE, LOAN_SHELVES } from '#domain/loans/lifecycle.js';
import { idParams, listOf, pageQuery } from '../../plumbing/http/shapes.js';
import { creating } from '../idempotency/creating.js';
import { queueQuery } from '../staff/queues.js';
import { STAFF_VIEW_FIELDS } from '../staff/request-queue.js';
import { findLoan, listLoans, listShelf, loanQueue, recordResponse, submitLoan } from './leads.js';
import { loans } from './tables.js';

const loanShape = z.object({
  id: z.string(),
  userId: z.string(),
  cityId: z.string().nullable(),
  income: z.int(),
  amount: z.int(),
  status: z.enum(Object.keys(LOAN_LIFECYCLE.states)),
  version: z.int(),
  lenderName: z.string(),
  note: z.string().nullable(),
  createdAt: z.date(),
  respondedAt: z.date().nullable(),
});

const staffLoanShape = loanShape.extend(STAFF_VIEW_FIELDS);

export function loanRoutes(app, services) {
  app.post(
    '/loans',
    creating(services, {
      schema: {
        summary: 'Ask the partner lender about a loan. Income is monthly.',
        body: loanSchema,
      },
      shape: loanShape,
      table: loans,
      create: (services, { user, body }) => submitLoan(services, user, body),
    }),
  );

  app.get(
    '/loans',
    {
      schema: {
        summary: 'The user’s loan requests, newest first',
        querystring: pageQuery,
        response: { 200: listOf(loanShape) },
      },
    },
    ({ user, query }) => listLoans(services, user, query),
  );

  app.get(
    '/loans/:id',
    { schema: { summary: 'A loan request', params: idParams, response: { 200: loanShape } } },
    ({ user, params }) => findLoan(services, user, params.id),
  );
}

export function staffLoanRoutes(app, services) {
  const oneLoan = { params: idParams, response: { 200: staffLoanShape } };

  app.get(
    '/staff/loans',
    {
      schema: {
        summary: 'Waiting loan requests, earliest deadline first; or answered ones, latest first',
        querystring: queueQuery.extend({
          shelf: field
            .choice(LOAN_SHELVES, 'Choose waiting, contacted or declined')
            .default('waiting'),
        }),
        response: { 200: listOf(staffLoanShape) },
      },
    },
    ({ query }) => listShelf(services, query),
  );

  app.get(
    '/staff/loans/:id',
    { schema: { summary: 'A loan request with its customer', ...oneLoan } },
    ({ params }) => loanQueue.find(services, params.id),
  );

  for (const [move, { to }] of Object.entries(LOAN_LIFECYCLE.moves)) {
    const summary = `Record the lender’s response: ${to}`;
    app.post(
      `/staff/loans/:id/${move}`,
      { schema: { summary, body: lenderResponseSchema, ...oneLoan } },
      async ({ user, params, body }) => {
        await recordResponse(services, user, params.id, { move, ...body });
        return loanQueue.find(services, params.id);
      },
    );
  }
}
