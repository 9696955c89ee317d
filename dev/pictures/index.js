import sharp from 'sharp';
import { createRandom } from '../tools/random.js';
import { createCamera } from './parts/camera.js';
import { FACADES, INTERIORS, SKIES } from './parts/palettes.js';
import { mirror, place, svgDocument, WIDTH } from './parts/svg.js';
import { balcony } from './scenes/balcony.js';
import { bathroom } from './scenes/bathroom.js';
import { bedroom } from './scenes/bedroom.js';
import { dorm } from './scenes/dorm.js';
import { house } from './scenes/house.js';
import { kitchen } from './scenes/kitchen.js';
import { living } from './scenes/living.js';
import { office } from './scenes/office.js';
import { plot } from './scenes/plot.js';
import { shopInterior } from './scenes/shop-interior.js';
import { shopfront } from './scenes/shopfront.js';
import { tower } from './scenes/tower.js';

const PAINTERS = {
  tower,
  house,
  living,
  bedroom,
  kitchen,
  bathroom,
  balcony,
  dorm,
  plot,
  shopfront,
  shopInterior,
  office,
};

export const SCENES = Object.keys(PAINTERS);

/**
 * The scenes that show each type of listing, in the order an owner would photograph them. A
 * repeated scene needs a seed of its own.
 */
export const SCENES_BY_TYPE = {
  apartment: ['living', 'tower', 'bedroom', 'kitchen', 'balcony', 'bathroom'],
  house: ['house', 'living', 'bedroom', 'kitchen', 'balcony', 'bathroom'],
  room: ['bedroom', 'balcony', 'bathroom', 'house'],
  pg: ['dorm', 'kitchen', 'bathroom', 'house'],
  shared_flat: ['bedroom', 'living', 'kitchen', 'bathroom', 'tower'],
  plot: ['plot', 'plot', 'plot'],
  shop: ['shopfront', 'shopInterior', 'shopInterior'],
  office: ['office', 'office', 'tower'],
};

/** The "look" that every scene and part draws with: its colours, viewpoint and randomness. */
function chooseLook(random, seed) {
  // Colours ignore the scene, so that the pictures of one seed look like one property.
  const colours = createRandom(seed);
  return {
    random,
    palette: colours.pick(INTERIORS),
    sky: colours.pick(SKIES),
    facade: colours.pick(FACADES),
    camera: createCamera({
      eyeX: random.int(-85, 85),
      eyeY: random.int(135, 155),
      zoom: 1.94 + random.next() * 0.14,
      floorLine: 655,
    }),
  };
}

/**
 * Draws one illustration. The same scene and seed always give the same picture.
 * @param {string} scene One of `SCENES`.
 * @param {number | string} seed
 * @param {number} [width] 1200 pixels unless given.
 * @returns {Promise<Buffer>} A 4:3 JPEG whose subject survives a central square crop.
 */
export async function drawPicture(scene, seed, width = WIDTH) {
  if (!SCENES.includes(scene)) {
    throw new RangeError(`Unknown scene "${scene}". Choose one of: ${SCENES.join(', ')}.`);
  }
  const random = createRandom(`${scene}:${seed}`);
  const layers = PAINTERS[scene](chooseLook(random, seed));
  const svg = svgDocument(random.chance(0.5) ? place(WIDTH, 0, mirror(layers)) : layers);
  return sharp(Buffer.from(svg)).resize(width).jpeg({ quality: 84 }).toBuffer();
}
