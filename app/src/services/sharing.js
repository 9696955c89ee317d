import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const sharedFolder = () => new Directory(Paths.cache, 'shared');

export function forgetSharedFiles() {
  const folder = sharedFolder();
  if (folder.exists) folder.delete();
}

/** Opens the share sheet for a file's bytes. */
export async function shareBytes(bytes, { name, type }) {
  // The receiving app may read the file after the sheet closes, so it stays until the next share.
  forgetSharedFiles();
  const folder = sharedFolder();
  folder.create();
  const file = new File(folder, name);
  file.create();
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: type, dialogTitle: name });
}
