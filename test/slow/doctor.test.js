import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { freePort } from '../../dev/drivers/postgres.js';
import { chaabi, installation } from '../support/commands.js';
import { startNginx } from '../support/nginx.js';

const gatewayWhose = (status) => `const refuse = () => process.exit(7);
  export default { registerPayee: refuse, charge: refuse, refund: refuse, ${status} };`;

test('doctor', async (t) => {
  const { settings, inFolder, lastSms, serve } = await installation(t, {
    moreOfSms: `check() { if (process.env.SMS_KEY) throw new Error('Bad key ' + process.env.SMS_KEY); }`,
  });
  writeFileSync(inFolder('good.mjs'), gatewayWhose('status: async () => null'));
  writeFileSync(
    inFolder('trusting.mjs'),
    gatewayWhose('status: async () => null, readWebhook: async () => ({})'),
  );
  writeFileSync(
    inFolder('bad.mjs'),
    gatewayWhose(`status: () => Promise.reject('Account closed')`),
  );

  async function proxyFor({ url }, alter) {
    const nginx = await startNginx([url, url, url], alter);
    t.after(nginx.stop);
    return nginx.url;
  }

  async function assertFaults(moreSettings, expected) {
    const { exitCode, output } = await chaabi(['doctor'], { ...settings, ...moreSettings });
    const faults = output.match(/^FIX.*/gm) ?? [];
    assert.deepEqual(
      [exitCode, faults.length],
      [Math.sign(expected.length), expected.length],
      output,
    );
    expected.forEach((sentence, index) => assert.match(faults[index], sentence));
    return output;
  }

  await t.test("passes the manual's set-up, and sends nothing", async () => {
    const METRICS_PORT = await freePort();
    const server = await serve({ TRUST_PROXY: '127.0.0.1', METRICS_PORT });
    const PUBLIC_URL = await proxyFor(server);
    const output = await assertFaults({ PUBLIC_URL, GATEWAY_MODULE: inFolder('good.mjs') }, []);
    assert.equal(output.match(/^ok +Proxy/gm).length, 5);
    assert.equal(lastSms(), '');
    assert.match(
      await (await fetch(`http://127.0.0.1:${METRICS_PORT}/metrics`)).text(),
      /route="\/live"/,
    );
    await assertFaults(
      { PUBLIC_URL, SECRET: 'x'.repeat(32), GATEWAY_MODULE: inFolder('trusting.mjs') },
      [/webhook with no signature/, /not from this installation/],
    );
    await server.stop();
    assert.doesNotMatch(server.output(), /TRUST_PROXY/);
    await assertFaults({ PUBLIC_URL }, [/answered 503.*start the server/]);
  });

  await t.test('says what to fix in the adapters and the proxy', async () => {
    const server = await serve();
    await assertFaults(
      {
        PUBLIC_URL: await proxyFor(server),
        SMS_KEY: 'opensesame',
        GATEWAY_MODULE: inFolder('bad.mjs'),
      },
      [/"Bad key •••"/, /"Account closed"/, /add 127.0.0.1 to TRUST_PROXY/],
    );
    const careless = (site) =>
      site
        .replace(/(proxy_set_header|client_max_body_size) .*/g, '')
        .replace('proxy_pass', 'proxy_hide_header X-Server-Time; proxy_pass');
    await assertFaults({ PUBLIC_URL: await proxyFor(server, careless) }, [
      /set X-Forwarded-For/,
      /lack X-Server-Time;/,
      /pass Upgrade and Connection/,
      /allow bodies of 16 MB/,
    ]);
  });
});

test("systemd accepts the manual's unit", async (t) => {
  const { inFolder } = await installation(t);
  const manual = readFileSync(new URL('../../docs/operating.md', import.meta.url), 'utf8');
  const [, unit] = /```ini\n(.*?)```/s.exec(manual);
  writeFileSync(inFolder('chaabi.service'), unit.replace(/(?<=ExecStart=)\S+/, process.execPath));
  const { error, status, stderr } = spawnSync('systemd-analyze', [
    'verify',
    inFolder('chaabi.service'),
  ]);
  if (error) return t.skip('systemd-analyze is not installed');
  assert.equal(status, 0);
  assert.doesNotMatch(String(stderr), /chaabi\.service/);
});
