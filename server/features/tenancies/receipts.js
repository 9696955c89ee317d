import { formatRupees, rupeesInWords } from '#domain/basics/rupees.js';
import { formatDate, formatMonth } from '#domain/basics/time.js';
import { sumOf, totalOf } from '#domain/tenancies/entries.js';
import { describeEntry, describeSource } from '#domain/tenancies/entry-wording.js';
import { financialYearOf, formatFinancialYear } from '#domain/tenancies/schedule.js';
import { shareOut } from '#domain/tenancies/shares.js';
import { conflict, invalid } from '../../plumbing/errors.js';
import { requireMonth } from './books.js';

const unconfirmedIn = (entries) => totalOf(entries.filter(({ status }) => status !== 'confirmed'));

/** Who a receipt is between, and `partOf`, which gives the payer's part of an amount. */
function partiesOf({ tenantName, landlordName, landlordPan, address, coTenants, coOwners }, index) {
  const owners = coOwners.length > 0 ? coOwners : [{ name: landlordName, pan: landlordPan }];
  if (index === undefined) {
    const payer = coTenants.map(({ name }) => name).join(', ') || tenantName;
    return { payer, owners, address, partOf: (amount) => amount };
  }
  if (!coTenants[index]) throw invalid({ tenant: 'This tenancy names no such co-tenant' });
  const partOf = (amount) => shareOut(amount, coTenants)[index];
  return { payer: coTenants[index].name, owners, address, partOf, isShare: true };
}

function ownerRows(owners, entries) {
  if (owners.length === 1) {
    return [
      ['Landlord', owners[0].name],
      ['Landlord’s PAN', owners[0].pan],
    ];
  }
  const parts = entries.map(({ amount }) => shareOut(amount, owners));
  return owners.map(({ name, pan }, index) => {
    const share = formatRupees(parts.reduce((total, each) => total + each[index], 0));
    return ['Joint owner', pan ? `${name}, PAN ${pan}: ${share}` : `${name}: ${share}`];
  });
}

function particulars({ payer, owners, address }, period, entries) {
  const unconfirmed = unconfirmedIn(entries);
  return {
    type: 'rows',
    rows: [
      ['Received from', payer],
      ...ownerRows(owners, entries),
      ['Property', address],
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

const signatures = ({ owners }) => ({
  type: 'signatures',
  signers: owners.map(({ name }) => ({ role: 'Landlord’s signature', name })),
});

function paymentLine(entry) {
  const reference = entry.note ? `, reference ${entry.note}` : '';
  const how = ` · ${describeEntry(entry)}${reference}. ${describeSource(entry)}.`;
  return [formatDate(entry.date), [{ bold: formatRupees(entry.amount) }, how]];
}

function subtitleOf({ isShare }, { rentPaid, due, waived }) {
  if (isShare) return `One tenant’s share of the ${formatRupees(rentPaid)} paid for the month`;
  return rentPaid < due - waived ? `Part of the month’s rent of ${formatRupees(due - waived)}` : '';
}

const monthPage = (parties, row) => [
  {
    type: 'title',
    text: `Rent receipt for ${formatMonth(row.month)}`,
    subtitle: subtitleOf(parties, row),
  },
  particulars(parties, row, row.entries),
  { type: 'heading', text: 'How it was paid' },
  { type: 'rows', rows: row.entries.map(paymentLine) },
  signatures(parties),
];

function summaryPage(parties, year, rows) {
  const period = { from: rows[0].from, to: rows.at(-1).to };
  const line = ({ month, entries }) => {
    const unconfirmed = unconfirmedIn(entries);
    const mark = unconfirmed ? ` (${formatRupees(unconfirmed)} unconfirmed)` : '';
    return [formatMonth(month), formatRupees(totalOf(entries)) + mark];
  };
  return [
    { type: 'title', text: 'Rent receipts', subtitle: formatFinancialYear(year) },
    particulars(
      parties,
      period,
      rows.flatMap(({ entries }) => entries),
    ),
    { type: 'heading', text: 'Month by month' },
    { type: 'rows', rows: rows.map(line) },
  ];
}

/** The entries that paid a month's rent, each with only the payer's part of that as its amount. */
const rentPaymentsOf = ({ entries }, { payments }, { partOf }) =>
  payments
    .map(({ entryId, rent }) => ({
      ...entries.find(({ id }) => id === entryId),
      amount: partOf(rent),
    }))
    .filter(({ amount }) => amount > 0)
    .sort((a, b) => a.date.localeCompare(b.date));

/**
 * A page for each month with rent paid. A year's pages follow a summary, and take in every term.
 * @param {object[]} terms The book, and the terms that it renews or is renewed by, in order.
 * @param {{ month?: string, year: number, tenant?: number }} asked `tenant` is a co-tenant's place.
 * @returns {import('../../plumbing/pdf/render.js').PdfDocument}
 */
export function receiptsOf(book, terms, { month, year, tenant }) {
  const parties = partiesOf(book, tenant);
  const withPayments = (term, row) => ({ ...row, entries: rentPaymentsOf(term, row, parties) });
  const asked = month
    ? [withPayments(book, requireMonth(book, month))]
    : terms.flatMap((term) =>
        term.months
          .filter((row) => financialYearOf(row.month) === year)
          .map((row) => withPayments(term, row)),
      );
  const rows = asked.filter(({ entries }) => entries.length > 0);
  if (rows.length === 0) {
    const period = month ? formatMonth(month) : formatFinancialYear(year);
    throw conflict('nothing_paid', `No rent has been paid for ${period}`);
  }
  const pages = rows.map((row) => monthPage(parties, row));
  if (!month) pages.unshift(summaryPage(parties, year, rows));
  return {
    title: 'Rent receipt',
    footer: 'From the rent book kept on Chaabi, for the landlord to sign.',
    blocks: pages.flatMap((page) => [{ type: 'pageBreak' }, ...page]),
  };
}

/** The financial years in which these terms have rent paid, the latest first. */
export function receiptYearsOf(terms) {
  const paid = terms.flatMap(({ months }) => months).filter(({ rentPaid }) => rentPaid > 0);
  const years = [...new Set(paid.map(({ month }) => financialYearOf(month)))].reverse();
  return years.map((year) => {
    const own = paid.filter(({ month }) => financialYearOf(month) === year);
    return {
      year,
      rentPaid: sumOf(own, 'rentPaid'),
      months: new Set(own.map(({ month }) => month)).size,
    };
  });
}
