import * as z from 'zod';
import * as field from '#domain/input/fields.js';
import { financialYearOf } from '#domain/tenancies/schedule.js';
import { idParams } from '../../plumbing/http/shapes.js';
import { renderPdf } from '../../plumbing/pdf/render.js';
import { pdfResponse, sendPdf } from '../../plumbing/pdf/send.js';
import { openBook, openBooks } from './books.js';
import { ledgerOf } from './ledger.js';
import { receiptsOf } from './receipts.js';
import { findTenancy, today } from './store.js';
import { tenanciesAs } from './views.js';

const yearQuery = z.object({
  year: z
    .string()
    .regex(/^(19|20)\d\d$/, 'Give the year in which April falls, such as 2026')
    .transform(Number)
    .optional(),
});

const ledgerSchema = {
  querystring: yearQuery,
  response: { 200: { description: 'A CSV file', content: { 'text/csv': { schema: z.string() } } } },
};

export function documentRoutes(app, services) {
  const config = { perMinute: 60 };

  async function sendLedger(reply, rows, { year }) {
    const csv = ledgerOf(await openBooks(services, rows), year);
    return reply
      .type('text/csv; charset=utf-8')
      .header('content-disposition', 'attachment; filename="rent-ledger.csv"')
      .send(Buffer.from(csv));
  }

  app.get(
    '/tenancies/:id/receipts',
    {
      config,
      schema: {
        summary: 'Rent receipts for a month, or for April to March (this year’s, unless given)',
        params: idParams,
        querystring: yearQuery.extend({ month: field.month.optional() }),
        response: pdfResponse,
      },
    },
    async ({ user, params, query }, reply) => {
      const { month, year = financialYearOf(today(services)) } = query;
      const book = await openBook(services, await findTenancy(services, user, params.id));
      const pdf = await renderPdf(receiptsOf(book, { month, year }));
      return sendPdf(reply, pdf, `rent-receipts-${month ?? year}.pdf`);
    },
  );

  app.get(
    '/tenancies/:id/ledger.csv',
    { config, schema: { summary: 'A tenancy’s ledger', params: idParams, ...ledgerSchema } },
    async ({ user, params, query }, reply) =>
      sendLedger(reply, [await findTenancy(services, user, params.id)], query),
  );

  app.get(
    '/me/rent-roll/ledger.csv',
    { config, schema: { summary: 'One ledger of all a landlord’s tenancies', ...ledgerSchema } },
    async ({ user, query }, reply) =>
      sendLedger(reply, await tenanciesAs(services, user, 'landlord'), query),
  );
}
