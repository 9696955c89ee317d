import { execFile } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createClient } from '../../dev/drivers/client.js';
import { spawnServer } from '../../dev/drivers/server-process.js';
import { createStorage } from './storage.js';

export const CHAABI = path.join(import.meta.dirname, '../../server/cli.js');

/** Runs the `chaabi` command to its end. */
export const chaabi = (args, environment = {}) =>
  new Promise((resolve) => {
    const env = { ...process.env, DATABASE_URL: '', ...environment };
    execFile(process.execPath, [CHAABI, ...args], { env }, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, output: (stdout + stderr).trim() }),
    );
  });

/** An empty installation whose SMS module keeps its last text. `moreOfSms` is source text for it. */
export async function installation(t, { embedded, moreOfSms = '' } = {}) {
  const { environment, remove } = await createStorage({ embedded });
  const inFolder = (name) => path.join(environment.DATA_DIR, name);
  const outbox = inFolder('last-sms');
  const settings = {
    ...environment,
    SECRET: environment.DATABASE_URL && 's'.repeat(32),
    SMS_MODULE: inFolder('sms.mjs'),
  };
  writeFileSync(outbox, '');
  writeFileSync(
    settings.SMS_MODULE,
    `import { writeFile } from 'node:fs/promises';
     export default { send: ({ text }) => writeFile(${JSON.stringify(outbox)}, text), ${moreOfSms} };`,
  );
  const lastSms = () => readFileSync(outbox, 'utf8');
  const servers = [];
  t.after(async () => {
    await Promise.all(servers.map((server) => server.stop('SIGKILL')));
    await remove();
  });

  async function serve(moreSettings) {
    const server = await spawnServer({ ...settings, ...moreSettings }, [CHAABI, 'serve']);
    servers.push(server);
    async function signIn(phone) {
      await server.nobody.post('/auth/otp', { phone });
      const [code] = /\d{6}/.exec(lastSms());
      const { token, user } = await server.nobody.post('/auth/verify', { phone, code });
      return { ...createClient(server.url, token), user };
    }
    return { ...server, signIn };
  }
  return { settings, inFolder, lastSms, serve };
}
