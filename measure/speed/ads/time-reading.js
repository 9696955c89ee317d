// Times the reading of an ad, and of the texts that are hardest on each of its parts.
import { readAd } from '#domain/listings/read-ad.js';
import { createRandom } from '../../../dev/tools/random.js';
import { reportRatio } from '../../support/timing.js';

const LONGEST_AD = 10_000;
const ROUNDS = 7;
const AD =
  '2BHK in Sample Greens, Wakad. 3rd floor of 7, 980 sft. Rent 24k, dep 2 months. No lift. ';
const REPEATED = [
  AD,
  '9',
  '1,',
  '1 ',
  '1.',
  ' ',
  '\n',
  'a',
  'a.',
  '2k rent ',
  'rera ',
  'no ',
  'near ',
  'Wakad, ',
  'available 1-',
  'gate 1:',
  '24 x ',
  '🏠',
  'lift ❌ ',
];

const random = createRandom('ads');
const drawn = (characters) =>
  Array.from({ length: LONGEST_AD }, () => random.pick([...characters])).join('');

const TEXTS = {
  ...Object.fromEntries(
    REPEATED.map((piece) => [JSON.stringify(piece.slice(0, 12)), piece.repeat(LONGEST_AD)]),
  ),
  'random Latin': drawn('abcdehiklmnoprstu    '),
  'random Devanagari': drawn('कखगचजटतदनपबमयरलवसहािीुेो     '),
  'random figures and marks': drawn('0123456789 ,.-/:+x₹kl'),
};

/** The least of a few readings, in milliseconds of CPU time, since garbage collection falls on some. */
function timeToRead(text) {
  const times = Array.from({ length: ROUNDS }, () => {
    const start = process.cpuUsage();
    readAd(text, 'pune');
    const { user, system } = process.cpuUsage(start);
    return (user + system) / 1000;
  });
  return Math.min(...times);
}

console.log(`An ad of ${AD.length} characters: ${timeToRead(AD).toFixed(1)} ms`);
for (const [name, text] of Object.entries(TEXTS)) {
  const [quarter, whole] = [LONGEST_AD / 4, LONGEST_AD].map((length) =>
    timeToRead(text.slice(0, length)),
  );
  // Linear time gives 4, and quadratic time 16.
  reportRatio(`Four times as much ${name}`, whole, quarter, { atMost: 6 });
}
