import { formatRupees, rupeesInWords } from '#domain/basics/rupees.js';
import { formatDate, formatMonth } from '#domain/basics/time.js';
import { totalOf } from '#domain/tenancies/entries.js';
import { describeEntry, describeSource } from '#domain/tenancies/entry-wording.js';
import { financialYearOf, formatFinancialYear } from '#domain/tenancies/schedule.js';
import { conflict } from '../../plumbing/errors.js';
import { requireMonth } from './books.js';

const unconfirmedIn = (entries) => totalOf(entries.filter(({ status }) => status === 'recorded'));

function particulars(book, period, entries) {
  const unconfirmed = unconfirmedIn(entries);
  return {
    type: 'rows',
    rows: [
      ['Received from', book.tenantName],
      ['Landlord', book.landlordName],
      ['Landlord’s PAN', book.landlordPan],
      ['Property', book.address],
      ['Period', `${formatDate(period.from)} to ${formatDate(period.to)}`],
      ['Rent paid', [{ bold: formatRupees(totalOf(entries)) }]],
      ['In words', `${rupeesInWords(totalOf(entries))} only`],
      [
        'Unconfirmed',
        unconfirmed > 0 && [
          { bold: `${formatRupees(unconfirmed)} of this is not confirmed by the landlord` },
        ],
      ],
    ],
  };
}

const signature = ({ landlordName }) => ({
  type: 'signatures',
  signers: [{ role: 'Landlord’s signature', name: landlordName }],
});

function paymentLine(entry) {
  const reference = entry.note ? `, reference ${entry.note}` : '';
  const how = ` · ${describeEntry(entry)}${reference}. ${describeSource(entry)}.`;
  return [formatDate(entry.date), [{ bold: formatRupees(entry.amount) }, how]];
}

const monthPage = (book, row) => [
  {
    type: 'title',
    text: `Rent receipt for ${formatMonth(row.month)}`,
    subtitle:
      row.rentPaid < row.due - row.waived
        ? `Part of the month’s rent of ${formatRupees(row.due - row.waived)}`
        : '',
  },
  particulars(book, row, row.entries),
  { type: 'heading', text: 'How it was paid' },
  { type: 'rows', rows: row.entries.map(paymentLine) },
  signature(book),
];

function summaryPage(book, year, rows) {
  const period = { from: rows[0].from, to: rows.at(-1).to };
  const line = ({ month, rentPaid, entries }) => {
    const unconfirmed = unconfirmedIn(entries);
    const mark = unconfirmed ? ` (${formatRupees(unconfirmed)} unconfirmed)` : '';
    return [formatMonth(month), formatRupees(rentPaid) + mark];
  };
  return [
    { type: 'title', text: 'Rent receipts', subtitle: formatFinancialYear(year) },
    particulars(
      book,
      period,
      rows.flatMap(({ entries }) => entries),
    ),
    { type: 'heading', text: 'Month by month' },
    { type: 'rows', rows: rows.map(line) },
  ];
}

/** The entries that paid a month's rent, each with only that much as its amount. */
const rentPaymentsOf = ({ entries }, { payments }) =>
  payments
    .filter(({ rent }) => rent > 0)
    .map(({ entryId, rent }) => ({ ...entries.find(({ id }) => id === entryId), amount: rent }))
    .sort((a, b) => a.date.localeCompare(b.date));

/**
 * A page for each month with rent paid. A year's pages follow a summary.
 * @returns {import('../../plumbing/pdf/render.js').PdfDocument}
 */
export function receiptsOf(book, { month, year }) {
  const asked = month
    ? [requireMonth(book, month)]
    : book.months.filter((row) => financialYearOf(row.month) === year);
  const rows = asked
    .filter(({ rentPaid }) => rentPaid > 0)
    .map((row) => ({ ...row, entries: rentPaymentsOf(book, row) }));
  if (rows.length === 0) {
    const period = month ? formatMonth(month) : formatFinancialYear(year);
    throw conflict('nothing_paid', `No rent has been paid for ${period}`);
  }
  const pages = rows.map((row) => monthPage(book, row));
  if (!month) pages.unshift(summaryPage(book, year, rows));
  return {
    title: 'Rent receipt',
    footer: 'From the rent book kept on Chaabi, for the landlord to sign.',
    blocks: pages.flatMap((page) => [{ type: 'pageBreak' }, ...page]),
  };
}
