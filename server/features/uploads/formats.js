import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { invalid } from '../../plumbing/errors.js';

const SIGNATURE_BYTES = 12;
const JPEG_PNG_OR_WEBP = /^(\xff\xd8\xff|\x89PNG|RIFF....WEBP)/s;
const HEIC = /^....ftyp(hei[cxms]|hev[cx]|m[is]f1)/s;

const signatureOf = (bytes) => bytes.toString('latin1', 0, SIGNATURE_BYTES);

/** Goes by a file's first bytes, so that no decoder but those three ever sees an upload. */
export const isPhoto = (bytes) => JPEG_PNG_OR_WEBP.test(signatureOf(bytes));

/** The refusal of any other file. */
export const notAPhoto = (bytes, advice) =>
  invalid({
    file: HEIC.test(signatureOf(bytes))
      ? 'HEIC photos cannot be read. Save this one as a JPEG and try again.'
      : advice,
  });

export async function checkPhotoFormat(filePath) {
  const start = await buffer(createReadStream(filePath, { end: SIGNATURE_BYTES - 1 }));
  if (!isPhoto(start)) throw notAPhoto(start, 'Choose a JPEG, PNG or WebP photo');
}
