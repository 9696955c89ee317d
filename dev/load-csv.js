// Loads a CSV of listings into a running local server, and reports what it refused and why.
import { countOf, groupDigits } from '#domain/basics/words.js';
import { readConfig } from '../server/plumbing/config.js';
import { inBatches } from '../server/plumbing/db/batches.js';
import { SetupError } from '../server/plumbing/errors.js';
import { createClient } from './drivers/client.js';
import { readListingsCsv } from './loader/csv.js';
import { MAX_ROWS_PER_LOAD } from './loader/listings.js';
import { runWithUsage } from './tools/command-line.js';

const USAGE = `Usage: node dev/load-csv.js <file> [--all-lines]

Loads a CSV as live listings into the local server on PORT. Its header names city, locality,
purpose, type, price, areaSqft, and any other listing field or ownerPhone.

  --all-lines   Name every refused line, and not only the first few for each reason`;

const FEW_LINES = 5;

/** Gives how many rows were stored, and the lines refused for each reason. */
async function send(url, rows) {
  const server = createClient(url);
  await server.post('/dev/listings', { items: [] }).catch(() => {
    throw new SetupError(`No local server answers at ${url}; run "npm start", or set PORT.`);
  });
  const linesByReason = new Map();
  let loaded = 0;
  for (const batch of inBatches(rows, MAX_ROWS_PER_LOAD)) {
    if (rows.length > batch.length) console.error(`Loading from line ${batch[0].line}…`);
    const items = batch.map(({ listing }) => listing);
    const { refused } = await server.post('/dev/listings', { items });
    loaded += batch.length - refused.length;
    for (const { index, fields } of refused) {
      for (const reason of Object.entries(fields).map((problem) => problem.join(': '))) {
        if (!linesByReason.has(reason)) linesByReason.set(reason, []);
        linesByReason.get(reason).push(batch[index].line);
      }
    }
  }
  return { loaded, linesByReason };
}

function report(rows, { loaded, linesByReason }, linesShown) {
  const refused = groupDigits(rows.length - loaded);
  console.log(`Loaded ${countOf(loaded, 'listing')} and refused ${refused}.`);
  const ignored = new Set(rows.flatMap(({ others }) => Object.keys(others)));
  if (ignored.size > 0)
    console.log(`Columns that name no listing field: ${[...ignored].join(', ')}`);
  for (const [reason, lines] of [...linesByReason].sort(([, a], [, b]) => b.length - a.length)) {
    const shown = [...lines.slice(0, linesShown), ...(lines.length > linesShown ? ['…'] : [])];
    console.log(`\n${reason}\n  ${countOf(lines.length, 'line')}: ${shown.join(', ')}`);
  }
}

const options = { 'all-lines': { type: 'boolean' } };

await runWithUsage({ usage: USAGE, options, takesFile: true }, async (flags, file) => {
  const rows = readListingsCsv(file);
  const outcome = await send(`http://127.0.0.1:${readConfig(process.env).port}`, rows);
  report(rows, outcome, flags['all-lines'] ? Infinity : FEW_LINES);
  if (outcome.loaded === 0) process.exitCode = 1;
});
