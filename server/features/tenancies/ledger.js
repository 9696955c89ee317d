import { stringify } from 'csv-stringify/sync';
import { describeEntry, describeSource } from '#domain/tenancies/entry-wording.js';
import { financialYearOf } from '#domain/tenancies/schedule.js';

const COLUMNS = {
  month: 'Month',
  date: 'Date',
  what: 'Entry',
  due: 'Due',
  paid: 'Paid',
  reversed: 'Taken back',
  reference: 'Reference',
  source: 'Source',
  tenant: 'Tenant',
  landlord: 'Landlord',
  property: 'Property',
};

const WORDS_IN_VALUES = /(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*|[ap]m|rs|inr/gi;
const VALUE = /^(?=.*\d)[\d\s.,:/()%₹$et+-]+$|^(true|false)$/i;

/** A spreadsheet would drop the zeros of cheque 000123, and read flat 12/3 or "Jan 27" as a date. */
const asText = (typed) =>
  typed && VALUE.test(typed.replace(WORDS_IN_VALUES, '')) ? `'${typed}` : typed;

function linesOf({ months, entries, tenantName, landlordName, address }) {
  const charges = months.map(({ month, dueDate, due }) => ({
    month,
    date: dueDate,
    what: 'Rent due',
    due,
  }));
  const receipts = entries
    .filter(({ month, status }) => month && status !== 'pending')
    .map((entry) => ({
      month: entry.month,
      date: entry.date,
      what: describeEntry(entry),
      [entry.reversesId ? 'reversed' : 'paid']: Math.abs(entry.amount),
      reference: asText(entry.note),
      source: describeSource(entry),
    }));
  const parties = {
    tenant: asText(tenantName),
    landlord: asText(landlordName),
    property: asText(address),
  };
  return [...charges, ...receipts]
    .sort((a, b) => a.month.localeCompare(b.month))
    .map((line) => ({ ...line, ...parties }));
}

/** Each month's rent and what was set against it: for one financial year, or for all. */
export function ledgerOf(books, year) {
  const lines = books
    .flatMap(linesOf)
    .filter(({ month }) => !year || financialYearOf(month) === year);
  return stringify(lines, {
    columns: COLUMNS,
    header: true,
    bom: true,
    escape_formulas: true,
    quoted_match: ';',
  });
}
