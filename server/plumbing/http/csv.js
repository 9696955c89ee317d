import { stringify } from 'csv-stringify/sync';
import * as z from 'zod';

/** @param {Record<string, string>} columns Headings, by the name of each line's value. */
export const spreadsheetOf = (lines, columns) =>
  stringify(lines, { columns, header: true, bom: true, escape_formulas: true, quoted_match: ';' });

export const csvResponse = {
  200: { description: 'A CSV file', content: { 'text/csv': { schema: z.string() } } },
};

export const sendCsv = (reply, csv, name) =>
  reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${name}"`)
    .send(Buffer.from(csv));
