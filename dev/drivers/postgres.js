import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { SetupError } from '../../server/plumbing/errors.js';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

function findProgramFolder() {
  const debian = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).sort().reverse() : [];
  const folder = [
    ...debian.map((version) => path.join(DEBIAN_VERSIONS, version, 'bin')),
    ...process.env.PATH.split(path.delimiter),
  ].find((candidate) => existsSync(path.join(candidate, 'initdb')));
  if (!folder) throw new SetupError('Install PostgreSQL 15 or later, and put initdb on the PATH.');
  return folder;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser() {
  if (process.getuid?.() !== 0) return {};
  const idOf = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/**
 * Starts a throwaway PostgreSQL on loopback.
 * @param {Record<string, string | number>} [settings] As in postgresql.conf.
 * @param {string} [parent] Where to make its folder.
 */
export async function startPostgres(settings = {}, parent = tmpdir()) {
  const programs = findProgramFolder();
  const user = unprivilegedUser();
  const folder = mkdtempSync(path.join(parent, 'chaabi-postgres-'));
  if (user.uid) chownSync(folder, user.uid, user.gid);
  const run = (program, ...args) =>
    execFileSync(path.join(programs, program), args, { ...user, cwd: folder, stdio: 'pipe' });

  const port = await freePort();
  const options = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: folder,
    ...settings,
  })
    .map(([name, value]) => `-c ${name}=${value}`)
    .join(' ');
  const control = (...args) =>
    run('pg_ctl', '-D', 'data', '-l', 'log', '-o', options, '-w', ...args);
  run(
    'initdb',
    '-D',
    'data',
    '-U',
    'chaabi',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--no-locale',
    '--no-sync',
  );
  control('start');
  return {
    url: `postgres://chaabi@127.0.0.1:${port}/postgres`,
    folder,
    /** Runs pg_ctl on it, as in `control('restart')`. */
    control,
    remove() {
      control('stop', '-m', 'immediate');
      rmSync(folder, { recursive: true });
    },
  };
}

/** Makes an empty database on the PostgreSQL at `serverUrl`. */
export async function createScratchDatabase(serverUrl) {
  const name = `chaabi_${randomUUID().replaceAll('-', '')}`;
  async function run(statement) {
    const client = new pg.Client(serverUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  }
  await run(`create database ${name}`);
  return {
    url: Object.assign(new URL(serverUrl), { pathname: name }).href,
    drop: () => run(`drop database ${name} with (force)`),
  };
}
