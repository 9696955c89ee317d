import { plainPhrase } from '../../localities/words.js';

/** What follows a station's own name when it is shown. A plain "station" prefers the earlier kind. */
const STATION_ENDINGS = { rail: 'Station', metro: 'Metro', rrts: 'RRTS', monorail: 'Monorail' };

const STATION_KINDS = Object.keys(STATION_ENDINGS);

/** @param {import('../landmarks.js').Landmark} landmark */
export const isStation = ({ kind }) => kind in STATION_ENDINGS;

/**
 * @param {string} name As listed.
 * @param {import('../landmarks.js').LandmarkKind} kind
 */
export const shownName = (name, kind) =>
  isStation({ kind }) ? `${name} ${STATION_ENDINGS[kind]}` : name;

const phrases = (list) => list.split(/,\s+/).map(plainPhrase);

const STATION = phrases('station, stn, staion, sation');

const withStation = (list) =>
  phrases(list).flatMap((line) => [line, ...STATION.map((station) => `${line} ${station}`)]);

/** The words that people put after a name to say what it is, and the kinds that each can mean. */
const KIND_WORDS = [
  [['metro'], withStation('metro, metro rail, metro railway, rapid metro')],
  [['monorail'], withStation('monorail, mono rail, mono, मोनोरेल')],
  [['rrts'], withStation('rrts, namo bharat, rapidx, rapid rail, नमो भारत')],
  [
    ['rail'],
    withStation(`railway, railways, rly, rail, train, local, local train, suburban, mmts, mrts,
      junction, jn, junction railway, जंक्शन`),
  ],
  [STATION_KINDS, STATION],
  [
    ['office'],
    phrases(`tech park, techpark, technology park, it park, business park, office park, sez, office,
      campus, टेक पार्क, आईटी पार्क, ಟೆಕ್ ಪಾರ್ಕ್, டெக் பார்க், టెక్ పార్క్`),
  ],
  [['college'], phrases('college, university, campus')],
  [['hospital'], phrases('hospital, hospitals')],
].flatMap(([kinds, endings]) => endings.map((ending) => ({ ending: ` ${ending}`, kinds })));

/**
 * Each way to read a text as a name and then what it is, the longest ending first: "Andheri metro
 * station" is the metro at "andheri", or else any station at "andheri metro".
 * @param {string} text
 * @returns {{ name: string, kinds: import('../landmarks.js').LandmarkKind[] }[]}
 */
export function splitKind(text) {
  const plain = plainPhrase(text);
  return KIND_WORDS.filter(({ ending }) => plain.endsWith(ending))
    .sort((a, b) => b.ending.length - a.ending.length)
    .map(({ ending, kinds }) => ({ name: plain.slice(0, -ending.length), kinds }));
}
