import { invalid } from '../../plumbing/errors.js';
import { refuseUnreadablePdf } from '../../plumbing/pdf/check.js';
import { encodeScan } from '../uploads/encode.js';
import { isPhoto, notAPhoto } from '../uploads/formats.js';
import { inUsersTurn } from '../uploads/turns.js';

// Readers allow this much before a PDF's header, and some billing sites use it.
const PDF_HEADER_WITHIN = 1024;

/**
 * An uploaded photo or PDF of a document, as `storePrivateFile` takes it. A photo is turned upright
 * and loses its tags.
 */
export async function readScan(user, bytes, { longestEdge }) {
  if (bytes.length === 0) throw invalid({ file: 'This file is empty. Download it again.' });
  if (isPhoto(bytes)) {
    const jpeg = await inUsersTurn(user.id, () => encodeScan(bytes, longestEdge));
    return { bytes: jpeg, contentType: 'image/jpeg' };
  }
  if (!bytes.subarray(0, PDF_HEADER_WITHIN).includes('%PDF-')) {
    throw notAPhoto(bytes, 'Choose a PDF, or a JPEG, PNG or WebP photo');
  }
  await refuseUnreadablePdf(bytes);
  return { bytes, contentType: 'application/pdf' };
}
