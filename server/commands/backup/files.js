// Both ends of a copy are `Files`, so that each file lands whole and synced, or not at all.
import { existsSync } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import pLimit from 'p-limit';
import { TRANSIENT_FOLDER } from '../../features/private-files/keys.js';

const AT_ONCE = 16;

async function mapKeys({ root }, work) {
  if (!existsSync(root)) return [];
  const entries = await readdir(root, { recursive: true, withFileTypes: true });
  return pLimit(AT_ONCE).map(
    entries.filter((entry) => entry.isFile()),
    ({ parentPath, name }) => work(path.relative(root, path.join(parentPath, name))),
  );
}

const has = (files, key) => existsSync(files.pathOf(key));

export async function bytesIn(files) {
  const sizes = await mapKeys(files, async (key) => (await stat(files.pathOf(key))).size);
  return sizes.reduce((sum, size) => sum + size, 0);
}

export const copyFiles = (from, to) =>
  mapKeys(from, async (key) => to.write(key, await from.read(key)));

/** Copies what `to` lacks, passing over transient files and any that a running server removes meanwhile. */
export const copyNewFiles = (from, to) =>
  mapKeys(from, async (key) => {
    if (has(to, key) || path.dirname(key) === TRANSIENT_FOLDER) return;
    const bytes = await from.read(key).catch((error) => {
      if (error.code !== 'ENOENT') throw error;
    });
    if (bytes) await to.write(key, bytes);
  });

/** @param {Set<string>} spared Keys that stay although `kept` lacks them. */
export const removeFilesNotIn = (files, kept, spared) =>
  mapKeys(files, (key) => has(kept, key) || spared.has(key) || files.remove(key));
