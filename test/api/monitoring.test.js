import assert from 'node:assert/strict';
import { once } from 'node:events';
import { renameSync, rmSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { sql } from 'drizzle-orm';
import { WebSocket } from 'ws';
import { LIVE_PROTOCOL } from '#domain/live/protocol.js';
import { fileForm, unusedPhone } from '../../dev/drivers/client.js';
import { createLocalSms } from '../../dev/stand-ins/sms.js';
import { serveMetrics } from '../../server/commands/serving/metrics-port.js';
import { postListing, uniquePhoto, uploadPhotos } from '../support/listings.js';
import { addPayee, payAndSettle, tryToPay } from '../support/payments.js';
import { assertRefused, startServer } from '../support/server.js';

const sms = createLocalSms();
const server = await startServer({ settings: { METRICS_PORT: '9464' }, standIns: { sms } });
const member = await server.signIn();

const linesOf = (id) => server.logLines.filter((line) => JSON.parse(line).reqId === id).join('');
const logOf = ({ headers }) => linesOf(headers.get('x-request-id'));

test('every answer has an id of its own', async () => {
  const answers = await Promise.all(
    ['/health', '/me', '/nowhere', '/%zz'].map((path) => server.nobody.request('GET', path)),
  );
  const ids = answers.map(({ headers }) => headers.get('x-request-id'));
  assert.equal(new Set(ids.filter(Boolean)).size, answers.length);
  assert.match(logOf(answers[1]), /"route":"\/me","status":401/);

  const socket = new WebSocket(`${server.url}/live`, [LIVE_PROTOCOL, member.token]);
  const [[upgraded]] = await Promise.all([once(socket, 'upgrade'), once(socket, 'message')]);
  socket.terminate();
  assert.match(upgraded.headers['x-request-id'], /^[\da-f]{8}$/);

  const broken = await text(connect(new URL(server.url).port, '127.0.0.1').end('Hello\r\n\r\n'));
  assert.match(linesOf(/x-request-id: (\w+)/.exec(broken)[1]), /unreadable request/);
});

test("the log tells a provider's reasons apart, without the number or the code", async (t) => {
  for (const reason of ['Bad key', 'Out of credit']) {
    const phone = unusedPhone();
    const send = t.mock.method(sms, 'send', async (message) => {
      throw new Error(`${reason}: ${JSON.stringify(message)}`);
    });
    const log = logOf(await server.nobody.request('POST', '/auth/otp', { phone }));
    const { message } = JSON.parse(log.split('\n')[0]).err.cause;
    assert.ok(message.startsWith(reason), message);
    assert.doesNotMatch(message, /\d/);
    send.mock.restore();
  }
});

test("a charge that gets no answer is logged under its request's id", async (t) => {
  const payer = await server.signIn();
  const { id: payeeId } = await addPayee(payer);
  t.mock.method(server.services.gateway, 'charge', () => Promise.reject(new Error('Bad key')));
  assert.match(logOf(await tryToPay(payer, { payeeId })), /Bad key/);
});

test('a failed query is logged with its cause, and without its values', async () => {
  await server.db
    .execute(sql`select ${"Priya D'Souza"}::text::uuid`)
    .catch((err) => server.services.log.error({ err, reqId: 'query' }, 'sweep failed'));
  assert.match(linesOf('query'), /invalid input syntax for type uuid/);
  assert.doesNotMatch(linesOf('query'), /Priya|Souza/);
});

test('a photo folder that is missing or cannot be written fails /health, and is named', async () => {
  const { files } = server.services;
  await uploadPhotos(member, 1);
  for (const folder of [files.root, files.pathOf('photos')]) {
    renameSync(folder, `${folder}.away`);
    for (const answer of [
      await member.request('POST', '/uploads', fileForm(await uniquePhoto())),
      await member.request('GET', '/health'),
    ]) {
      await assertRefused(answer, 503, { code: 'unavailable' });
      assert.ok(logOf(answer).includes(`"path":"${folder}`), logOf(answer));
    }
    writeFileSync(folder, '');
    await assertRefused(member.request('GET', '/health'), 503);
    rmSync(folder);
    renameSync(`${folder}.away`, folder);
    await member.get('/health');
    await uploadPhotos(member, 1);
  }
});

test('forwarded requests without TRUST_PROXY bring one warning', async () => {
  const warnings = () => server.logLines.filter((line) => line.includes('TRUST_PROXY')).length;
  assert.equal(warnings(), 0);
  for (const caller of ['192.0.2.1', '192.0.2.2']) {
    await member.get('/me', undefined, { 'x-forwarded-for': caller });
  }
  assert.equal(warnings(), 1);
});

test("a probe without the installation's key learns nothing", async () => {
  const { headers } = await member.request('GET', '/health', undefined, { 'x-chaabi-probe': 'x' });
  assert.equal(headers.get('x-chaabi-probe'), null);
});

test('metrics cover requests, sweeps, queues, texts, payments and the process, on their own port', async () => {
  const port = await serveMetrics(server.app, { host: '127.0.0.1', port: 0 });
  const { id } = await postListing(member);
  await member.get(`/listings/${id}`);
  await payAndSettle(server, await server.signIn({ phone: unusedPhone() }));

  const figures = await (await fetch(`http://127.0.0.1:${port}/metrics`)).text();
  for (const figure of [
    'chaabi_request_duration_seconds_count{method="GET",route="/listings/:id",status="200"} 1\n',
    'chaabi_sweep_duration_seconds_count{sweep="reconcile payments",outcome="ok"} ',
    'chaabi_queue_waiting{queue="listings"} 1\n',
    'chaabi_text_duration_seconds_count{outcome="ok"} ',
    '\nchaabi_text_budget_used_ratio 0.0',
    'chaabi_gateway_duration_seconds_count{method="charge",outcome="ok"} 1\n',
    'chaabi_payments_total{status="settled"} 1\n',
    '\nprocess_resident_memory_bytes ',
  ]) {
    assert.ok(figures.includes(figure), figure);
  }
  assert.ok(!figures.includes(id) && !figures.includes('nowhere'));
  await assertRefused(member.request('GET', '/metrics'), 404);
});
