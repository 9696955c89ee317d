// The wishes that a phrase or two settles. Whether each suits the rest is judged afterwards.
import { COMMERCIAL_TYPES, MEAL_CHOICES, MOST_ROOMS } from '../../listings/kinds.js';
import { endsOf } from './spans.js';

const NEAR_STATION_KM = 1;
const MOST_SHARING = 6;
const ROUGHLY = 0.1;

/** The counts in a span, where `most` stands for any more. The half of "2.5 BHK" is a study. */
function countsIn({ min = 1, max = Infinity, values }, most) {
  const counted = (count) => Math.min(Math.floor(count), most);
  const all = Array.from({ length: most }, (_, below) => below + 1);
  const [low, high] = [counted(min), counted(max)];
  return values?.map(counted) ?? all.filter((count) => count >= low && count <= high);
}

/** A bare area is the least that will do. */
function areaWish(span) {
  const { min, max } = endsOf(span);
  const rounded = (sqft, share = 0) => sqft && Math.round(sqft * (1 + share));
  if (span.isRough) return { areaMin: rounded(min, -ROUGHLY), areaMax: rounded(max, ROUGHLY) };
  return { areaMin: rounded(min), areaMax: span.values ? undefined : rounded(max) };
}

const station = (span) => ({ stationKm: endsOf(span).max });
const counting = (name, most) => (span) => {
  const counts = countsIn(span, most);
  return counts.length > 0 && !counts.includes(0) && { [name]: counts };
};
const rooms = counting('rooms', MOST_ROOMS);
const sharing = counting('sharing', MOST_SHARING);

/** @type {import('./phrases.js').Rule[]} */
export const RULES = [
  ['[bedrooms] studio?', rooms],
  ['[rooms]', rooms],
  ['studio', () => ({ rooms: [1] })],
  ['[type]', (type) => ({ type: type === 'commercial' ? COMMERCIAL_TYPES : [type] })],
  ['[purpose]', (purpose) => ({ purpose })],
  ['lease', () => ({ purpose: 'rent' })],
  ['[society]', (society) => ({ society })],
  ['[km] filler? of|from|to|near? filler? filler? station', station],
  ['station filler|to? [km] !of|from|to', station],
  ['station', () => ({ stationKm: NEAR_STATION_KM })],
  ['[km]', (span) => ({ withinKm: endsOf(span).max })],
  ['inTotal', () => ({ isTotal: true })],
  ['no|nothing [charge]', (charge) => charge === 'deposit' && { depositMax: 0 }],
  ['[amenity]', (amenity) => ({ amenities: [amenity] })],
  ['[charge]', (charge) => charge === 'rent' && { purpose: 'rent' }],
  ['areaKind|areaLabel? colon|of? [sqft] areaKind|areaLabel?', areaWish],
  ['[bathrooms]', (span) => ({ bathroomsMin: endsOf(span).min })],
  ['[storey]', (span) => ({ floorMin: endsOf(span).min, floorMax: endsOf(span).max })],
  ['upperFloor', () => ({ floorMin: 1 })],
  ['[furnishing]', (furnishing) => ({ furnishing: [furnishing] })],
  ['[facings]', (facing) => ({ facing })],
  ['[household]', (household) => ({ welcomes: [household] })],
  ['[gender]', (gender) => ({ gender: [gender] })],
  ['[sharing]', sharing],
  ['[seats]', (span) => endsOf(span).max <= MOST_SHARING && sharing(span)],
  ['[meal]', (meal) => ({ meals: meal === 'all' ? Object.keys(MEAL_CHOICES) : [meal] })],
  ['[possession]', (possession) => ({ possession: [possession] })],
  ['builtIn? [year]', (span) => ({ builtYearMin: endsOf(span).min })],
];

const twoDigits = (number) => String(number).padStart(2, '0');

/** The next such day. A month with no day is its last. */
function comingDay(today, month, day) {
  const [thisYear, thisMonth] = today.split('-').map(Number);
  const year = thisYear + (month < thisMonth ? 1 : 0);
  const lastDay = new Date(Date.UTC(year, month, 0)).getUTCDate();
  return `${year}-${twoDigits(month)}-${twoDigits(Math.min(day ?? lastDay, lastDay))}`;
}

/**
 * The rules that depend on the date.
 * @param {string} today
 * @returns {import('./phrases.js').Rule[]}
 */
export function datedRules(today) {
  const [year, month] = today.split('-').map(Number);
  const noOlderThan = (years) => years > 0 && { builtYearMin: year - Math.ceil(years) };
  return [
    ['today', () => ({ availableFrom: today })],
    ['nextMonth', () => ({ availableFrom: comingDay(today, (month % 12) + 1) })],
    ['[date]', (date) => ({ availableFrom: comingDay(today, date.month, date.day) })],
    ['[age]', (span) => noOlderThan(endsOf(span).max)],
    // "For 2 years" is a stay.
    ['[years]', ({ max }) => noOlderThan(max)],
  ];
}
