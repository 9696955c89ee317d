// Reads landmarks' names by the rules for localities' names, over an index of their spellings.
import { distanceKm } from '../../basics/geo.js';
import { buildIndex, cityIndex, keyOf } from '../../localities/city-index.js';
import { parseName } from '../../localities/parse.js';
import { readName } from '../../localities/read-name.js';
import { INDIAN_LETTER } from '../../localities/romanise.js';
import { rankEntries } from '../../localities/suggest.js';
import { tidy } from '../../localities/tidy.js';
import { wordsOf } from '../../localities/words.js';
import { findLocality } from '../../localities.js';
import { listedFor } from './catalogue.js';
import { isStation, splitKind } from './kinds.js';
import { once } from './once.js';

const SAME_AREA_KM = 5;
const SIDE_OF_TRACKS = / (?:east|west|e|w)$/;
const INITIALS = /^[A-Z]{3,}\b/;

/** Each spelling is a row of its own, since a metro and a railway station often share only one. */
const namesOf = once((cityId) => {
  const spelt = listedFor(cityId).flatMap((listed) =>
    listed.spellings.map((spelling) => ({ spelling, listed })),
  );
  const index = buildIndex({
    rows: spelt.map(({ spelling, listed: { landmark } }) => [spelling, landmark.lat, landmark.lng]),
    addressEndings: cityIndex(cityId).addressEndings,
  });
  const byEntry = new Map();
  const byKey = new Map();
  index.entries.forEach((entry, row) => {
    const key = keyOf(entry.stemKey, entry.parts);
    byEntry.set(entry, spelt[row].listed.landmark);
    byKey.set(key, [...(byKey.get(key) ?? []), spelt[row]]);
  });
  return { index, byEntry, byKey };
});

/** A doubled letter is mere spelling in a word, but it is all that tells IIT from IIIT. */
function keepsInitials(name, spelling) {
  const [initials = ''] = spelling.match(INITIALS) ?? [];
  return INDIAN_LETTER.test(name) || wordsOf(name).join('').startsWith(initials.toLowerCase());
}

/** Gurgaon's Sector 15 has no station, and does not mean the one in Noida's. */
const isOwnNumberedPlace = (cityId, name) => !parseName(name).stem && findLocality(cityId, name);

function listedAs(cityId, name) {
  const { index, byKey } = namesOf(cityId);
  return (byKey.get(readName(index, name).key) ?? [])
    .filter(({ spelling }) => keepsInitials(name, spelling))
    .map(({ listed }) => listed)
    .filter((listed) => listed.cityId === cityId || !isOwnNumberedPlace(cityId, name));
}

function ofKind(cityId, { name, kinds }) {
  const named = listedAs(cityId, name).map(({ landmark }) => landmark);
  const found = kinds.map((kind) => named.find((each) => each.kind === kind)).find(Boolean);
  if (found || !kinds.includes('rail') || !SIDE_OF_TRACKS.test(name)) return found;
  return ofKind(cityId, { name: name.replace(SIDE_OF_TRACKS, ''), kinds: ['rail'] });
}

/** With no word for its kind, a name is a station's only when it can be nothing else. */
function bare(cityId, name) {
  const named = listedAs(cityId, name);
  const isLocality = (listed) => findLocality(cityId, name) ?? findLocality(listed.cityId, name);
  const site = named.find(({ landmark }) => !isStation(landmark));
  return (site ?? (named.some(isLocality) ? undefined : named[0]))?.landmark;
}

function exactly(cityId, text) {
  const qualified = splitKind(text).map((reading) => ofKind(cityId, reading));
  return qualified.find(Boolean) ?? bare(cityId, text);
}

/** "Infosys, Whitefield" is not the Infosys that is listed, which lies across the city. */
function atStartOfAddress(cityId, text) {
  const [name, ...rest] = text.split(',');
  const landmark = rest.length > 0 ? exactly(cityId, name) : undefined;
  const locality = landmark && findLocality(cityId, rest.join(','));
  return locality && distanceKm(landmark, locality) > SAME_AREA_KM ? undefined : landmark;
}

/**
 * @param {string} cityId
 * @param {string | null | undefined} typed
 * @returns {import('../landmarks.js').Landmark | undefined}
 */
export function landmarkNamed(cityId, typed) {
  const text = tidy(typed, []);
  // The city comes off only after a try with it, since it is part of "IIT Bombay".
  return (
    exactly(cityId, text) ??
    atStartOfAddress(cityId, text) ??
    exactly(cityId, tidy(text, cityIndex(cityId).addressEndings))
  );
}

/**
 * @param {string} cityId
 * @param {string | null | undefined} typed
 * @param {number} limit
 * @returns {import('../landmarks.js').Landmark[]}
 */
export function landmarksLike(cityId, typed, limit) {
  const { index, byEntry } = namesOf(cityId);
  const ranked = (text) => rankEntries(index, text, Infinity).map((entry) => byEntry.get(entry));
  const text = tidy(typed, []);
  const [reading] = splitKind(text);
  const found = [
    landmarkNamed(cityId, text),
    ...(reading ? ranked(reading.name).filter(({ kind }) => reading.kinds.includes(kind)) : []),
    ...ranked(text),
  ];
  return [...new Set(found.filter(Boolean))].slice(0, limit);
}
