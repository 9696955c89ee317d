// Much of an ad is about what lies near the property, or what it lacks.

/** @typedef {import('../../vocabulary/terms.js').Term} Term */

const LONGEST_ASIDE = 8;
const LONGEST_NAME = 4;

const has = ({ is }, senses) => senses.some((sense) => is[sense] !== undefined);

const ENDS_ASIDE = [
  'stop',
  'comma',
  'with',
  'in',
  'bhk',
  'bedrooms',
  'charge',
  'purpose',
  'rupees',
  'no',
];
const ENDS_NAME = [...ENDS_ASIDE, 'inAfter', 'colon'];
const DENIABLE = [
  'amenity',
  'household',
  'gender',
  'meal',
  'corner',
  'ownBathroom',
  'approved',
  'furnishing',
  'possession',
];

/** The positions from `start`, in a direction, for as long as their terms pass a test. */
function stretch(terms, start, step, most, goesOn) {
  const positions = [];
  for (let at = start; terms[at] && positions.length < most && goesOn(terms[at], at); at += step) {
    positions.push(at);
  }
  return positions;
}

/** "Near Sample Gym", "मेट्रो के पास", "garden facing". */
function nearbyAround(terms, at) {
  const { is } = terms[at];
  if (is.facing && terms[at - 1]?.is.amenity && !terms[at + 1]?.is.direction) return [at - 1];
  const before = is.nearAfter
    ? stretch(terms, at - 1, -1, LONGEST_NAME, (term) => !has(term, ENDS_NAME))
    : [];
  const opensAside = is.near || (is.facing && terms[at + 1]?.is.amenity);
  const after = opensAside
    ? stretch(terms, at + 1, 1, LONGEST_ASIDE, (term) => !has(term, ENDS_ASIDE))
    : [];
  // "Nearby" may stand on either side.
  return after.length > 0 ? after : before;
}

/** The amenities that a sentence opens with, if nothing else comes before a position. */
function openingList(terms, end) {
  const list = stretch(terms, end - 1, -1, LONGEST_ASIDE, (term) =>
    has(term, ['amenity', 'comma', 'and']),
  );
  const before = terms[end - list.length - 1];
  return !before || before.is.stop ? list : [];
}

/** "No lift or parking", "Gym, pool not available", "bachelors not allowed", "Lift: no". */
function deniedAround(terms, at) {
  const { is } = terms[at];
  if (!is.no && !is.absent) return [];
  const joinsList = (term, position) =>
    has(term, ['or', 'and', 'allowed']) ||
    (Math.abs(position - at) === 1 && has(term, ['filler', 'colon']));
  const next = terms[at + 1];
  const isAnswer = !next || has(next, ['stop', 'comma', 'colon']);
  const isLabelled =
    terms[at - 1]?.is.colon && (!next || !has(next, DENIABLE) || terms[at + 2]?.is.colon);
  if (is.absent || isAnswer || isLabelled) {
    const denies = (term, position) => has(term, DENIABLE) || joinsList(term, position);
    const listed = is.absent ? openingList(terms, at) : [];
    return [...stretch(terms, at - 1, -1, LONGEST_NAME, denies), ...listed];
  }
  // "No car parking" denies the parking, but "no brokerage lift available" spares the lift.
  const denies = (term, position) =>
    has(term, DENIABLE) || joinsList(term, position) || (position === at + 1 && term.is.unknown);
  return stretch(terms, at + 1, 1, LONGEST_ASIDE, denies);
}

/**
 * The terms, with no senses left to those that are nearby, and `denied` holding the senses of those
 * that the property lacks.
 * @param {Term[]} terms
 * @returns {Term[]}
 */
export function withoutAsides(terms) {
  const nearby = new Set(terms.flatMap((_, at) => nearbyAround(terms, at)));
  const denied = new Set(terms.flatMap((_, at) => deniedAround(terms, at)));
  const isPlainWord = (term) =>
    has(term, ['unknown', 'type', 'amenity', 'city', 'societyEnding', 'direction']);
  return terms.map((term, at) => {
    if (nearby.has(at) && isPlainWord(term)) return { ...term, is: { nearby: true } };
    return denied.has(at) && has(term, DENIABLE) ? { ...term, is: { denied: term.is } } : term;
  });
}

/** The values of a sense that an ad states, and nowhere denies. */
export function affirmed(terms, sense) {
  const denied = new Set(terms.map(({ is }) => is.denied?.[sense]));
  const values = new Set(terms.map(({ is }) => is[sense]));
  return [...values].filter((value) => value !== undefined && !denied.has(value));
}
