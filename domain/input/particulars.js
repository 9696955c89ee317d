// Reads the small particulars of a property as owners type them.
import { factorOf, plainDigits, splitQuantity } from './typed-numbers.js';

/** @typedef {import('./typed-numbers.js').Reading} Reading */

const plain = (typed) => plainDigits(typed).toLowerCase();

const NAMED_FLOORS = [
  [/^(gf?|gr|grd|ground|upper ground|ugf?)$/, 0],
  [/^(b|basement|lower ground|lgf?)$/, -1],
];

/** "3", "3rd floor", "G", "B2". The ground is 0 and basements are below it. @returns {Reading} */
export function readFloor(typed) {
  const text = plain(typed).replace(/ ?(floor|flr)\.?$/, '');
  const [, basement, figure] =
    /^(b|basement ?|[-−])?(\d+)(?:\.0+| ?(?:st|nd|rd|th))?$/.exec(text) ?? [];
  const value = figure ? (basement ? 0 - figure : Number(figure)) : factorOf(text, NAMED_FLOORS);
  return value === undefined ? { problem: 'Enter a number, or 0 for the ground floor' } : { value };
}

/** `steps` is how many parts of one unit it tells apart. */
function readMeasure(text, { units, example, otherUnit, steps = 10 }) {
  const { problem, number, unit } = splitQuantity(text, example);
  if (problem) return { problem };
  const factor = factorOf(unit, units);
  return factor ? { value: Math.round(number * factor * steps) / steps } : { problem: otherUnit };
}

const FEET = {
  units: [
    [/^(|fts?|feet|foot|फ\u093c?[ुी]ट)$/, 1],
    [/^(m|mtrs?|met(er|re)s?|मीटर)$/, 3.28084],
  ],
  example: '30',
  otherUnit: 'Give this in feet or metres',
};

const FEET_AND_INCHES =
  /^(\d+) ?(?:['’′]|ft|feet)[ -]?(\d|1[01]) ?(?:["”]|['’′]{2}|in|inch(?:es)?)?$/;

/** "30", "30 ft", "30' 6\"" or "9 m", in feet to one decimal. @returns {Reading} */
export function readFeet(typed) {
  const text = plain(typed);
  const [, feet, inches] = FEET_AND_INCHES.exec(text) ?? [];
  const inFeet = feet ? String(Number(feet) + inches / 12) : text.replace(/['’′]$/, '');
  return readMeasure(inFeet, FEET);
}

/** @returns {Reading} */
export const readKilowatts = (typed) =>
  readMeasure(plain(typed), {
    units: [[/^(|kws?|kilowatts?)$/, 1]],
    example: '7.5',
    otherUnit: 'Give this in kW, as the electricity bill does',
  });

/** "5", "2.5 km" or "800 m", in kilometres to the nearest metre. @returns {Reading} */
export const readKilometres = (typed) =>
  readMeasure(plain(typed), {
    units: [
      [/^(|kms?)$/, 1],
      [/^m$/, 0.001],
    ],
    example: '5',
    otherUnit: 'Give the distance in km',
    steps: 1000,
  });

const CLOCK = /^(\d\d?)(?:[:.]?([0-5]\d))?(?::00)? ?(?:([ap])\.? ?m\.?)?$/;
const NIGHT = { from: 17, until: 5 };

/** When a gate closes, as `HH:mm`. Gates close at night, so "10:30" is 22:30. */
export function readNightTime(typed) {
  const [, figure, minutes = '00', half] =
    CLOCK.exec(plain(typed).replace(/(12 ?)?midnight/, '12')) ?? [];
  if (!figure || figure > 24) return { problem: 'Enter a time, such as 10:30 pm' };
  const isAfterNoon = half ? half === 'p' : figure % 12 >= NIGHT.until;
  const hour = figure > 12 ? figure % 24 : (figure % 12) + (isAfterNoon ? 12 : 0);
  return hour >= NIGHT.from || hour < NIGHT.until
    ? { value: `${String(hour).padStart(2, '0')}:${minutes}` }
    : { problem: 'Enter a time in the evening or at night' };
}

const ANSWERS = [
  [/^(y|yes|true|1)$/, true],
  [/^(n|no|false|0)$/, false],
];

export function readYesOrNo(typed) {
  const value = factorOf(plain(typed), ANSWERS);
  return value === undefined ? { problem: 'Choose yes or no' } : { value };
}
