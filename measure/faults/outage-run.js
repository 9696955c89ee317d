import { randomUUID } from 'node:crypto';
import { chmodSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startPostgres } from '../../dev/drivers/postgres.js';
import { openSharedSms } from '../../dev/stand-ins/shared-sms.js';
import { createRandom } from '../../dev/tools/random.js';
import { REPLACEABLE_SERVER, startCluster } from './cluster.js';
import { gatherCrowd } from './crowd.js';
import { liveBackups } from './live-backups.js';
import { checkMissedNotices, fillDisk, killServer, killSms, restartPostgres } from './mishaps.js';
import { mountSmallDisk } from './small-disk.js';

export const NO_SMALL_DISK =
  'The full disk was not tried: only root on Linux can mount a small one.';

/** @param {(step: () => unknown) => void} atEnd Takes each step of clearing up. */
async function setScene(database, { kills, writers, seed, signal }, atEnd) {
  const folder = mkdtempSync(path.join(tmpdir(), 'chaabi-outages-'));
  atEnd(() => rmSync(folder, { recursive: true }));
  // PostgreSQL may run as another user, who has to pass through.
  chmodSync(folder, 0o711);
  const diskFolder = path.join(folder, 'disk');
  mkdirSync(diskFolder);
  const disk = mountSmallDisk(diskFolder, 192 + 3 * kills);
  atEnd(() => disk?.unmount());
  const postgres = database === 'postgres' ? await startPostgres({}, diskFolder) : undefined;
  atEnd(() => postgres?.remove());

  const environment = {
    DATA_DIR: path.join(diskFolder, 'chaabi'),
    DATABASE_URL: postgres?.url ?? '',
    SECRET: postgres ? randomUUID() : '',
    PROVIDERS_DIR: folder,
  };
  const cluster = await startCluster(REPLACEABLE_SERVER, environment, { servers: 1, seed });
  atEnd(cluster.stop);
  const sms = openSharedSms(folder);
  const crowd = await gatherCrowd({ reach: cluster.any, sms, writers, seed, signal });
  atEnd(crowd.stop);
  const backups = liveBackups(folder, environment, crowd);
  atEnd(backups.ended);
  return { disk, postgres, cluster, sms, crowd, backups, random: createRandom(`mishaps ${seed}`) };
}

/** Recovery lasts from the end of a mishap until people have finished every kind of errand. */
async function endure(scene, mishap, times) {
  const { tally, untilDone } = scene.crowd;
  const before = { ...tally };
  let slowestRecoveryMs = 0;
  for (let round = 0; round < times; round += 1) {
    await mishap(scene, round);
    const endedAt = Date.now();
    await untilDone();
    slowestRecoveryMs = Math.max(slowestRecoveryMs, Date.now() - endedAt);
  }
  const writes = Object.keys(tally).map((outcome) => [outcome, tally[outcome] - before[outcome]]);
  return { times, ...Object.fromEntries(writes), slowestRecoveryMs };
}

/**
 * Puts a new installation through every mishap during mixed writes, and throws if an acknowledged
 * write is lost, an error is unclear or the server does not recover. The seed fixes what each writer
 * draws and after how many writes each kill comes; how they interleave is up to the machine.
 * @param {'embedded' | 'postgres'} database
 */
export async function runOutages(database, size) {
  const clearingUp = [];
  try {
    const scene = await setScene(database, size, (step) => clearingUp.unshift(step));
    const mishaps = { kill: await endure(scene, killServer, size.kills) };
    if (scene.postgres) mishaps.restart = await endure(scene, restartPostgres, size.restarts);
    if (scene.disk) mishaps.fullDisk = await endure(scene, fillDisk, 1);
    mishaps.deadSms = await endure(scene, killSms, 1);
    const verified = await scene.crowd.verify(scene.cluster);
    await checkMissedNotices(scene);
    return { mishaps, ...verified, backups: await scene.backups.verify() };
  } finally {
    for (const step of clearingUp) await step();
  }
}
