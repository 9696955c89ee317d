// A perceptual hash. A photo's coarse cosine transform is a direction that resizing and
// recompressing barely turn, and each bit says on which side of a fixed random plane it lies.
// Taking the transform's own signs, as is usual, would make noise of a plain wall's faint terms.
import { createHash } from 'node:crypto';
import { withDecoder } from '../uploads/decoders.js';

const EDGE = 64;
// Brightness, and more coarsely two colour differences, which tell apart rooms of one layout.
const CHANNELS = [
  { mix: [0.299, 0.587, 0.114], frequencies: 16, weight: 1 },
  { mix: [0.701, -0.587, -0.114], frequencies: 6, weight: 2 },
  { mix: [-0.299, -0.587, 0.886], frequencies: 6, weight: 2 },
];
const TERMS = CHANNELS.reduce((sum, { frequencies }) => sum + frequencies ** 2, 0);
// About one grey level of variation across the whole picture.
const FAINTEST_DETAIL = EDGE ** 2;

export const BANDS = 16;
export const BITS_PER_BAND = 24;

const times = (length, make) => Array.from({ length }, (_, index) => make(index));

function dot(left, right) {
  let sum = 0;
  for (let index = 0; index < left.length; index += 1) sum += left[index] * right[index];
  return sum;
}

const WAVES = times(CHANNELS[0].frequencies, (frequency) =>
  times(EDGE, (position) => Math.cos((Math.PI * frequency * (position + 0.5)) / EDGE)),
);

// Stored fingerprints are only comparable while these stay the same.
const PLANES = times(BANDS * BITS_PER_BAND, (bit) =>
  Int8Array.from(createHash('shake128', { outputLength: TERMS }).update(`plane ${bit}`).digest()),
);

/** Finer terms are weaker in any photo, so each is scaled by its frequency. The average drops out. */
function termsOf(rgb, { mix: [red, green, blue], frequencies, weight }) {
  const valueAt = (start) => red * rgb[start] + green * rgb[start + 1] + blue * rgb[start + 2];
  const rows = times(EDGE, (y) => times(EDGE, (x) => valueAt(3 * (y * EDGE + x))));
  const waves = WAVES.slice(0, frequencies);
  return waves.flatMap((across, x) => {
    const column = rows.map((row) => dot(row, across));
    return waves.map((down, y) => dot(column, down) * Math.hypot(x, y) * weight);
  });
}

/** A band's position goes above its bits, so that one index serves all the bands. */
export const bandOf = (position, bits) => (position << BITS_PER_BAND) | bits;

/**
 * @param {Buffer} photo A stored photo's bytes.
 * @returns {Promise<number[] | null>} Its bands, or null for a blank picture.
 */
export async function fingerprintOf(photo) {
  const rgb = await withDecoder((sharp) =>
    sharp(photo)
      .resize(EDGE, EDGE, { fit: 'fill', fastShrinkOnLoad: false })
      .toColourspace('srgb')
      .raw()
      .toBuffer(),
  );
  const terms = CHANNELS.flatMap((channel) => termsOf(rgb, channel));
  if (Math.hypot(...terms) < FAINTEST_DETAIL) return null;
  return times(BANDS, (position) => {
    const planes = PLANES.slice(position * BITS_PER_BAND, (position + 1) * BITS_PER_BAND);
    const bits = planes.reduce((soFar, plane) => (soFar << 1) | (dot(plane, terms) > 0), 0);
    return bandOf(position, bits);
  });
}
