// Scores the reader of searches in plain words against labelled ones.
import { readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';
import { readSearch } from '#domain/search/read-search.js';
import { runWithUsage } from '../../dev/tools/command-line.js';
import { LABELLED_AT, queryMeant } from '../../test/support/search-meanings.js';

const USAGE = `Usage: node measure/scores/plain-searches.js [--tuning] [--misses] <searches.txt>

Each line is "cityId | search | filters", as in plain-searches.txt. Every other line is in the half to
tune on (--tuning), and the rest are the half to score, which is the default. --misses prints the
searches that were not read exactly.`;

function judged(line) {
  const [cityId, text, label] = line.split(' | ');
  const meant = queryMeant(label, cityId);
  const { filters, unused } = readSearch(text, cityId, { now: LABELLED_AT });
  const differing = (one, other) =>
    Object.keys(one).filter((name) => !isDeepStrictEqual(one[name], other[name]));
  return {
    text,
    meant,
    filters,
    unused,
    missed: differing(meant, filters),
    wrong: differing(filters, meant),
  };
}

const options = { tuning: { type: 'boolean' }, misses: { type: 'boolean' } };

await runWithUsage(
  { usage: USAGE, options, takesFile: true },
  ({ tuning = false, misses }, file) => {
    const searches = readFileSync(file, 'utf8')
      .split('\n')
      .filter((line) => line && !line.startsWith('#'))
      .filter((_, row) => (row % 2 === 0) === tuning)
      .map(judged);
    const inexact = searches.filter(({ missed, wrong }) => missed.length + wrong.length > 0);
    const count = (namesOf) => searches.flatMap(namesOf).length;
    if (misses) inexact.forEach((search) => console.log(JSON.stringify(search)));
    console.log(`Read exactly: ${searches.length - inexact.length} of ${searches.length} searches`);
    console.log(
      `Missed: ${count(({ missed }) => missed)} of ${count(({ meant }) => Object.keys(meant))} filters meant`,
    );
    console.log(
      `Wrong: ${count(({ wrong }) => wrong)} of ${count(({ filters }) => Object.keys(filters))} filters given`,
    );
  },
);
