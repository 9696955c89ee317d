import bangalore from './bangalore.js';
import chennai from './chennai.js';
import delhi from './delhi.js';
import faridabad from './faridabad.js';
import ghaziabad from './ghaziabad.js';
import greaterNoida from './greater_noida.js';
import gurgaon from './gurgaon.js';
import hyderabad from './hyderabad.js';
import mumbai from './mumbai.js';
import noida from './noida.js';
import pune from './pune.js';

/** @typedef {[name: string, lat: number, lng: number, ...aliases: string[]]} LocalityRow */

const CAPITAL_REGION = ['delhi ncr', 'ncr'];
const HARYANA = ['haryana', ...CAPITAL_REGION];
const UTTAR_PRADESH = ['uttar pradesh', 'u p', 'up', ...CAPITAL_REGION];
const NOIDA_DISTRICT = ['gautam buddha nagar', 'gautam budh nagar', ...UTTAR_PRADESH];

const city = (rows, names, ...regions) => ({ rows, names, addressEndings: [...names, ...regions] });

/**
 * Each city's places, its own names, and all the names that end an address there.
 * @type {Map<string, { rows: LocalityRow[], names: string[], addressEndings: string[] }>}
 */
export const CITIES = new Map([
  ['bangalore', city(bangalore, ['bangalore', 'bengaluru', 'banglore'], 'karnataka')],
  ['mumbai', city(mumbai, ['mumbai', 'bombay'], 'navi mumbai', 'thane', 'maharashtra')],
  ['delhi', city(delhi, ['new delhi', 'delhi'], ...CAPITAL_REGION)],
  ['chennai', city(chennai, ['chennai', 'madras'], 'tamil nadu', 'tamilnadu')],
  ['hyderabad', city(hyderabad, ['hyderabad'], 'secunderabad', 'telangana')],
  ['pune', city(pune, ['pune'], 'pimpri chinchwad', 'pcmc', 'maharashtra')],
  ['gurgaon', city(gurgaon, ['gurgaon', 'gurugram'], 'new gurgaon', ...HARYANA)],
  ['noida', city(noida, ['noida'], ...NOIDA_DISTRICT)],
  ['greater_noida', city(greaterNoida, ['greater noida', 'gr noida'], ...NOIDA_DISTRICT)],
  ['faridabad', city(faridabad, ['faridabad'], 'greater faridabad', ...HARYANA)],
  ['ghaziabad', city(ghaziabad, ['ghaziabad'], ...UTTAR_PRADESH)],
]);
