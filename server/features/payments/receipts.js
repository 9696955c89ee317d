import { formatRupees, rupeesInWords } from '#domain/basics/rupees.js';
import { PAID_STATUSES, paymentStanding } from '#domain/payments/lifecycle.js';
import { payeeLines, priceLines, receiptFileName, recordLines } from '#domain/payments/receipt.js';
import { conflict } from '../../plumbing/errors.js';
import { idParams } from '../../plumbing/http/shapes.js';
import { renderPdf } from '../../plumbing/pdf/render.js';
import { pdfResponse, sendPdf } from '../../plumbing/pdf/send.js';
import { getPayment } from './queries.js';

const section = (text, lines) => [
  { type: 'heading', text },
  { type: 'rows', rows: lines.map(({ label, value }) => [label, value]) },
];

const chargesOf = (payment) =>
  section('Charges', [
    ...priceLines(payment),
    { label: 'Total', value: [{ bold: formatRupees(payment.total) }] },
  ]);

const receiptOf = (payment) => ({
  title: 'Payment receipt',
  footer: 'Paid by credit card through Chaabi. This receipt needs no signature.',
  blocks: [
    {
      type: 'title',
      text: `${paymentStanding(payment).label}: ${formatRupees(payment.amount)}`,
      subtitle: rupeesInWords(payment.amount),
    },
    ...section('Payee', payeeLines(payment)),
    ...(payment.direction === 'sent' ? chargesOf(payment) : []),
    ...section('Record', recordLines(payment)),
  ],
});

export function receiptRoutes(app, services) {
  app.get(
    '/payments/:id/receipt',
    {
      config: { perMinute: 60 },
      schema: { summary: 'A payment’s receipt, as a PDF', params: idParams, response: pdfResponse },
    },
    async ({ user, params }, reply) => {
      const payment = await getPayment(services, user, params.id);
      if (!PAID_STATUSES.includes(payment.status)) {
        throw conflict('wrong_state', 'Only a payment that went through has a receipt');
      }
      return sendPdf(reply, await renderPdf(receiptOf(payment)), receiptFileName(payment));
    },
  );
}
