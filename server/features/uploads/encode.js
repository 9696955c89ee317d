import { readFile } from 'node:fs/promises';
import { PHOTO_LIMITS } from '#domain/listings/photos.js';
import { invalid } from '../../plumbing/errors.js';
import { withDecoder } from './decoders.js';
import { checkHeaderFits, decodingBytes } from './memory.js';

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

const RGB_BYTES = 3;

// Many phones write JPEGs that raise harmless warnings. The limits on size are our own.
const READING = { autoOrient: true, failOn: 'error', limitInputPixels: false };

function refuseAsDamaged() {
  throw invalid({ file: 'This photo is damaged and cannot be read' });
}

async function headerOf(sharp, source) {
  await checkHeaderFits(Buffer.isBuffer(source) ? source : await readFile(source));
  return sharp(source, READING).metadata().catch(refuseAsDamaged);
}

const within = (edge) => ({ width: edge, height: edge, fit: 'inside', withoutEnlargement: true });

/** The photo as bare, upright pixels, which carry none of its metadata. */
async function pixelsOf(sharp, source, edge = longestEdge) {
  const { data, info } = await sharp(source, READING)
    .resize(within(edge))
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
 * Makes the two copies of a photo that are stored.
 * @param {string | Buffer} source A file's path, or its bytes.
 * @returns {Promise<{ full: Buffer, card: Buffer }>}
 */
export async function encodePhoto(source) {
  const header = await withDecoder((sharp) => headerOf(sharp, source));
  return withDecoder(async (sharp) => {
    const pixels = await pixelsOf(sharp, source);
    return { full: await encodeCopy(pixels, FULL_COPY), card: await encodeCopy(pixels, CARD_COPY) };
  }, decodingBytes(header));
}

/** One JPEG of a photographed document, large enough that its small print can be read. */
export async function encodeScan(bytes, edge) {
  const header = await withDecoder((sharp) => headerOf(sharp, bytes));
  return withDecoder(
    async (sharp) => (await pixelsOf(sharp, bytes, edge)).jpeg().toBuffer(),
    decodingBytes(header) + edge * edge * RGB_BYTES,
  );
}
