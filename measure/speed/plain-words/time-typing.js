// Times the reading of a search at each keystroke, in milliseconds of CPU time.
import { readFileSync } from 'node:fs';
import { MAX_SEARCH_LENGTH, readSearch } from '#domain/search/read-search.js';
import { createRandom } from '../../../dev/tools/random.js';
import { percentile, reportRatio } from '../../support/timing.js';

const FRAME_MS = 1000 / 60;
const SEARCHES = readFileSync(new URL('../../scores/plain-searches.txt', import.meta.url), 'utf8')
  .split('\n')
  .filter((line) => line.includes(' | '))
  .map((line) => line.split(' | '));

function timeToRead(text, cityId) {
  const start = process.cpuUsage();
  readSearch(text, cityId);
  const { user, system } = process.cpuUsage(start);
  return (user + system) / 1000;
}

const timesToType = (text, cityId) =>
  Array.from(text, (_, last) => timeToRead(text.slice(0, last + 1), cityId));

const report = (label, time) => console.log(`${label}: ${time.toFixed(1)} ms`);

// A city's indexes are built on first use.
const OPENING = 'zzzz';
report('The first unknown word of a visit', timeToRead(OPENING, 'bangalore'));
for (const cityId of new Set(SEARCHES.map(([id]) => id))) readSearch(OPENING, cityId);

const times = SEARCHES.flatMap(([cityId, text]) => timesToType(text, cityId));
report(`The median of ${times.length} keystrokes`, percentile(times, 0.5));
reportRatio('Their 95th percentile against a frame', percentile(times, 0.95), FRAME_MS, {
  atMost: 1,
});

const random = createRandom('plain words');
const nonsense = Array.from({ length: MAX_SEARCH_LENGTH }, () =>
  random.pick([...'abdehiklmnorstu    ']),
).join('');
report('The longest nonsense, pasted', timeToRead(nonsense, 'delhi'));
