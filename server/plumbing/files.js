import { mkdirSync } from 'node:fs';
import { mkdir, open, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import writeFileAtomic from 'write-file-atomic';

/** A new file's name outlasts a power cut only once its folder is synced, which Windows does itself. */
async function keepNameOf(file) {
  if (process.platform === 'win32') return;
  const folder = await open(path.dirname(file));
  await folder.sync().finally(() => folder.close());
}

/**
 * Stored files, by keys such as `photos/<id>.jpg`. The server makes every key; users name none.
 * @typedef {ReturnType<typeof openFiles>} Files
 */
export function openFiles(dataDir) {
  const root = path.join(dataDir, 'files');
  mkdirSync(root, { recursive: true });
  const pathOf = (key) => path.join(root, key);
  return {
    root,
    pathOf,
    read: (key) => readFile(pathOf(key)),
    remove: (key) => rm(pathOf(key), { force: true }),
    async write(key, bytes) {
      await mkdir(path.dirname(pathOf(key)), { recursive: true });
      await writeFileAtomic(pathOf(key), bytes);
      await keepNameOf(pathOf(key));
    },
  };
}
