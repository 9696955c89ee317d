import { getDocumentProxy } from 'unpdf';

/**
 * Why pdf.js, which the app shows PDFs with, cannot open a file. One with only an owner's password
 * opens.
 * @param {Uint8Array} bytes
 * @returns {Promise<'locked' | 'damaged' | null>}
 */
export async function faultOf(bytes) {
  try {
    const pdf = await getDocumentProxy(bytes, { verbosity: 0 });
    await pdf.getPage(1).finally(() => pdf.destroy());
    return null;
  } catch (error) {
    return error.name === 'PasswordException' ? 'locked' : 'damaged';
  }
}
