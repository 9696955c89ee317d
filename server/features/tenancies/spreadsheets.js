import { stringify } from 'csv-stringify/sync';

const WORDS_IN_VALUES = /(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*|[ap]m|rs|inr/gi;
const VALUE = /^(?=.*\d)[\d\s.,:/()%₹$et+-]+$|^(true|false)$/i;

/** A spreadsheet would drop the zeros of cheque 000123, and read flat 12/3 or "Jan 27" as a date. */
export const asText = (typed) =>
  typed && VALUE.test(typed.replace(WORDS_IN_VALUES, '')) ? `'${typed}` : typed;

export const partiesOf = ({ tenantName, landlordName, address }) => ({
  tenant: asText(tenantName),
  landlord: asText(landlordName),
  property: asText(address),
});

/** @param {Record<string, string>} columns Headings, by the name of each line's value. */
export const spreadsheetOf = (lines, columns) =>
  stringify(lines, { columns, header: true, bom: true, escape_formulas: true, quoted_match: ';' });
