// The places that the last words in the search box may be the start of.
import { neighboursOf } from '../basics/cities.js';
import * as field from '../input/fields.js';
import { societyKeyStart, suggestSocieties } from '../listings/societies.js';
import {
  canonicalLocality,
  findLocality,
  localitiesOf,
  nearestLocalities,
  suggestLocalities,
} from '../localities.js';
import { landmarksOf, suggestLandmarks } from '../places/landmarks.js';
import { valuesOf } from './comma-lists.js';
import { pointText } from './near.js';
import { readSearch, withoutWordsFor } from './read-search.js';

/**
 * @typedef {object} Suggestion
 * @property {'locality' | 'landmark' | 'society' | 'unlisted'} kind
 * @property {string} name
 * @property {string} cityId
 * @property {object} place The parameters that search there.
 * @property {string} rest The box's text without the words that it stands for.
 */

const MOST = { atRest: 10, localities: 6, landmarks: 4, societies: 4, elsewhere: 3 };
const LONGEST_NAME_WORDS = 5;
const LETTERS_FOR_ELSEWHERE = 4;
const NEAR = /^(near|nearby|around|close|next|within)( (to|by))? /i;

const begins = (typed) => (place) => place.name.toLowerCase().startsWith(typed.toLowerCase());

/** Each way to part the text into its last few words and the rest, longest first. */
const endingsOf = (text) =>
  [...text.matchAll(/[^\s,]+/g)]
    .slice(-LONGEST_NAME_WORDS)
    .map(({ index }) => ({ typed: text.slice(index).trimEnd(), rest: text.slice(0, index) }));

/** The last words that were not used, which may be a name. */
export const unreadName = ({ unused }) => (unused.at(-1) ?? '').replace(NEAR, '');

const unreadEnding = (text, reading) =>
  endingsOf(text).find(({ typed }) => typed.replace(/\s+/g, ' ') === unreadName(reading));

/** The locality that the text ends with, in whatever spelling. */
function readEnding(cityId, text, { filters }) {
  const typed = valuesOf(filters.locality).at(-1);
  const rest = typed && withoutWordsFor(text, cityId, ['locality'], typed);
  return typed && text.trim().startsWith(rest.trim()) ? { typed, rest: `${rest} ` } : undefined;
}

/** The words of the one place that is being typed, if any. */
function lastName(cityId, text, reading) {
  const unread = unreadEnding(text, reading);
  // The start of a name can be read as something else: "Manyata Te", "East of Kai", "Garden Ci".
  const names = [...localitiesOf(cityId), ...landmarksOf(cityId)];
  const begun = endingsOf(text).find(({ typed }) => names.some(begins(typed)));
  const longer = begun && begun.typed.length >= (unread?.typed.length ?? 0) ? begun : unread;
  const read = !unread && readEnding(cityId, text, reading);
  // The "nagar" of "j p nagar" begins other names too.
  return read && !(longer?.rest.length <= read.rest.length) ? read : longer;
}

const asLocality =
  (cityId, rest) =>
  ({ name }) => ({ kind: 'locality', name, cityId, rest, place: { locality: name } });

function landmarksFor(cityId, { typed, rest }) {
  const landmarks = suggestLandmarks(cityId, typed, MOST.landmarks);
  // "Within 2 km of" means nothing until a place follows it.
  const withinKm = landmarks[0] && readSearch(rest + landmarks[0].name, cityId).filters.withinKm;
  return landmarks.map((landmark) => ({
    kind: 'landmark',
    name: landmark.name,
    cityId,
    rest,
    place: { near: pointText(landmark), withinKm },
  }));
}

function localitiesElsewhere(cityId, { typed, rest }) {
  if (typed.length < LETTERS_FOR_ELSEWHERE || localitiesOf(cityId).some(begins(typed))) return [];
  return neighboursOf(cityId)
    .flatMap((other) => localitiesOf(other).filter(begins(typed)).map(asLocality(other, rest)))
    .slice(0, MOST.elsewhere);
}

