import { agreed, find } from '../../vocabulary/patterns.js';

const HEADLINE_TERMS = 10;
const BY_THE_BHK = ['apartment', 'house', 'pg'];

/** The counts of bedrooms, from the surest words for them. "1 sofa and 1 bed" counts none. */
const bedroomCounts = (terms) =>
  [
    find(terms, '[bhk]', '[rk]'),
    find(terms, '[bedrooms]'),
    find(terms, '[beds] comma|and? bathrooms', '[beds] type'),
    find(terms, '[rooms]'),
  ].find(({ length }) => length > 0) ?? [];

const sharings = (terms) => find(terms, '[sharing]');

/** Every home has rooms, so the word needs more to be what is on offer. */
const offersRoom = (terms) =>
  find(terms, '[oneRoom]').length > 0 ||
  find(
    terms,
    '[type] filler? purpose|gender|household|charge|vacant',
    '[type] in',
    'furnishing [type]',
  ).includes('room');

/** Shops and offices are often mentioned as conveniences, so one on offer heads the ad or says so. */
function typesNamed(terms) {
  const offered = [
    ...find(terms.slice(0, HEADLINE_TERMS), '[type]'),
    ...find(terms, '[type] filler? filler? purpose', 'sqft [type]'),
  ];
  const isMeant = {
    room: offersRoom(terms),
    shop: offered.includes('shop'),
    office: offered.includes('office'),
  };
  return find(terms, '[type]').filter((type) => isMeant[type] ?? true);
}

/** An ad names its own kind first, and others in passing. */
function typeOf(terms) {
  const named = typesNamed(terms);
  const isInBhk = find(terms, '[bhk]', '[rk]', '[bedrooms]', '[studio]').length > 0;
  const isForSale = find(terms, '[purpose]').includes('sale');
  if (named.includes('pg') && !isForSale && !(isInBhk && named[0] !== 'pg')) return 'pg';
  if (named.includes('shared_flat')) return 'shared_flat';

  const isRoomInFlat = find(
    terms,
    '[type|rooms] filler|purpose? filler|purpose? in|of praise|furnishing? bhk',
  ).some((room) => room === 'room' || room === 1);
  if (isRoomInFlat) return 'shared_flat';
  if (isInBhk) return named.find((type) => BY_THE_BHK.includes(type)) ?? 'apartment';
  // "A house on a 200 gaj plot" and "200 gaj plot with a house" are both houses.
  if (
    named[0] === 'plot' &&
    named.includes('house') &&
    find(terms, '[floors|floor|floorNumber]').length > 0
  )
    return 'house';
  if (named.length === 0 && sharings(terms).length > 0) return 'pg';
  return named[0] ?? (agreed(find(terms, '[rooms]')) === 1 ? 'room' : undefined);
}

/**
 * What is on offer. `offersSeveral` is true of "1 bhk 9000, 2 bhk 14000".
 * @param {import('../../vocabulary/terms.js').Term[]} terms
 */
export function readKind(terms) {
  const counts = bedroomCounts(terms);
  const isStudio = find(terms, '[bhk]').length === 0 && find(terms, '[rk|studio]').length > 0;
  // The half of "2.5 BHK" is a study.
  const rooms = Math.floor(agreed(counts, isStudio ? [1] : [])) || undefined;
  const differ = (values) => values.length > 0 && agreed(values) === undefined;
  return {
    facts: { type: typeOf(terms), rooms, isStudio: (isStudio && rooms === 1) || undefined },
    offersSeveral: differ(counts) || differ(sharings(terms)),
  };
}
