import pLimit from 'p-limit';

const LARGE_BYTES = 50e6;

const anyPhoto = pLimit(2);
const largePhoto = pLimit(1);

/** Loaded on first use, so that a process that never sees a photo stays small. */
async function loadSharp() {
  const { default: sharp } = await import('sharp');
  // No photo is read twice, so a cache would only hold on to memory and files.
  sharp.cache(false);
  // Each further thread would hold rows of its own.
  sharp.concurrency(1);
  return sharp;
}

/**
 * Lends one of the two decoders. Large photos take only one between them, which bounds the memory
 * and leaves the other for everyone else.
 * @template Result
 * @param {(sharp: typeof import('sharp')) => Promise<Result>} work
 * @param {number} [bytes] From `decodingBytes`. A header or a stored copy needs next to none.
 */
export function withDecoder(work, bytes = 0) {
  const decode = () => anyPhoto(async () => work(await loadSharp()));
  return bytes > LARGE_BYTES ? largePhoto(decode) : decode();
}
