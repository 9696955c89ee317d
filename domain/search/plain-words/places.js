// Decides whether each place is one to live in, or one to be near.
import { LINKS, has, isGlue, past } from './phrases.js';
import { endsOf } from './spans.js';

const isFiller = (term) => has(term, ['filler']);
const leadsToPlace = (term) =>
  has(term, ['filler', 'of', 'from', 'to', 'in', 'colon']) && !term.is.near;

/** The positions of each run of places: "Baner, Aundh or Wakad". */
function listsIn(terms) {
  const lists = [];
  terms.forEach(({ is }, at) => {
    if (!is.place) return;
    const before = past(terms, at - 1, -1, (term) => has(term, LINKS) || isFiller(term));
    if (terms[before]?.is.place) lists.at(-1).push(at);
    else lists.push([at]);
  });
  return lists;
}

/** The words on either side of a list that make it somewhere to be near. */
function nearnessOf(terms, list) {
  const before = past(terms, list[0] - 1, -1, leadsToPlace);
  const after = past(terms, list.at(-1) + 1, 1, (term) => has(term, ['filler', 'to']));
  const object = terms[past(terms, after + 1, 1, leadsToPlace)];
  // Hindi puts the distance last: "Manyata se 3 km".
  const isHindi = (at) => has(terms[at - 1], ['to']);
  const reachBefore = has(terms[before], ['km', 'minutes']) && !isHindi(before);
  const reachAfter =
    has(terms[after], ['km']) && (isHindi(after) || !has(object, ['place', 'station']));
  const opensNext = terms[after]?.is.near && has(object, ['place', 'station', 'unknown']);
  return {
    isLed:
      reachBefore ||
      has(terms[before], ['near', 'between', 'workplace']) ||
      terms[before]?.is.bound === 'about',
    isFollowed: reachAfter || (has(terms[after], ['nearAfter', 'betweenAfter']) && !opensNext),
    distances: [reachBefore && before, reachAfter && after].filter((at) => terms[at]?.is.km),
  };
}

const isLinkedBy = (sense, terms, from, to) => terms.slice(from, to).some(({ is }) => is[sense]);

/** The positions in a list to be near. "Near Baner or Aundh" is best served by both localities. */
function nearAmong(terms, list, { isLed, isFollowed, distances }) {
  const areLocalities = list.every((at) => terms[at].is.place.locality);
  const isPair = list.length === 2 && isLinkedBy('and', terms, ...list);
  const isChoice = areLocalities && list.length > 1 && !isPair && distances.length === 0;
  if (isChoice) return [];
  // The Hebbal of "near Manyata, Hebbal" is where to live.
  const isJoint =
    distances.length > 0 ||
    ['and', 'or'].some((sense) => isLinkedBy(sense, terms, list[0], list.at(-1)));
  const isNear = (at) =>
    (isLed && (isJoint || at === list[0])) || (isFollowed && (isJoint || at === list.at(-1)));
  return list.filter((at) => !terms[at].is.place.locality || isNear(at));
}

/**
 * Turns each place, and any distance from it, into a wish. A search is near all of its places, so
 * one that is an alternative to the last has the sense `alternative` instead.
 * @param {import('./phrases.js').Term[]} terms
 */
export function withPlaceWishes(terms) {
  const senses = new Map();
  let last;
  for (const list of listsIn(terms)) {
    const nearness = nearnessOf(terms, list);
    const near = nearAmong(terms, list, nearness);
    for (const at of list) {
      const { locality, landmark } = terms[at].is.place;
      const isNear = near.includes(at);
      const wish = isNear ? { near: [landmark ?? locality] } : { locality: [locality.name] };
      const link =
        terms[
          past(terms, at - 1, -1, (term) => (leadsToPlace(term) && !term.is.or) || term.is.near)
        ];
      const isAlternative = last && link?.is.or && (isNear || last.near);
      senses.set(at, isAlternative ? { alternative: true } : { wish });
      if (!isAlternative) last = wish;
    }
    for (const at of nearness.distances)
      senses.set(at, { wish: { withinKm: endsOf(terms[at].is.km).max } });
  }
  terms.forEach(({ is }, at) => {
    // "Near my office" does not say where.
    if (is.workplace && !terms[past(terms, at, 1, isGlue)]?.is.place)
      senses.set(at, { unread: true });
  });
  return terms.map((term, at) => (senses.has(at) ? { ...term, is: senses.get(at) } : term));
}
