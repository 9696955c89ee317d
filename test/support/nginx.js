import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { freePort } from '../../dev/drivers/postgres.js';
import { waitUntil } from '../../dev/drivers/waiting.js';
import { temporaryFolder } from './storage.js';

const GUIDE = path.join(import.meta.dirname, '../../docs/scaling.md');
const TEMPORARY_FOLDERS = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'];

/** The configuration that operators are given, on loopback and without TLS. */
function siteFromGuide(port, serverUrls) {
  const hosts = serverUrls.map((url) => new URL(url).host);
  const [, site] = /```nginx\n(.*?)```/s.exec(readFileSync(GUIDE, 'utf8'));
  const upstream = /(?<=^ +server )[^\s;]+/gm;
  assert.equal(site.match(upstream).length, hosts.length);
  return site
    .replace(upstream, () => hosts.shift())
    .replace(/listen .*/g, `listen 127.0.0.1:${port};`)
    .replace(/ssl_.*/g, '');
}

/** Runs nginx in a folder of its own, in front of these servers. */
export async function startNginx(serverUrls, alter = (site) => site) {
  const port = await freePort();
  const prefix = temporaryFolder();
  // Under root, its workers run as another user.
  chmodSync(prefix, 0o711);
  writeFileSync(
    path.join(prefix, 'nginx.conf'),
    `daemon off; pid nginx.pid; error_log stderr crit; events {}
     http {
       access_log off;
       ${TEMPORARY_FOLDERS.map((name) => `${name}_temp_path ${name};`).join(' ')}
       ${alter(siteFromGuide(port, serverUrls))}
     }`,
  );
  const nginx = spawn('nginx', ['-p', prefix, '-c', 'nginx.conf', '-e', 'stderr'], {
    env: { PATH: `${process.env.PATH}${path.delimiter}/usr/sbin` },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  await once(nginx, 'spawn');
  const exited = once(nginx, 'close');
  await waitUntil('nginx listens', () => {
    assert.equal(nginx.exitCode, null, 'nginx refused its configuration');
    return existsSync(path.join(prefix, 'nginx.pid'));
  });
  return {
    url: `http://127.0.0.1:${port}`,
    async stop() {
      nginx.kill();
      await exited;
      rmSync(prefix, { recursive: true });
    },
  };
}
