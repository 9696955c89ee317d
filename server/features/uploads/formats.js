import { createReadStream } from 'node:fs';
import { text } from 'node:stream/consumers';
import { invalid } from '../../plumbing/errors.js';

const SIGNATURE_BYTES = 12;
const JPEG_PNG_OR_WEBP = /^(\xff\xd8\xff|\x89PNG|RIFF....WEBP)/s;
const HEIC = /^....ftyp(hei[cxms]|hev[cx]|m[is]f1)/s;

/** Goes by a file's first bytes, so that no decoder but those three ever sees an upload. */
export async function checkPhotoFormat(filePath) {
  const signature = await text(
    createReadStream(filePath, { end: SIGNATURE_BYTES - 1, encoding: 'latin1' }),
  );
  if (JPEG_PNG_OR_WEBP.test(signature)) return;
  throw invalid({
    file: HEIC.test(signature)
      ? 'HEIC photos cannot be read. Save this one as a JPEG and try again.'
      : 'Choose a JPEG, PNG or WebP photo',
  });
}
