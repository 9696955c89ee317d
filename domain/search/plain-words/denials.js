// What someone does not want. It becomes the opposite filter where there is one, and else stays unread.
import { isCommercial } from '../../listings/kinds.js';
import { LINKS, has, isGlue, kindOf, past, withPhrases } from './phrases.js';

const EXCLUDABLE = ['type', 'rooms', 'furnishing', 'facing', 'possession'];
// "Near a gym" and "girls' college ke paas" ask for no gym and no gender.
const SIGHTS = ['amenities', 'type', 'gender', 'meals'];
const SOUGHT_ONLY = ['amenities', 'meals'];

const isPassedOver = (term) => isGlue(term) && !has(term, LINKS);

function oppositeOf(wish) {
  const [name] = Object.keys(wish);
  if (EXCLUDABLE.includes(name)) return { without: wish };
  if (name !== 'floorMin') return undefined;
  if (!wish.floorMin) return { floorMin: wish.floorMax + 1 };
  return wish.floorMax === undefined ? { floorMax: wish.floorMin - 1 } : undefined;
}

/** The positions of a wish and those listed with it, in a direction: "no lift or parking". */
function listFrom(terms, start, step) {
  const positions = [];
  for (let at = start; terms[at]?.is.wish || (positions.length > 0 && terms[at]?.is.unread);) {
    positions.push(at);
    const link = terms[at + step];
    const next = past(terms, at + 2 * step, step, isPassedOver);
    const isAlike = kindOf(terms[next]) === kindOf(terms[at]);
    // A comma is too unsure to turn a wish into its opposite: "no pg, flat".
    const isListed =
      link?.is.comma && next === at + 2 * step && !oppositeOf(terms[at].is.wish ?? {});
    if (!link?.is.or && !(isAlike && (link?.is.and || isListed))) break;
    at = next;
  }
  return positions;
}

/** The gym of "near a good gym". A home's type is no sight there: "near Sample College girls PG". */
function sightAfter(terms, near) {
  const first = past(terms, near + 1, 1, (term) => term.is.filler);
  const named = past(terms, first, 1, (term) => has(term, ['unknown', 'praise', 'direction']));
  const isSight =
    SOUGHT_ONLY.includes(kindOf(terms[named])) ||
    (terms[named]?.is.wish?.type?.every(isCommercial) && terms.some(({ is }) => is.wish?.rooms));
  return isSight ? named : first;
}

/** The positions that a term turns away, and whether it means their opposite. */
function reachOf(terms, at) {
  const { is } = terms[at];
  const before = past(terms, at - 1, -1, isPassedOver);
  const after = past(terms, at + 1, 1, isPassedOver);
  if (is.no || is.needless) {
    // "No open parking" denies the parking, but "no smoking girls pg" spares the girls.
    const isDescribed =
      has(terms[after], ['unknown', 'praise']) && SOUGHT_ONLY.includes(kindOf(terms[after + 1]));
    // "Lift: no". A last word may be the start of more, but nobody asks for "ground floor no".
    const isAnswer = terms[at + 1]
      ? has(terms[at + 1], ['comma', 'stop']) || (terms[at - 1]?.is.colon && !terms[after]?.is.wish)
      : terms[at - 1]?.is.colon || terms[before]?.is.wish?.floorMax === 0;
    const positions = isAnswer
      ? listFrom(terms, before, -1)
      : listFrom(terms, after + (isDescribed ? 1 : 0), 1);
    return { positions, isOpposed: is.no };
  }
  if (is.leaving)
    return { positions: kindOf(terms[after]) === 'locality' ? listFrom(terms, after, 1) : [] };
  if (is.absent || is.needlessAfter)
    return { positions: listFrom(terms, before, -1), isOpposed: is.absent };
  // The "nearby" of "PG nearby Manyata" belongs to the place.
  const leadsOn = is.near && ['near', 'stationKm'].includes(kindOf(terms[after]));
  const looksBack = (is.nearAfter && !leadsOn) || is.facing || is.view;
  const sights = [is.near && sightAfter(terms, at), looksBack && at - 1];
  return { positions: sights.filter((sight) => SIGHTS.includes(kindOf(terms[sight]))) };
}

/** @param {import('./phrases.js').Term[]} terms With their wishes. */
export function withDenials(terms) {
  const phrases = new Map();
  terms.forEach((_, at) => {
    const { positions, isOpposed } = reachOf(terms, at);
    positions.forEach((position, order) => {
      const { wish } = terms[position].is;
      const opposite = isOpposed && wish && oppositeOf(wish);
      // The nearest takes in the word that denies it.
      const ends = order === 0 && opposite ? [at, position] : [position];
      phrases.set(Math.min(...ends), {
        is: opposite ? { wish: opposite } : { unread: true },
        end: Math.max(...ends) + 1,
      });
    });
  });
  return withPhrases(terms, (at) => phrases.get(at));
}
