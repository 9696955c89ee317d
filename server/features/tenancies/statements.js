import { formatRupees } from '#domain/basics/rupees.js';
import { formatDate } from '#domain/basics/time.js';
import { sumOf } from '#domain/tenancies/entries.js';
import { formatFinancialYear } from '#domain/tenancies/schedule.js';
import { DEPOSIT_FIGURES, YEAR_FIGURES, yearFiguresOf } from '#domain/tenancies/statement.js';
import { spreadsheetOf } from '../../plumbing/http/csv.js';
import { partiesOf } from './spreadsheets.js';

const FIGURES = { ...YEAR_FIGURES, ...DEPOSIT_FIGURES };
const ALWAYS_SHOWN = ['rent', 'rentReceived', 'heldAtEnd'];

/** A tenancy's line of the year's statement, or none if nothing of it falls in that year. */
export function statementLinesOf(book, year, today) {
  const { tenantName, landlordName, address, startDate } = book;
  const figures = yearFiguresOf(book, year, today);
  const isEmpty = Object.values(figures).every((amount) => amount === 0);
  return isEmpty ? [] : [{ tenantName, landlordName, address, startDate, ...figures }];
}

const totalsOf = (lines) =>
  Object.fromEntries(Object.keys(FIGURES).map((name) => [name, sumOf(lines, name)]));

export const statementCsv = (lines) =>
  spreadsheetOf(
    [
      ...lines.map((line) => ({ ...line, ...partiesOf(line) })),
      { property: 'Total', ...totalsOf(lines) },
    ],
    { property: 'Property', tenant: 'Tenant', startDate: 'Term from', ...FIGURES },
  );

const figureRows = (figures) => ({
  type: 'rows',
  isOfAmounts: true,
  keepsWithNext: true,
  rows: Object.entries(FIGURES)
    .filter(([name]) => figures[name] !== 0 || ALWAYS_SHOWN.includes(name))
    .map(([name, label]) => {
      const amount = formatRupees(figures[name]);
      return [label, name === 'rentReceived' ? [{ bold: amount }] : amount];
    }),
});

/** @returns {import('../../plumbing/pdf/render.js').PdfDocument} */
export const statementDocument = (lines, { year, today }) => ({
  title: 'Landlord’s statement',
  footer: `From the rent books kept on Chaabi, as they stood on ${formatDate(today)}.`,
  blocks: [
    { type: 'title', text: 'Landlord’s statement', subtitle: formatFinancialYear(year) },
    lines.length !== 1 && { type: 'heading', text: 'All tenancies' },
    lines.length !== 1 && figureRows(totalsOf(lines)),
    ...lines.flatMap((line) => [
      { type: 'heading', text: line.address },
      {
        type: 'paragraph',
        text: `Let by ${line.landlordName} to ${line.tenantName} from ${formatDate(line.startDate)}.`,
        keepsWithNext: true,
      },
      figureRows(line),
    ]),
    {
      type: 'note',
      text: 'Rent and bills count in the year of the month that they are for, and deposits on the day that they moved. Tax withheld is as recorded in the books: check it against your annual tax statement.',
    },
  ],
});
