// Scores the reader of pasted ads against public listings.
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { readAd } from '#domain/listings/read-ad.js';
import { reportTarget, runWithUsage } from '../../dev/tools/command-line.js';
import { createRandom } from '../../dev/tools/random.js';

const USAGE = `Usage: node measure/scores/ads.js [--tuning] [--misses] [--sample <count>] <ads.csv>

The file's columns are source, cityId, text, price and rooms, the last two as the site listed them.
A hash of each text puts it in the half to tune on (--tuning) or the half to score, which is the default.
--misses prints the ads whose price or bedrooms were not found. --sample prints a seeded few from each
source, with all that was filled, for checking by eye. Exits with 1 when a target is missed.`;

const SHARE_TO_FIND = 0.9;
const SHARE_WRONG = 0.03;

// What counts as stated is judged apart from the reader: the listed figure stands in the text.
const FIGURE = /(\d[\d,]*(?:\.\d+)?) ?(k|l|cr|)(?:a(?:c|kh)s?|ores?)?(?![a-z])/gi;
const UNITS = { '': 1, k: 1e3, l: 1e5, cr: 1e7 };
const COUNT = /\b(\d+|one|two|three|four|five|six)[ -]?(?:bhk|b\.h\.k|bed ?room|rk\b)/gi;
const SPELT = ['one', 'two', 'three', 'four', 'five', 'six'];

const FIGURES_IN = {
  price: (text) =>
    Array.from(text.matchAll(FIGURE), ([, figure, unit]) =>
      Math.round(figure.replaceAll(',', '') * UNITS[unit.toLowerCase()]),
    ),
  rooms: (text) =>
    Array.from(
      text.matchAll(COUNT),
      ([, count]) => Number(count) || SPELT.indexOf(count.toLowerCase()) + 1,
    ),
};

const isForTuning = ({ text }) => createHash('sha256').update(text).digest()[0] % 2 === 0;
const states = (ad, name) =>
  Number(ad[name]) > 0 && FIGURES_IN[name](ad.text).includes(Number(ad[name]));
const isFound = (ad, name) => ad.filled[name] === Number(ad[name]);
const percent = (share) => `${(share * 100).toFixed(1)}%`;

function score(ads, name) {
  const stating = ads.filter((ad) => states(ad, name));
  const found = stating.filter((ad) => isFound(ad, name)).length;
  const filled = stating.filter((ad) => ad.filled[name] !== undefined).length;
  return { stated: stating.length, found: found / stating.length, wrong: 1 - found / filled };
}

function describe(ads, name) {
  const { stated, found, wrong } = score(ads, name);
  if (stated === 0) return `${name} never stated`;
  return `${name} found in ${percent(found)} of ${stated}, wrong in ${percent(wrong)} of those filled`;
}

const show = ({ text, price, rooms, filled }) =>
  console.log(
    `\n${JSON.stringify(text)}\nListed: ₹${price}, ${rooms} rooms\n${JSON.stringify(filled)}`,
  );

const options = {
  tuning: { type: 'boolean' },
  misses: { type: 'boolean' },
  sample: { type: 'string' },
};

await runWithUsage(
  { usage: USAGE, options, takesFile: true },
  ({ tuning = false, misses, sample }, file) => {
    const ads = parse(readFileSync(file), { columns: true })
      .filter((ad) => isForTuning(ad) === tuning)
      .map((ad) => ({ ...ad, filled: readAd(ad.text, ad.cityId) }));
    const names = Object.keys(FIGURES_IN);
    for (const source of new Set(ads.map((ad) => ad.source))) {
      const own = ads.filter((ad) => ad.source === source);
      console.log(
        `${source}, ${own.length} ads: ${names.map((name) => describe(own, name)).join('; ')}`,
      );
      if (sample) createRandom(source).shuffle(own).slice(0, Number(sample)).forEach(show);
    }
    if (misses)
      ads
        .filter((ad) => names.some((name) => states(ad, name) && !isFound(ad, name)))
        .forEach(show);
    for (const name of names) {
      const { found, wrong } = score(ads, name);
      reportTarget(
        `All ${ads.length} ads: ${describe(ads, name)}`,
        found >= SHARE_TO_FIND && wrong < SHARE_WRONG,
      );
    }
  },
);
