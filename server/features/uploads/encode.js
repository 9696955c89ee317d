import pLimit from 'p-limit';
import { PHOTO_LIMITS } from '#domain/listings/photos.js';
import { invalid, tooLarge, unavailable } from '../../plumbing/errors.js';

// An ordinary JPEG shrinks as it is read. Other kinds may have to be held in memory whole.
const MAX_MEGAPIXELS = { ordinaryJpeg: 65, other: 40 };
const AT_ONCE = 2;
const MAX_WAITING = 500;

const { longestEdge } = PHOTO_LIMITS;

// Each copy takes the first [longest edge, quality] that fits. The last fits even pure noise.
const FULL_COPY = {
  format: 'jpeg',
  maxBytes: PHOTO_LIMITS.bytes,
  attempts: [
    [longestEdge, 82],
    [longestEdge, 68],
    [longestEdge, 52],
    [1200, 52],
    [800, 52],
  ],
};
const CARD_COPY = {
  format: 'webp',
  maxBytes: PHOTO_LIMITS.cardBytes,
  attempts: [
    [800, 70],
    [720, 50],
    [560, 45],
    [400, 40],
    [200, 40],
  ],
};

const inTurn = pLimit(AT_ONCE);

/** Loaded on first use, so that a process that never sees a photo stays small. */
export async function loadSharp() {
  const { default: sharp } = await import('sharp');
  // No photo is read twice, so a cache would only hold on to memory and files.
  sharp.cache(false);
  return sharp;
}

function refuseAsDamaged() {
  throw invalid({ file: 'This photo is damaged and cannot be read' });
}

function checkPixelCount({ format, isProgressive, width, height }) {
  const limit = MAX_MEGAPIXELS[format === 'jpeg' && !isProgressive ? 'ordinaryJpeg' : 'other'];
  if (width * height <= limit * 1e6) return;
  const message = `Choose a photo of at most ${limit} megapixels`;
  throw tooLarge(message, { file: message });
}

const within = (edge) => ({ width: edge, height: edge, fit: 'inside', withoutEnlargement: true });

/** The photo as bare, upright pixels, which carry none of its metadata. */
async function pixelsOf(source) {
  const sharp = await loadSharp();
  // Many phones write JPEGs that raise harmless warnings. The pixel limit is ours, just below.
  const photo = sharp(source, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  checkPixelCount(await photo.metadata().catch(refuseAsDamaged));
  const { data, info } = await photo
    .resize(within(longestEdge))
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(refuseAsDamaged);
  return sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } });
}

async function encodeCopy(pixels, { format, maxBytes, attempts }) {
  let bytes;
  for (const [edge, quality] of attempts) {
    bytes = await pixels.clone().resize(within(edge)).toFormat(format, { quality }).toBuffer();
    if (bytes.length <= maxBytes) break;
  }
  return bytes;
}

/**
 * Makes the two copies of a photo that are stored, a few photos at a time.
 * @param {string | Buffer} source A file's path, or its bytes.
 * @returns {Promise<{ full: Buffer, card: Buffer }>}
 */
export async function encodePhoto(source) {
  if (inTurn.pendingCount >= MAX_WAITING) {
    throw unavailable('uploads_busy', 'Many photos are arriving right now. Try again shortly.');
  }
  return inTurn(async () => {
    const pixels = await pixelsOf(source);
    return { full: await encodeCopy(pixels, FULL_COPY), card: await encodeCopy(pixels, CARD_COPY) };
  });
}
