import { closeSync, mkdirSync, openSync } from 'node:fs';
import path from 'node:path';
import locks from 'fs-native-extensions';
import { FolderInUse } from '../errors.js';

/**
 * Keeps every other process out of the data folder: two on one embedded database lose commits.
 * The operating system holds the lock, so it ends with its owner, even a killed one.
 * @returns {() => void} Releases the lock.
 */
export function lockFolder(dataDir) {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const descriptor = openSync(path.join(dataDir, 'lock'), 'a+');
  if (locks.tryLock(descriptor)) return () => closeSync(descriptor);
  closeSync(descriptor);
  throw new FolderInUse(`Another Chaabi process is using ${dataDir}; stop that server first.`);
}
