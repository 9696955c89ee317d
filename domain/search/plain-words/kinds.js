// Words for a kind of property that mean something else beside their neighbours.
import { LINKS, has, past } from './phrases.js';

const HOME_TYPES = ['apartment', 'house', 'room'];

/** @param {import('./phrases.js').Term[]} terms With their spans. */
export function withKindsSettled(terms) {
  const named = terms.map(({ is }) => is.type);
  const isForHome = terms.some(
    ({ is }) => is.bedrooms || is.studio || [...HOME_TYPES, 'pg', 'shared_flat'].includes(is.type),
  );
  const isRoom = ({ is }) => is.type === 'room' || is.rooms?.values?.join() === '1';
  const isRoomInFlat = (at) => {
    const whole = terms[past(terms, at + 2, 1, (term) => has(term, ['filler', 'furnishing']))];
    return (
      isRoom(terms[at]) &&
      has(terms[at + 1], ['in', 'of']) &&
      (whole?.is.bedrooms || whole?.is.type === 'apartment')
    );
  };
  const isShared =
    named.includes('pg') ||
    named.includes('shared_flat') ||
    terms.some((_, at) => isRoomInFlat(at));

  function sensesAt(term, at) {
    const { type, oneRoom } = term.is;
    const isListed =
      (has(terms[at - 1], LINKS) && terms[at - 2]?.is.type) ||
      (has(terms[at + 1], LINKS) && terms[at + 2]?.is.type);
    const isDenied = terms.some(({ is }) => is.no || is.absent);
    // "2 bhk, office in Hinjewadi".
    if (type === 'office' && isForHome && !isListed) return { workplace: true };
    if (isRoomInFlat(at)) return { type: 'shared_flat' };
    // "PG with a single room", "flatmate for a flat".
    if (isShared && !isListed && !isDenied && (isRoom(term) || HOME_TYPES.includes(type)))
      return oneRoom && named.includes('pg') ? { sharing: { values: [1] } } : { filler: true };
    return isRoom(term) ? { type: 'room' } : term.is;
  }
  return terms.map((term, at) => ({ ...term, is: sensesAt(term, at) }));
}
