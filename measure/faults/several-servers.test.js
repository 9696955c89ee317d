import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { rmSync } from 'node:fs';
import { after, test } from 'node:test';
import { HOUR } from '#domain/basics/time.js';
import { CLOSE_CODES } from '#domain/live/protocol.js';
import { createClient, fileForm, unusedPhone } from '../../dev/drivers/client.js';
import { startPostgres } from '../../dev/drivers/postgres.js';
import { spawnServer } from '../../dev/drivers/server-process.js';
import { openSharedSms } from '../../dev/stand-ins/shared-sms.js';
import { bookingIn } from '../../test/support/bookings.js';
import { uploadPhotos } from '../../test/support/listings.js';
import { listen } from '../../test/support/live.js';
import { startNginx } from '../../test/support/nginx.js';
import { addPayee, chargesFor, outcomeOf, tryToPay } from '../../test/support/payments.js';
import { allPages, assertRefused } from '../../test/support/server.js';
import { temporaryFolder } from '../../test/support/storage.js';
import { nextMorning } from '../../test/support/time.js';
import { REPLACEABLE_SERVER, insistOn } from './cluster.js';
import { gatherCrowd } from './crowd.js';

const folder = temporaryFolder();
const postgres = await startPostgres();
const environment = {
  DATABASE_URL: postgres.url,
  SECRET: randomBytes(32).toString('hex'),
  DATA_DIR: folder,
  TRUST_PROXY: '127.0.0.1',
  PROVIDERS_DIR: folder,
  LOG_LEVEL: 'info',
};
const start = (PORT = '0') => spawnServer({ ...environment, PORT }, REPLACEABLE_SERVER);
const starting = [start(), start(), start()];

async function clearUp() {
  await Promise.allSettled(starting.map(async (server) => (await server).stop('SIGKILL')));
  postgres.remove();
  rmSync(folder, { recursive: true });
}
const giveUp = (error) => clearUp().then(() => Promise.reject(error));

const servers = await Promise.all(starting).catch(giveUp);
const nginx = await startNginx(servers.map(({ url }) => url)).catch(giveUp);
after(() => nginx.stop().then(clearUp));

// The /dev routes refuse a proxy, so scenes are set on one server directly.
const [backstage] = servers;
const proxied = ({ token, user }) => ({ ...createClient(nginx.url, token), user });
const signIn = async () => proxied(await backstage.signIn());
const times = (count, act) => Promise.all(Array.from({ length: count }, (_, index) => act(index)));
const countOf = (answers, status) => answers.filter((answer) => answer.status === status).length;

// First, since its audit accounts for every charge that the gateway has.
test('killing a server under load loses nothing that was acknowledged', async (t) => {
  const sms = openSharedSms(folder);
  const crowd = await gatherCrowd({ reach: async () => nginx, sms, writers: 9, seed: 'nginx' });
  t.after(crowd.stop);
  const allHaveWritten = () =>
    crowd.until('every server has had a write', () =>
      servers.every((server) => server.output().includes('"status":201')),
    );
  await crowd.untilDone();
  await allHaveWritten();

  await servers[2].stop('SIGKILL');
  await crowd.untilDone();
  starting[2] = start(new URL(servers[2].url).port);
  servers[2] = await starting[2];
  await allHaveWritten();

  await crowd.verify({ insist: insistOn(async () => backstage) });
  assert.equal(crowd.tally.cutOff, 0);
});

test('a photo that one server stored is served by all, and an oversized one is refused', async () => {
  const owner = await signIn();
  const [url] = await uploadPhotos(owner, 1);
  const photo = await owner.get(url);
  for (const { nobody } of servers) assert.deepEqual(await nobody.get(url), photo);
  const oversized = owner.request('POST', '/uploads', fileForm(Buffer.alloc(17 * 1024 * 1024)));
  await assertRefused(oversized, 413, { code: 'too_large' });
});

