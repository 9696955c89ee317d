import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { toIsoDate } from '#domain/input/dates.js';
import { plainDigits } from '#domain/input/typed-numbers.js';
import { OWN_FIELDS } from '#domain/listings/changes.js';
import { FACTS } from '#domain/listings/facts.js';
import { SetupError } from '../../server/plumbing/errors.js';

const DELIMITERS = [',', ';', '\t', '|'];
const ROWS_TO_SEEK_HEADER_IN = 20;
const NEEDED_FIELDS = ['cityId', 'locality', 'purpose', 'type', 'price', 'areaSqft'];
const NO_VALUE = /^(|[-–—]|#?n\/?a|nan|none|null|\\N)$/i;
// One such date shows that the file's others, such as 04/02/2027, would be misread.
const MONTH_FIRST = /^(0?[1-9]|1[0-2])[./-](1[3-9]|2\d|3[01])[./-]\d/;

const bare = (words) =>
  words
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');

const FIELD_OF_HEADING = new Map([
  ...[...OWN_FIELDS, 'ownerPhone'].map((name) => [bare(name), name]),
  ...Object.entries({ city: 'cityId', area: 'areaSqft', latitude: 'lat', longitude: 'lng' }),
]);
const fieldOf = (heading) => FIELD_OF_HEADING.get(bare(heading));
const isHeader = ({ record }) => NEEDED_FIELDS.every((name) => record.map(fieldOf).includes(name));

// A cell that these readers do not recognise is passed on as typed, for the product's rules to judge.
const oneOf = (cell, { options }) =>
  Object.keys(options).find((key) => [key, options[key]].map(bare).includes(bare(cell))) ?? cell;
const wholeNumber = (cell) => (/^\d+$/.test(cell) ? Number(cell) : cell);
const degrees = (cell) => {
  const value = Number(plainDigits(cell).replace(',', '.'));
  return Number.isFinite(value) ? value : cell;
};
const list = (cell) => cell.split(/\s*[,;|]\s*/);

const READER_OF_KIND = {
  oneOf,
  severalOf: (cell, fact) => list(cell).map((item) => oneOf(item, fact)),
  photos: list,
  rupees: wholeNumber,
  deposit: wholeNumber,
  area: wholeNumber,
  count: wholeNumber,
  number: wholeNumber,
  degrees,
  date: toIsoDate,
};

const readCell = (cell, fact) => READER_OF_KIND[fact?.kind]?.(cell, fact) ?? cell;

const recordsIn = (bytes, options) =>
  parse(bytes, {
    bom: true,
    info: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_empty_values: true,
    ...options,
  });

/** The header and the records under it. The delimiter is whichever one yields a header. */
function readTable(bytes) {
  const delimiter = DELIMITERS.find((delimiter) =>
    recordsIn(bytes, { delimiter, to: ROWS_TO_SEEK_HEADER_IN, skip_records_with_error: true }).some(
      isHeader,
    ),
  );
  if (!delimiter) throw new Error(`it needs a header row with ${NEEDED_FIELDS.join(', ')}`);
  const records = recordsIn(bytes, { delimiter });
  const [header, ...body] = records.slice(records.findIndex(isHeader));
  return { headings: header.record, body };
}

function columnsOf(headings) {
  const fields = headings.map(fieldOf);
  const repeated = fields.find((field, position) => field && fields.indexOf(field) < position);
  if (repeated) throw new Error(`two columns give ${repeated}; remove one`);
  return headings.map((heading, position) => ({ heading, field: fields[position] }));
}

function readRow(columns, { record, info: { lines: line } }) {
  if (record.some((cell) => cell.includes('\ufffd'))) {
    throw new Error(`line ${line} is not UTF-8 text; save the file as "CSV UTF-8"`);
  }
  if (record.slice(columns.length).some(Boolean)) {
    throw new Error(`line ${line} has more cells than the header; quote cells that hold commas`);
  }
  const row = { line, listing: {}, others: {} };
  columns.forEach(({ heading, field }, position) => {
    const cell = record[position]?.trim() ?? '';
    if (NO_VALUE.test(cell)) return;
    if (FACTS[field]?.kind === 'date' && MONTH_FIRST.test(cell)) {
      throw new Error(
        `line ${line} has the month first in ${cell}; put the day first in every date`,
      );
    }
    if (field) row.listing[field] = readCell(cell, FACTS[field]);
    else row.others[heading] = cell;
  });
  return row;
}

/**
 * Reads a CSV of listings, as a program or a spreadsheet saves it.
 * @returns {{ line: number, listing: object, others: Record<string, string> }[]} `listing` is a row
 *   for `POST /dev/listings`, and `others` holds the columns that name no listing field.
 */
export function readListingsCsv(filePath) {
  try {
    const { headings, body } = readTable(readFileSync(filePath));
    const columns = columnsOf(headings);
    return body.map((record) => readRow(columns, record));
  } catch (error) {
    throw new SetupError(`${filePath} cannot be read: ${error.message}.`);
  }
}
