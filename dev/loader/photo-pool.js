import { existsSync } from 'node:fs';
import pLimit from 'p-limit';
import { encodePhoto } from '../../server/features/uploads/encode.js';
import {
  fileKeysOf,
  photoUrlFor,
  writePhotoFiles,
} from '../../server/features/uploads/photo-files.js';

// The scenes that serve as covers need the most versions.
const VERSIONS = {
  living: 13,
  tower: 7,
  bedroom: 9,
  house: 7,
  kitchen: 4,
  bathroom: 2,
  balcony: 3,
  dorm: 5,
  plot: 6,
  shopfront: 5,
  shopInterior: 3,
  office: 5,
};

const inTurn = pLimit(3);

/**
 * Drawn photos that many listings share. They are nobody's uploads, so neither the sweep nor a
 * deletion ever removes one, and an owner who edits such a listing can keep them.
 *
 * @param {{ variety?: number, photosEach?: number }} [size] At most this many versions of a cover,
 *   and this many photos for a listing. Each picture takes a moment to draw.
 */
export async function openPhotoPool(services, { variety = Infinity, photosEach = Infinity } = {}) {
  // Brings sharp with it, which a server that loads no listings can do without.
  const { SCENES_BY_TYPE, drawPicture } = await import('../pictures/index.js');
  const dealt = new Map();
  const turns = new Map();

  function takeTurn(...queue) {
    const turn = turns.get(queue.join()) ?? 0;
    turns.set(queue.join(), turn + 1);
    return turn;
  }

  /** Covers rotate within each city and purpose, which is what one search shows side by side. */
  function deal({ cityId, purpose, type }) {
    const [first, second, ...rest] = SCENES_BY_TYPE[type].slice(0, photosEach);
    const leadsWithBuilding = type === 'apartment' && takeTurn(cityId, purpose, 'flats') % 3 === 1;
    const scenes = leadsWithBuilding ? [second, first, ...rest] : [first, second, ...rest];
    const look = (takeTurn(cityId, purpose, scenes[0]) % variety) % VERSIONS[scenes[0]];
    return scenes.map((scene, position) => {
      const version = (look + position - scenes.indexOf(scene)) % VERSIONS[scene];
      const url = photoUrlFor(`drawn-${scene}-${version}`);
      dealt.set(url, { scene, version });
      return url;
    });
  }

  async function draw([url, { scene, version }]) {
    if (fileKeysOf(url).map(services.files.pathOf).every(existsSync)) return;
    await writePhotoFiles(services, url, await encodePhoto(await drawPicture(scene, version)));
  }

  return { deal, drawDealt: () => inTurn.map(dealt, draw) };
}
