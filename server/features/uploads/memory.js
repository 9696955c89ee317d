// What decoding a photo will take, told from its header. `npm run bench -- uploads` checks the sums.
import { tooLarge } from '../../plumbing/errors.js';
import { hasVastPngNotes } from './png-notes.js';

const MAX_DECODING_BYTES = 200e6;
const MAX_NOTE_BYTES = 4e6;
// These bound the time. An ordinary JPEG is the quickest, since it shrinks as it is read.
const MAX_MEGAPIXELS = { ordinaryJpeg: 65, other: 40 };
// What resizing takes for each column of a picture, in rows of it, however few rows it has.
const ROWS_IN_HAND = 1024;

const BYTES_BY_FORMAT = {
  // A progressive one keeps every coefficient until its last scan.
  jpeg: ({ width, height, channels, isProgressive }) =>
    isProgressive ? width * height * channels * 2 : 0,
  png: ({ width, height, channels, depth, isProgressive }) =>
    width * (ROWS_IN_HAND + (isProgressive ? height : 0)) * channels * (depth === 'ushort' ? 2 : 1),
  // Lossless colour or transparency is held whole, and the header does not say if there is any.
  webp: ({ width, height, channels }) => width * height * (channels + 1),
};

const TOO_LARGE = 'This photo is too large to open. Save a smaller copy as a JPEG and try again.';

function refuse(message) {
  throw tooLarge(message, { file: message });
}

/** Refuses a file whose header alone would take too much. */
export async function checkHeaderFits(file) {
  if (await hasVastPngNotes(file, MAX_NOTE_BYTES)) refuse(TOO_LARGE);
}

/**
 * The bytes that decoding needs, beyond those of the stored copies. It refuses what can never fit.
 * @param {import('sharp').Metadata} header
 */
export function decodingBytes(header) {
  const { format, isProgressive, width, height } = header;
  const limit = MAX_MEGAPIXELS[format === 'jpeg' && !isProgressive ? 'ordinaryJpeg' : 'other'];
  if (width * height > limit * 1e6) refuse(`Choose a photo of at most ${limit} megapixels`);
  const bytes = BYTES_BY_FORMAT[format](header);
  if (bytes > MAX_DECODING_BYTES) refuse(TOO_LARGE);
  return bytes;
}
