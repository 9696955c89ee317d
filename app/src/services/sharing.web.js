import { MINUTE } from '#domain/basics/time.js';

export async function shareBytes(bytes, { name, type }) {
  const href = URL.createObjectURL(new Blob([bytes], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
}

/** A download belongs to the browser, so the app keeps no copy to forget. */
export function forgetSharedFiles() {}
