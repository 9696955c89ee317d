// The JPEG that chat apps show beside a link. Anyone can ask for one, so making them is rationed.
import pLimit from 'p-limit';
import { MINUTE, later } from '#domain/basics/time.js';
import { PREVIEW_SIZE } from '#domain/listings/photos.js';
import { withDecoder } from '../uploads/decoders.js';
import { fileKeysOf } from '../uploads/photo-files.js';

// WhatsApp may drop a picture above 300 KB. The last quality fits even pure noise.
const MAX_BYTES = 280_000;
const QUALITIES = [76, 50, 20];

const MOST_KEPT = 100;
export const RATION = { waiting: 20, aMinute: 240 };

async function encodePreview(sharp, photo) {
  const picture = sharp(photo).resize({ ...PREVIEW_SIZE, fit: 'cover' });
  let bytes;
  for (const quality of QUALITIES) {
    bytes = await picture.clone().jpeg({ quality }).toBuffer();
    if (bytes.length <= MAX_BYTES) break;
  }
  return bytes;
}

/**
 * However many ask for one photo's preview, it is made once. They are made one at a time, which
 * leaves a decoder for uploads.
 * @returns {(photoUrl: string) => Promise<Buffer> | undefined} Nothing once the ration is spent.
 */
export function createPreviews({ files, clock }) {
  const kept = new Map();
  const inTurn = pLimit(1);
  let minute = { endsAt: 0 };

  function takeFromRation() {
    const now = clock.now();
    if (minute.endsAt <= now) minute = { endsAt: later(now, MINUTE), left: RATION.aMinute };
    if (minute.left === 0 || inTurn.pendingCount >= RATION.waiting) return false;
    minute.left -= 1;
    return true;
  }

  function make(photoUrl) {
    const making = inTurn(async () => {
      const photo = await files.read(fileKeysOf(photoUrl)[0]);
      return withDecoder((sharp) => encodePreview(sharp, photo));
    });
    making.catch(() => kept.delete(photoUrl));
    return making;
  }

  return (photoUrl) => {
    if (!kept.has(photoUrl) && !takeFromRation()) return undefined;
    const preview = kept.get(photoUrl) ?? make(photoUrl);
    // A map keeps its keys in the order in which they were added, so the first is the stalest.
    kept.delete(photoUrl);
    kept.set(photoUrl, preview);
    if (kept.size > MOST_KEPT) kept.delete(kept.keys().next().value);
    return preview;
  };
}
