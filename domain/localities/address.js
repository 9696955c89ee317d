import { distanceKm } from '../basics/geo.js';
import { CITIES } from './cities.js';
import { isListed, readName } from './read-name.js';
import { tidy } from './tidy.js';
import { NEAR_AFTER } from './translations.js';
import { plainPhrase } from './words.js';

const NEAR = 'near(?: to| by)?|nearby|nr|opp(?:osite)?(?: to)?|behind|beside|(?:next|close) to';
// A dash before something shorter belongs to the name, as in "Phase - III".
const BREAK = String.raw`[,;|]| [-–/] (?=\p{L}{4})|\b(?:in|at|on|off)\b| (?:में|मध्ये|येथे)(?= |$)`;
const DIVIDER = new RegExp(String.raw`${BREAK}|\b(${NEAR})\b`, 'iu');
const LANDMARK_THEN_NEAR = new RegExp(`(?<=^|,)([^,]+?) ?(?:${NEAR_AFTER})(?=[ ,]|$)`, 'g');

const BUILDING_OR_COLONY =
  /\b(?:towers?|apartments?|apts?|residency|heights|society|chs|enclave|colony|layout|nagar|village) /i;
const ROAD = /(?:road|expressway|salai)$|^(?:OMR|ECR|NH \d+)$/i;

// Further apart than this, one place cannot lie within the other.
const NAMESAKE_KM = 5;

const CITY_NAMES = new Set([...CITIES.values()].flatMap(({ names }) => names));

/** @returns {{ text: string, isLandmark: boolean }[]} */
function piecesOf(address, endings) {
  // The divider's group puts the word for "near", or nothing, before each later piece.
  const split = address.replace(LANDMARK_THEN_NEAR, ' near $1,').split(DIVIDER);
  return split
    .flatMap((text, at) =>
      at % 2 ? [] : { text: tidy(text, endings), isLandmark: Boolean(split[at - 1]) },
    )
    .filter(({ text }) => text);
}

/** "Sample Towers Kondapur" has no comma, but its first name has plainly ended. */
function readAfterBuilding(index, text) {
  const end = BUILDING_OR_COLONY.exec(text);
  return end && readName(index, tidy(text.slice(end.index + end[0].length), index.unlistedEndings));
}

const isSide = ({ centre, key, familyKey }) => Boolean(centre) && key === familyKey;

function readPiece(index, { text }, next) {
  // A comma may also fall within a name: "5th Phase, JP Nagar", "Chembur, East".
  const joined = next && !next.isLandmark && readName(index, `${text} ${next.text}`);
  if (joined && (isListed(joined) || isSide(joined))) return joined;
  const alone = readName(index, text);
  return alone.centre ? alone : readAfterBuilding(index, text);
}

/** Every township has a Sector 2, so a bare number is the least known of all. */
const obscurityOf = ({ entries }, { centre }) =>
  entries.findIndex(({ locality, stemKey }) => locality === centre && stemKey) + 1 || Infinity;

/**
 * An address starts with its smallest place, unless a later one is a part of it. Of two places that
 * lie far apart, the lesser known is taken for a namesake: "Tilak Nagar, Goregaon West".
 */
function likelier(index, first, later) {
  const [firstName, laterName] = [first, later].map(({ centre }) => ` ${centre.name} `);
  if (firstName.includes(laterName)) return first;
  if (laterName.includes(firstName)) return later;
  const isNamesake =
    distanceKm(first.centre, later.centre) > NAMESAKE_KM &&
    obscurityOf(index, first) > obscurityOf(index, later);
  return isNamesake ? later : first;
}

/** A road runs through many places, and a landmark is only close by. */
const vaguenessOf = ({ centre }, { isLandmark }) =>
  (isLandmark ? 2 : 0) + (ROAD.test(centre.name) ? 1 : 0);

/**
 * The listed place that a longer text puts a property in, if it names any.
 * @param {import('./city-index.js').CityIndex} index
 * @param {string} address
 * @returns {import('./read-name.js').Reading | undefined}
 */
export function placeInAddress(index, address) {
  const pieces = piecesOf(address, index.unlistedEndings);
  // "Sector 1, Greater Noida" is not Noida's Sector 1.
  const ending = plainPhrase(pieces.findLast(({ isLandmark }) => !isLandmark)?.text ?? '');
  if (CITY_NAMES.has(ending) && !index.addressEndings.includes(ending)) return undefined;

  const byVagueness = [];
  pieces.forEach((piece, at) => {
    const place = readPiece(index, piece, pieces[at + 1]);
    if (place?.centre) (byVagueness[vaguenessOf(place, piece)] ??= []).push(place);
  });
  return byVagueness.find(Boolean)?.reduce((first, later) => likelier(index, first, later));
}
