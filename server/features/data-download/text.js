import { formatInstant } from '#domain/basics/time.js';

// Without it, some viewers take Indian scripts for Latin-1.
const BYTE_ORDER_MARK = '\ufeff';

const PREFACE = `Your data at Chaabi
Amounts are in rupees. Agreements and receipts can be saved as PDFs from their own pages in the app.`;

function labelOf(name) {
  const words = name
    .replace(/E164$/, '')
    .replace(/[A-Z]|\d+/g, (start) => ` ${start.toLowerCase()}`);
  return words[0].toUpperCase() + words.slice(1);
}

function say(value) {
  if (Array.isArray(value)) return value.map(say).join(', ');
  if (value instanceof Date) return formatInstant(value);
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  if (value instanceof Object) return `\n${linesOf(value)}`;
  return String(value ?? '');
}

/** A value's later lines are indented, so that no message can pass for a record. */
const linesOf = (record) =>
  Object.entries(record)
    .map(([name, value]) => [labelOf(name), say(value)])
    .filter(([, text]) => text.trim())
    .map(([label, text]) => `${label}: ${text.replace(/\r\n|[\n\r\u0085\u2028\u2029]/g, '\n    ')}`)
    .join('\n');

/** Writes `contentsFor` for a person to read, in a file that any phone opens. */
export async function* asText({ summary, lists }) {
  yield `${BYTE_ORDER_MARK}${PREFACE}\n\n${linesOf(summary)}\n`;
  for (const { name, pages } of lists) {
    let heading = `\n\n== ${labelOf(name)} ==\n`;
    for await (const items of pages) {
      yield heading + items.map((item) => `\n${linesOf(item)}\n`).join('');
      heading = '';
    }
  }
}
