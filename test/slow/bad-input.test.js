// Spoils the valid request of every permission row in many ways, so a new route is covered as soon
// as it has its row. SEED picks other requests, and REQUESTS says how many.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { inspect, isDeepStrictEqual } from 'node:util';
import { DAY, MINUTE, later } from '#domain/basics/time.js';
import { startPostgres } from '../../dev/drivers/postgres.js';
import { createRandom } from '../../dev/tools/random.js';
import { errorShape } from '../../server/plumbing/http/shapes.js';
import { mutationsFor } from '../support/bad-input/mutations.js';
import { callOf, onTheWire, send } from '../support/bad-input/wire.js';
import { watchWrites } from '../support/bad-input/writes.js';
import { uploadPhotos } from '../support/listings.js';
import { loadPermissionRows, prepareCall } from '../support/permission-rows.js';

const SEED = process.env.SEED ?? 1;
const REQUESTS = Number(process.env.REQUESTS ?? 12_500);

// Some spoiled requests are still valid, such as one with an odd name.
const LEAST_SHARE_REFUSED = 0.8;
const REFUSALS = [400, 401, 403, 404, 409, 413, 429];

// These limits count tries, whatever comes of them.
const COUNTS_OF_TRIES = ['rate count', 'wrong count', 'upload count', 'paper count'];

const BRIEFLY = { maxStringLength: 200, maxArrayLength: 5, breakLength: Infinity, compact: true };

const postgres = await startPostgres({ fsync: 'off' });
process.env.TEST_DATABASE_URL = postgres.url;
// The test server reads that setting as it loads.
const { startServerWithRoutes } = await import('../support/routes.js');
const { server, routes } = await startServerWithRoutes({
  settings: { LOG_LEVEL: 'error' },
}).finally(() => after(postgres.remove));

// Requests go one at a time and no timers run, so that each write has one possible cause.
const newWrites = await watchWrites(server.services);
const rows = await loadPermissionRows();
const { clock } = server.services;
const staff = await server.staff();

const tally = { sent: 0, refused: 0 };

/** Staff come last: every call shares that one account, and what it gathers can refuse the next. */
const allowedRole = ({ expect }) =>
  ['owner', 'stranger', 'staff'].find((role) => expect[role] < 400) ?? 'owner';

/** Or the rate limits would keep valid calls from their routes. */
const startNewMinute = () => clock.moveTo(later(clock.now(), MINUTE));

async function validCall(row) {
  startNewMinute();
  const owner = await server.signIn();
  const callers = { owner: () => owner, staff: () => staff, stranger: server.signIn };
  const caller = await callers[allowedRole(row)]();
  const prepared = await prepareCall(row, { server, owner, staff });
  await newWrites();
  return callOf(caller, prepared);
}

function assertInErrorShape({ headers, text }) {
  assert.match(headers['content-type'] ?? '', /^application\/json/);
  const body = JSON.parse(text);
  assert.ok(isDeepStrictEqual(body, errorShape.safeParse(body).data), `Answered ${text}`);
  assert.ok(body.error.message, 'Gave no reason');
}

function assertCleanRefusal(answer, written, { isForBrowsers }) {
  const { status, headers } = answer;
  assert.ok(REFUSALS.includes(status), `Answered ${status}`);
  assert.doesNotMatch(headers['cache-control'] ?? '', /max-age/, 'A cache may keep the refusal');
  const isPage = isForBrowsers && headers['content-type']?.startsWith('text/html');
  if (!isPage) assertInErrorShape(answer);
  assert.ok(written.length === 0, `Refused, but wrote to ${written}`);
}

/** @returns {Promise<boolean>} Whether the call has used up the valid one that it came from. */
async function tryCall(call, config) {
  const answer = await send(server.url, call);
  const written = (await newWrites()).filter((what) => !COUNTS_OF_TRIES.includes(what));
  // The public pages forgive what they can, so how much they refuse says nothing.
  const isTallied = !config.isForBrowsers;
  if (isTallied) tally.sent += 1;
  if (answer.status < 400) return written.length > 0;
  assertCleanRefusal(answer, written, config);
  if (answer.status === 429) return true;
  if (isTallied) tally.refused += 1;
  return false;
}

function describe(call) {
  const { body, ...head } = onTheWire(call);
  return inspect({ ...head, body: call.raw ?? call.json ?? body }, BRIEFLY);
}

const targets = [];
// Reads come last, when the lists hold whatever odd things were accepted.
for (const route of routes.toSorted((a, b) => (a.method === 'GET') - (b.method === 'GET'))) {
  const row = rows.find((row) => row.route === `${route.method} ${route.url}`);
  assert.ok(row, `${route.method} ${route.url} has no permission row`);
  const mutations = mutationsFor(route, await validCall(row));
  targets.push({ row, mutations, config: route.config ?? {} });
}
const allWeight = targets
  .flatMap(({ mutations }) => mutations)
  .reduce((sum, { weight }) => sum + weight, 0);

test('the watch notices rows, counts and files', async () => {
  await uploadPhotos(staff, 1);
  const written = await newWrites();
  for (const what of ['uploads', 'upload count', 'files']) assert.ok(written.includes(what), what);
});

for (const { row, mutations, config } of targets) {
  test(row.route, async () => {
    const faults = new Map();
    let valid = await validCall(row);
    for (const { kind, weight, apply } of mutations) {
      for (let turn = 0; turn < (REQUESTS * weight) / allWeight; turn += 1) {
        const call = apply(createRandom(`${SEED} ${row.route} ${turn} ${kind}`), valid);
        const isSpent = await tryCall(call, config).catch(({ message }) => {
          faults.set(message, `${message} (${kind} ${turn}): ${describe(call)}`);
          return true;
        });
        if (isSpent) valid = await validCall(row);
      }
    }
    assert.ok(faults.size === 0, [...faults.values()].join('\n'));
    startNewMinute();
    const { status, text } = await send(server.url, valid);
    assert.equal(status, row.expect[allowedRole(row)], text);
  });
}

test('most were refused, and what was accepted breaks no timed work', async (t) => {
  t.diagnostic(`${tally.refused} of ${tally.sent} requests to ${targets.length} routes refused`);
  assert.ok(tally.refused >= tally.sent * LEAST_SHARE_REFUSED);
  await server.moveClockBy(60 * DAY);
  assert.deepEqual(server.logLines, []);
});
