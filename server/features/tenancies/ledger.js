// For any month, Paid less Taken back is what the book shows as paid, and Due less Waived as owed.
import { ENTRY_KINDS, totalOf } from '#domain/tenancies/entries.js';
import { describeEntry, describeMeter, describeSource } from '#domain/tenancies/entry-wording.js';
import { financialYearOf } from '#domain/tenancies/schedule.js';
import { asText, partiesOf } from './spreadsheets.js';

export const LEDGER_COLUMNS = {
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
  waived: 'Waived',
  uncounted: 'Not counted',
};

const lineOf = (entry, figures) => ({
  month: entry.month,
  date: entry.date,
  what: describeEntry(entry),
  reference: asText(entry.note ?? (entry.meter && describeMeter(entry.meter))),
  source: describeSource(entry),
  ...figures,
});

function monthLines({ month, dueDate: date, due, maintenance, waived, billIds, payments }, byId) {
  return [
    { date, what: 'Rent due', due },
    maintenance > 0 && { date, what: 'Maintenance', due: maintenance },
    ...billIds.map((id) => lineOf(byId.get(id), { due: byId.get(id).amount })),
    waived > 0 && { date, what: ENTRY_KINDS.waiver.label, waived },
    ...payments.map(({ entryId, amount }) => lineOf(byId.get(entryId), { paid: amount })),
  ]
    .filter(Boolean)
    .map((line) => ({ ...line, month }));
}

/** What the months' lines leave out of a payment: it is credit, disputed, post-dated or taken back. */
function restOf(entry, parts) {
  if (entry.reversesId) return lineOf(entry, { reversed: -entry.amount });
  if (entry.isReversed) return lineOf(entry, { paid: entry.amount });
  const uncounted = entry.amount - totalOf(parts.filter(({ entryId }) => entryId === entry.id));
  return uncounted > 0 ? lineOf(entry, { uncounted }) : [];
}

/** Each month's rent and charges, and what was set against them: for one financial year, or for all. */
export function ledgerLinesOf(book, year) {
  const { months, entries } = book;
  const byId = new Map(entries.map((entry) => [entry.id, entry]));
  const parts = months.flatMap(({ payments }) => payments);
  const payments = entries.filter(
    ({ kind, status }) => ENTRY_KINDS[kind].pays && status !== 'pending',
  );
  // A correction goes in the year of what it corrects, so that the two cancel there.
  const placeOf = (entry) => entry.month ?? (byId.get(entry.reversesId) ?? entry).date;
  const lines = [
    ...months.flatMap((row) => monthLines(row, byId).map((line) => [row.month, line])),
    ...payments.flatMap((entry) =>
      [restOf(entry, parts)].flat().map((line) => [placeOf(entry), line]),
    ),
  ];
  return lines
    .filter(([place]) => !year || financialYearOf(place) === year)
    .sort(([a], [b]) => a.localeCompare(b))
    .map(([, line]) => ({ ...line, ...partiesOf(book) }));
}
