import { cp, readFile } from 'node:fs/promises';
import path from 'node:path';
import { SetupError } from '../../errors.js';

// The log is copied last. The others come and go, and a start makes them afresh.
const LEFT_OUT = /^(pg_wal|pgsql_tmp|pg_internal\.init)/;

const isWanted = (file) =>
  !LEFT_OUT.test(path.basename(file)) && path.basename(path.dirname(file)) !== 'pg_notify';

/**
 * Copies a running database's folder, as PostgreSQL's own base backups do. Whatever changed under
 * the copy is in the log, which the copy replays when it starts. No checkpoint may trim the log meanwhile.
 */
export async function copyWhileRunning(folder, copy) {
  const lastCheckpoint = () => readFile(path.join(folder, 'global/pg_control'));
  const before = await lastCheckpoint();
  await cp(folder, copy, { recursive: true, filter: isWanted });
  await cp(path.join(folder, 'pg_wal'), path.join(copy, 'pg_wal'), { recursive: true });
  if (!before.equals(await lastCheckpoint())) {
    throw new SetupError('The database restarted while it was being copied; try again.');
  }
}
