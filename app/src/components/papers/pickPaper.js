import { getDocumentAsync } from 'expo-document-picker';
import { PAPER_LIMITS } from '#domain/trust/papers.js';
import { eraseLocalCopy } from '../../services/localCopies';
import { pickPhotos } from '../../services/photoPicker';
import { shrinkPhoto } from '../../services/shrinkPhoto';

const PDF = 'application/pdf';
const { megabytes, longestEdge } = PAPER_LIMITS;
const MAX_BYTES = megabytes * 1024 * 1024;

/** Each of these gives a file for `uploadForm`, or nothing if none was chosen. */
export async function pickPaperPhoto() {
  const picked = await pickPhotos(1);
  if (!picked) throw new Error('Allow Chaabi to see your photos, in the phone’s settings.');
  if (picked.length === 0) return undefined;
  try {
    const uri = await shrinkPhoto(picked[0].uri, { longestEdge, bytes: MAX_BYTES });
    return { uri, name: 'paper.jpg', type: 'image/jpeg' };
  } catch (cause) {
    throw new Error('This photo cannot be read. Save it as a JPEG and try again.', { cause });
  } finally {
    picked.forEach(({ uri }) => eraseLocalCopy(uri));
  }
}

export async function pickPaperPdf() {
  const { assets } = await getDocumentAsync({ type: PDF, base64: false });
  if (!assets) return undefined;
  const [{ uri, size }] = assets;
  if (size > MAX_BYTES) {
    eraseLocalCopy(uri);
    throw new Error(`Choose a file of at most ${megabytes} MB`);
  }
  return { uri, name: 'paper.pdf', type: PDF };
}