test('of 25 numbers asked for at once, 20 are revealed', async () => {
  const morning = nextMorning();
  await Promise.all(servers.map((server) => server.moveClockTo(morning)));
  const seeker = await signIn();
  const owners = await times(25, () => backstage.signIn());
  const ids = await backstage.addListings(owners.map(({ user }) => ({ ownerId: user.id })));
  await times(25, (index) => seeker.post(`/listings/${ids[index]}/enquiries`, {}));
  const answers = await times(25, (index) =>
    seeker.request('POST', `/listings/${ids[index]}/reveal-phone`),
  );
  assert.deepEqual([countOf(answers, 200), countOf(answers, 429)], [20, 5]);
});

test('a number gets one code, and a user one allowance of requests', async () => {
  const [user, phone] = [await signIn(), unusedPhone()];
  const codes = await times(9, () => user.request('POST', '/auth/otp', { phone }));
  assert.deepEqual([countOf(codes, 429), (await backstage.smsTo(phone)).length], [8, 1]);
  const changes = await times(30, () => user.request('PUT', '/me/payout-account', {}));
  assert.deepEqual([countOf(changes, 400), countOf(changes, 429)], [20, 10]);
});

test('repeats of an attempt make one charge, and rival attempts one charge and warnings', async () => {
  const payer = await signIn();
  const payeeId = (await addPayee(payer)).id;
  const repeats = await times(20, () => tryToPay(payer, { payeeId }, 'one key'));
  assert.deepEqual([countOf(repeats, 201), countOf(repeats, 200)], [1, 19]);
  const rivals = await times(6, () => tryToPay(payer, { payeeId, amount: 10_000 }));
  assert.deepEqual([countOf(rivals, 201), countOf(rivals, 409)], [1, 5]);

  const payments = await allPages(payer, '/payments');
  for (const payment of payments) assert.equal((await outcomeOf(payer, payment)).status, 'settled');
  assert.equal((await chargesFor(backstage, ...payments)).length, 2);
  assert.equal((await payer.get('/rewards')).balance, 150);
});

test('messages and sign-outs reach sockets on every server, after a database restart too', async () => {
  const [owner, seeker] = await times(2, signIn);
  const { id } = await seeker.post(`/listings/${await backstage.addListing(owner)}/enquiries`, {});

  async function hearEverywhere(text) {
    const sockets = await Promise.all([nginx, ...servers].map((server) => listen(server, owner)));
    await seeker.post(`/enquiries/${id}/messages`, { text });
    for (const { heard } of sockets) {
      assert.deepEqual(
        (await heard('message')).map(({ message }) => message.text),
        [text],
      );
    }
    return sockets;
  }

  const before = await hearEverywhere('Is it free?');
  postgres.control('restart');
  for (const { closed } of before) assert.equal(await closed(), CLOSE_CODES.eventsMissed);
  const afterwards = await hearEverywhere('Is it still free?');
  await owner.post('/auth/sign-out');
  for (const { closed } of afterwards) assert.equal(await closed(), CLOSE_CODES.sessionEnded);
});

test('with every server sweeping, each quote is texted once and expires once', async () => {
  const cast = { customer: await signIn(), staff: proxied(await backstage.staff(1)) };
  const { customer } = cast;
  const bookings = await times(5, () => bookingIn('quoted', cast));
  const sweepAfter = (duration) =>
    Promise.all(servers.map((server) => server.moveClockBy(duration)));
  // A text that was still on its way during the jump would look overdue for another try.
  await sweepAfter(0);
  await sweepAfter(73 * HOUR);

  for (const { id } of bookings)
    assert.equal((await customer.get(`/bookings/${id}`)).status, 'requested');
  const notices = await allPages(customer, '/notifications');
  assert.equal(notices.filter(({ kind }) => kind.includes('expired')).length, 5);
  const texts = await backstage.smsTo(customer.user.phoneE164);
  assert.equal(texts.filter((text) => text.includes('Rs 850')).length, 5);
});

test('servers stop in good order, and nginx then refuses in the API’s own shape', async () => {
  assert.deepEqual(await Promise.all(servers.map((server) => server.stop())), [0, 0, 0]);
  await assertRefused(proxied({}).request('GET', '/health'), 503, { code: 'unavailable' });
});
