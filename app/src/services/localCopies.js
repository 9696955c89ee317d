import { File, Paths } from 'expo-file-system';

/** Erases the copy that a picker or an editor made in the app's cache. An original is left alone. */
export function eraseLocalCopy(uri) {
  const copy = uri.startsWith(Paths.cache.uri) && new File(uri);
  if (copy?.exists) copy.delete();
}
