// The facts that a phrase or two settles. Whether each suits the type is judged afterwards.
import { readNightTime } from '../../input/particulars.js';
import { agreed, find, stated } from '../../vocabulary/patterns.js';
import { affirmed } from './asides.js';

/** @typedef {import('../../vocabulary/terms.js').Term} Term */

const ALL_MEALS = ['breakfast', 'lunch', 'dinner'];
const LONGEST_GATE_CLAUSE = 8;

const FLOOR = [
  '[ordinal] floor',
  '[floorNumber]',
  '[ordinal] of number|floors',
  'floor colon? [ordinal] !floor',
  '[number] floor of number|floors',
  '[number] of number floor',
];
const TOTAL_FLOORS = [
  '[floors]',
  'ordinal|floorNumber floor? comma? of [number] !unknown',
  'number floor of [number]',
  'floor colon? number of [number]',
  'number of [number] floor',
];

function floorsIn(terms) {
  const labelled = find(terms, 'floor colon? [number] !floor|unknown');
  const startsRange = find(terms, 'floor [number] to rupees').length > 0;
  const owners = find(terms, 'ownerLives in|from? filler? [floorNumber|ordinal]');
  const named = find(terms, ...FLOOR).filter((floor) => !owners.includes(floor));
  const aboveGround = find(terms, 'groundPlus [number|floors]');
  return {
    floor: agreed(named, startsRange ? [] : labelled),
    totalFloors: agreed(aboveGround, find(terms, ...TOTAL_FLOORS)),
  };
}

function genderIn(terms) {
  const genders = affirmed(terms, 'gender');
  return genders.length > 1 ? 'anyone' : genders[0];
}

function mealsIn(terms) {
  if (stated(terms, '[mealsApart]')) return [];
  const meals = affirmed(terms, 'meal');
  return meals.includes('all') ? ALL_MEALS : meals;
}

/** The time as it is written in "gate 10:30pm", "gate closes at 11" or "गेट रात 10 बजे". */
function gateTimeIn(terms) {
  const times = terms.flatMap(({ is }, at) => {
    const clause = is.gate ? terms.slice(at + 1, at + LONGEST_GATE_CLAUSE) : [];
    const start = clause.findIndex((term) => term.is.number || term.is.stop || term.is.comma);
    if (!clause[start]?.is.number) return [];
    const [hour, colon, minutes] = clause.slice(start);
    const hasMinutes = colon?.written === ':' && minutes?.is.number !== undefined;
    const { clock } = clause[start + (hasMinutes ? 3 : 1)]?.is ?? {};
    // "Gate 7" is a way in.
    if (!clock && !hasMinutes && is.gate !== 'closing') return [];
    const time = hasMinutes ? `${hour.written}:${minutes.written}` : hour.written;
    return readNightTime(clock && clock !== 'hour' ? `${time} ${clock}` : time).value ?? null;
  });
  return agreed(times);
}

/** True or false where the ad says so, and otherwise nothing. */
const yesOrNo = (terms, sense) =>
  agreed(terms.flatMap(({ is }) => (is[sense] ? true : is.denied?.[sense] ? false : [])));

/** @param {Term[]} terms */
export function readFeatures(terms) {
  const bathrooms = stated(terms, '[bathrooms]');
  const hasSharedBathroom = stated(terms, '[sharedBathroom]');
  const ownBathroom = yesOrNo(terms, 'ownBathroom');
  const washrooms = terms.filter(
    ({ is }) => is.counted === 'bathrooms' || is.bathrooms || is.ownBathroom,
  );
  const lacksWashroom = find(terms, 'no [counted]', '[counted] absent').includes('bathrooms');
  return {
    ...floorsIn(terms),
    bathrooms,
    balconies: stated(terms, '[balconies]'),
    furnishing: stated(terms, '[furnishing]'),
    amenities: affirmed(terms, 'amenity'),
    facing: agreed(
      find(terms, '[direction] facing'),
      find(terms, 'facing colon|filler? [direction]'),
    ),
    builtYear: stated(terms, 'builtIn colon? [number]'),
    welcomes: affirmed(terms, 'household'),
    possession: stated(terms, '[possession]'),
    ownership: stated(terms, '[ownership]'),
    gender: genderIn(terms),
    sharing: agreed(find(terms, '[sharing]'), find(terms, '[seats]')),
    bedsFree: stated(terms, '[bedsFree]'),
    meals: mealsIn(terms),
    gateTime: gateTimeIn(terms),
    hasOwnBathroom: hasSharedBathroom ? (ownBathroom ? undefined : false) : ownBathroom,
    isCorner: yesOrNo(terms, 'corner'),
    approvedBy: stated(terms, '[authority] approved', 'approved colon? [authority]'),
    hasWashroom: washrooms.length > 0 ? !lacksWashroom : undefined,
    powerKw: stated(terms, '[kilowatts]'),
    seats: stated(terms, '[seats]'),
  };
}
