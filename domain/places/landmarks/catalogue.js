import { neighboursOf } from '../../basics/cities.js';
import bangalore from './bangalore.js';
import chennai from './chennai.js';
import delhi from './delhi.js';
import faridabad from './faridabad.js';
import ghaziabad from './ghaziabad.js';
import greaterNoida from './greater_noida.js';
import gurgaon from './gurgaon.js';
import hyderabad from './hyderabad.js';
import { shownName } from './kinds.js';
import mumbai from './mumbai.js';
import noida from './noida.js';
import { once } from './once.js';
import pune from './pune.js';

/**
 * A city's rows under each kind. Suggestions keep this order, so the best known come first.
 * @typedef {Partial<Record<import('../landmarks.js').LandmarkKind, Row[]>>} CityLandmarks
 * @typedef {import('../../localities/cities.js').LocalityRow} Row
 *
 * @typedef {object} Listed
 * @property {import('../landmarks.js').Landmark} landmark
 * @property {string} cityId The city that lists it.
 * @property {string[]} spellings Its own name, then its aliases.
 */

/** @type {Map<string, CityLandmarks>} */
const CITIES = new Map(
  Object.entries({
    bangalore,
    chennai,
    delhi,
    faridabad,
    ghaziabad,
    greater_noida: greaterNoida,
    gurgaon,
    hyderabad,
    mumbai,
    noida,
    pune,
  }),
);

/** @type {(cityId: string) => Listed[]} */
const ownList = once((cityId) =>
  Object.entries(CITIES.get(cityId)).flatMap(([kind, rows]) =>
    rows.map(([name, lat, lng, ...aliases]) => ({
      landmark: Object.freeze({ name: shownName(name, kind), kind, lat, lng }),
      cityId,
      spellings: [name, ...aliases],
    })),
  ),
);

const landmarksIn = (list) => list.map(({ landmark }) => landmark);

/**
 * What a city lists, then what its neighbours do, since people cross Delhi's borders to work.
 * @param {string} cityId
 * @returns {Listed[]}
 */
export const listedFor = (cityId) =>
  [cityId, ...neighboursOf(cityId)].filter((id) => CITIES.has(id)).flatMap((id) => ownList(id));

/**
 * Every landmark of a city. Delhi's six cities share theirs, each with its own first.
 * @param {string} cityId
 */
export const landmarksOf = (cityId) => landmarksIn(listedFor(cityId));

export const allLandmarks = () => [...CITIES.keys()].flatMap((id) => landmarksIn(ownList(id)));
