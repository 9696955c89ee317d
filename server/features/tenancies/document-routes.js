import * as z from 'zod';
import * as field from '#domain/input/fields.js';
import { financialYearOf } from '#domain/tenancies/schedule.js';
import { MAX_SHARERS } from '#domain/tenancies/shares.js';
import { inBatches } from '../../plumbing/db/batches.js';
import { csvResponse, sendCsv, spreadsheetOf } from '../../plumbing/http/csv.js';
import { idParams } from '../../plumbing/http/shapes.js';
import { renderPdf } from '../../plumbing/pdf/render.js';
import { pdfResponse, sendPdf } from '../../plumbing/pdf/send.js';
import { openBooks } from './books.js';
import { LEDGER_COLUMNS, ledgerLinesOf } from './ledger.js';
import { withChanges } from './proposals.js';
import { receiptYearsOf, receiptsOf } from './receipts.js';
import { termsAround } from './renewals.js';
import { statementCsv, statementDocument, statementLinesOf } from './statements.js';
import { findTenancy, today } from './store.js';
import { tenanciesAs } from './views.js';

const BOOKS_AT_A_TIME = 20;

const config = { perMinute: 60 };

const yearQuery = z.object({
  year: z
    .string()
    .regex(/^(19|20)\d\d$/, 'Give the year in which April falls, such as 2026')
    .transform(Number)
    .optional(),
});

const csvSchema = { querystring: yearQuery, response: csvResponse };

/** Opens a few books at a time, so that other requests get their turn. An offer has no lines. */
async function linesOfBooks(services, rows, linesOf) {
  const lines = [];
  for (const batch of inBatches(
    rows.filter(({ isOffer }) => !isOffer),
    BOOKS_AT_A_TIME,
  )) {
    const books = await withChanges(services, await openBooks(services, batch));
    lines.push(books.flatMap(linesOf));
  }
  return lines.flat();
}

export function receiptRoutes(app, services) {
  const termsOf = async ({ user, params }) =>
    openBooks(
      services,
      await termsAround(services, user, await findTenancy(services, user, params.id)),
    );

  app.get(
    '/tenancies/:id/receipts',
    {
      config,
      schema: {
        summary: 'Rent receipts for a month, or for April to March (this year’s, unless given)',
        params: idParams,
        querystring: yearQuery.extend({
          month: field.month.optional(),
          tenant: field
            .wholeNumber({ min: 0, max: MAX_SHARERS.coTenants - 1 })
            .optional()
            .describe('For one co-tenant’s share, their place in `coTenants`, from 0'),
        }),
        response: pdfResponse,
      },
    },
    async (request, reply) => {
      const { month, tenant, year = financialYearOf(today(services)) } = request.query;
      const terms = await termsOf(request);
      const book = terms.find(({ id }) => id === request.params.id.toLowerCase());
      const pdf = await renderPdf(receiptsOf(book, terms, { month, year, tenant }));
      return sendPdf(reply, pdf, `rent-receipts-${month ?? year}.pdf`);
    },
  );

  const yearShape = z.object({ year: z.int(), rentPaid: z.int(), months: z.int() });
  app.get(
    '/tenancies/:id/receipt-years',
    {
      schema: {
        summary: 'The financial years that have receipts, across this tenancy’s renewals',
        params: idParams,
        response: { 200: z.object({ years: z.array(yearShape) }) },
      },
    },
    async (request) => ({ years: receiptYearsOf(await termsOf(request)) }),
  );
}

export function ledgerRoutes(app, services) {
  async function sendLedger(reply, rows, { year }) {
    const lines = await linesOfBooks(services, rows, (book) => ledgerLinesOf(book, year));
    return sendCsv(reply, spreadsheetOf(lines, LEDGER_COLUMNS), 'rent-ledger.csv');
  }

  app.get(
    '/tenancies/:id/ledger.csv',
    { config, schema: { summary: 'A tenancy’s ledger', params: idParams, ...csvSchema } },
    async ({ user, params, query }, reply) =>
      sendLedger(reply, [await findTenancy(services, user, params.id)], query),
  );

  app.get(
    '/me/rent-roll/ledger.csv',
    { config, schema: { summary: 'One ledger of all a landlord’s tenancies', ...csvSchema } },
    async ({ user, query }, reply) =>
      sendLedger(reply, await tenanciesAs(services, user, 'landlord'), query),
  );
}

export function statementRoutes(app, services) {
  const summary = 'A landlord’s statement for April to March (this year’s, unless given)';

  async function statementOf({ user, query }) {
    const day = today(services);
    const { year = financialYearOf(day) } = query;
    const rows = await tenanciesAs(services, user, 'landlord');
    const lines = await linesOfBooks(services, rows, (book) => statementLinesOf(book, year, day));
    return { lines, year, today: day };
  }

  app.get(
    '/me/rent-roll/statement',
    { config, schema: { summary, querystring: yearQuery, response: pdfResponse } },
    async (request, reply) => {
      const { lines, ...when } = await statementOf(request);
      const pdf = await renderPdf(statementDocument(lines, when));
      return sendPdf(reply, pdf, `rent-statement-${when.year}.pdf`);
    },
  );

  app.get(
    '/me/rent-roll/statement.csv',
    { config, schema: { summary, ...csvSchema } },
    async (request, reply) => {
      const { lines, year } = await statementOf(request);
      return sendCsv(reply, statementCsv(lines), `rent-statement-${year}.csv`);
    },
  );
}
