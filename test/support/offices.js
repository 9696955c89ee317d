import sharp from 'sharp';
import { MINUTE, later } from '#domain/basics/time.js';
import { fileForm } from '../../dev/drivers/client.js';
import { createRandom } from '../../dev/tools/random.js';

const PHOTOS = 12;
const GRAIN = { width: 44, height: 33, channels: 3 };

/** Coloured blotches, whose card-sized copy comes out near the most that one may weigh. */
function busyPhoto(seed) {
  const random = createRandom(`photo ${seed}`);
  const length = GRAIN.width * GRAIN.height * GRAIN.channels;
  const pixels = Uint8Array.from({ length }, () => random.int(0, 255));
  return sharp(pixels, { raw: GRAIN }).resize(800, 600).jpeg().toBuffer();
}

export const officeTitle = (position) => `Office number ${position} to let`;

/** Lists offices, which Home does not show, so that "Commercial" opens on photos not yet seen. */
export async function addOffices(server, count) {
  const owner = await server.signIn();
  const photos = [];
  for (let seed = 0; seed < PHOTOS; seed += 1) {
    photos.push((await owner.post('/uploads', fileForm(await busyPhoto(seed)))).url);
  }
  const now = await server.now();
  return server.addListings(
    Array.from({ length: count }, (_, index) => ({
      ownerId: owner.user.id,
      type: 'office',
      rooms: null,
      furnishing: 'semi',
      title: officeTitle(index + 1),
      price: 30_000 + index,
      photos: [0, 1, 2].map((step) => photos[(index + step) % PHOTOS]),
      verifiedAt: later(now, -index * MINUTE),
    })),
  );
}
