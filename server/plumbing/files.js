import { constants, existsSync, mkdirSync, readdirSync } from 'node:fs';
import { access, mkdir, open, readFile, rm, statfs } from 'node:fs/promises';
import path from 'node:path';
import writeFileAtomic from 'write-file-atomic';

/** A new file's name outlasts a power cut only once its folder is synced, which Windows does itself. */
async function keepNameOf(file) {
  if (process.platform === 'win32') return;
  const folder = await open(path.dirname(file));
  await folder.sync().finally(() => folder.close());
}

/** Throws, with the folder as the error's `path`, unless a file could be written there. */
export async function checkWritable(folder) {
  await access(folder + path.sep, constants.W_OK);
  const { blocks, bavail } = await statfs(folder);
  // Some network file systems give no size at all.
  if (blocks > 0 && bavail === 0) {
    throw Object.assign(new Error('The disk is full'), { code: 'ENOSPC', path: folder });
  }
}

const foldersIn = (root) =>
  readdirSync(root, { withFileTypes: true })
    .filter((entry) => !entry.isFile() && /^[\w-]+$/.test(entry.name))
    .map(({ name }) => path.join(root, name));

/**
 * Stored files, by keys such as `photos/<id>.jpg`. The server makes every key; users name none.
 * @typedef {ReturnType<typeof filesIn>} Files
 */
export function filesIn(dataDir) {
  const root = path.join(dataDir, 'files');
  const pathOf = (key) => path.join(root, key);
  const folders = new Set([root, ...(existsSync(root) ? foldersIn(root) : [])]);

  /** A folder that has gone is not made again: that would hide the loss, or an unmounted disk. */
  async function makeOnce(folder) {
    if (folders.has(folder)) return;
    await access(root);
    await mkdir(folder, { recursive: true });
    folders.add(folder);
  }

  return {
    root,
    pathOf,
    /** Counts a folder as gone if it is not there, instead of making it on first use. */
    relyOn: (folder) => void folders.add(pathOf(folder)),
    check: () => Promise.all([...folders].map(checkWritable)),
    read: (key) => readFile(pathOf(key)),
    async remove(key) {
      const folder = path.dirname(pathOf(key));
      // A folder that has gone may come back with the file still in it.
      if (folders.has(folder)) await access(folder);
      await rm(pathOf(key), { force: true });
    },
    async write(key, bytes) {
      await makeOnce(path.dirname(pathOf(key)));
      await writeFileAtomic(pathOf(key), bytes);
      await keepNameOf(pathOf(key));
    },
  };
}

/** @returns {Files} With their folder made, if it is new. */
export function openFiles(dataDir) {
  const files = filesIn(dataDir);
  mkdirSync(files.root, { recursive: true });
  return files;
}
