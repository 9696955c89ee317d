import { execFileSync, spawnSync } from 'node:child_process';
import { appendFile, rm } from 'node:fs/promises';
import path from 'node:path';

const FILLING = Buffer.alloc(4 * 1024 * 1024);

/** Mounts a disk in memory on an empty folder. Gives nothing unless this is root on Linux. */
export function mountSmallDisk(folder, megabytes) {
  if (process.getuid?.() !== 0) return undefined;
  const { status } = spawnSync('mount', [
    '-t',
    'tmpfs',
    '-o',
    `size=${megabytes}m`,
    'tmpfs',
    folder,
  ]);
  if (status !== 0) return undefined;

  const filler = path.join(folder, 'filler');
  return {
    async fill() {
      try {
        for (;;) await appendFile(filler, FILLING);
      } catch (error) {
        if (error.code !== 'ENOSPC') throw error;
      }
    },
    free: () => rm(filler),
    unmount: () => execFileSync('umount', ['--lazy', folder]),
  };
}