/** A neighbour's locality that the words name in another spelling or script. */
function namedElsewhere(cityId, { typed, rest }) {
  if (typed.length < LETTERS_FOR_ELSEWHERE || findLocality(cityId, typed)) return [];
  return neighboursOf(cityId)
    .flatMap((other) => [findLocality(other, typed)].filter(Boolean).map(asLocality(other, rest)))
    .filter((locality) => !begins(typed)(locality))
    .slice(0, MOST.elsewhere);
}

function societiesFor(societies, text) {
  const names = societies.map(({ name }) => name);
  for (const { typed, rest } of endingsOf(text)) {
    const matches = societyKeyStart(typed) ? suggestSocieties(names, typed) : [];
    if (matches.length === 0) continue;
    return societies
      .filter(({ name }) => matches.includes(name))
      .slice(0, MOST.societies)
      .map(({ name, cityId }) => ({
        kind: 'society',
        name,
        cityId,
        rest,
        place: { society: name },
      }));
  }
  return [];
}

/** Unread words as a locality that the list lacks. They narrow a search only if this is chosen. */
function asTyped(cityId, text, reading) {
  const unread = unreadName(reading);
  const at = text.lastIndexOf(unread);
  const isRefused = reading.problems.some(({ typed }) => typed === unread);
  if (!unread || at < 0 || isRefused) return [];
  const [before, after] = [text.slice(0, at), text.slice(at + unread.length)];
  // The last word of "Colony 2500" or "Tulsi Garden" may have been read as a filter.
  const mayGoOn = /^ +(\d+|[a-z]+) *$/i.test(after) && !reading.filters.locality;
  const readings = [[unread, before + after], ...(mayGoOn ? [[unread + after, before]] : [])];
  return readings.flatMap(([typed, rest]) => {
    const name = field.locality.safeParse(typed).success && canonicalLocality(cityId, typed);
    return name ? { kind: 'unlisted', name, cityId, rest, place: { locality: name } } : [];
  });
}

/**
 * @param {ReturnType<typeof readSearch>} reading Of this text.
 * @param {{ name: string, cityId: string }[]} societies Those that the server has named.
 * @returns {Suggestion[]}
 */
export function suggestPlaces(cityId, text, reading, societies) {
  const words = lastName(cityId, text, reading);
  // The box offers that city by itself.
  const isElsewhere = reading.problems.some(({ code }) => code === 'otherCity');
  const listed = words
    ? [
        ...(isElsewhere ? [] : namedElsewhere(cityId, words)),
        ...suggestLocalities(cityId, words.typed, MOST.localities).map(
          asLocality(cityId, words.rest),
        ),
        ...landmarksFor(cityId, words),
        ...(isElsewhere ? [] : localitiesElsewhere(cityId, words)),
      ]
    : [];
  const found = [...listed, ...societiesFor(societies, text)];
  // Each list ends in its near misses, which must not bury another list's sure match.
  const isSure = begins(words?.typed ?? '');
  const isNew = ({ name }) => !found.some((other) => other.name === name);
  return [
    ...found.filter(isSure),
    ...found.filter((one) => !isSure(one)),
    ...(isElsewhere ? [] : asTyped(cityId, text, reading).filter(isNew)),
  ];
}

/**
 * What is offered before a word is typed: the localities around the search's first, or else the
 * best known.
 * @returns {{ around?: string, suggestions: Suggestion[] }}
 */
export function suggestAtRest({ cityId, locality }) {
  const [first] = valuesOf(locality);
  const centre = first && findLocality(cityId, first);
  const localities = centre
    ? nearestLocalities(cityId, centre, MOST.atRest)
    : suggestLocalities(cityId, '', MOST.atRest);
  return { around: centre?.name, suggestions: localities.map(asLocality(cityId, '')) };
}
