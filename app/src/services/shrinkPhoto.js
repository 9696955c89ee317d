import { PHOTO_LIMITS } from '#domain/listings/photos.js';
import { openImage } from './images';

const QUALITIES = [0.8, 0.6];
const SIZE_STEP = 0.75;

function fitted({ width, height }, longestEdge) {
  const scale = Math.min(1, longestEdge / Math.max(width, height));
  const scaled = (length) => Math.max(1, Math.round(length * scale));
  return { width: scaled(width), height: scaled(height) };
}

/** The uri of a JPEG copy within `limits`. Rejects if the file is not a picture. */
export async function shrinkPhoto(uri, limits = PHOTO_LIMITS) {
  const image = await openImage(uri);
  try {
    for (let edge = limits.longestEdge; ; edge *= SIZE_STEP) {
      for (const quality of QUALITIES) {
        const copy = await image.saveJpeg(fitted(image, edge), quality);
        if (copy.bytes <= limits.bytes) return copy.uri;
      }
    }
  } finally {
    image.close();
  }
}
