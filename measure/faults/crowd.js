import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import { MINUTE } from '#domain/basics/time.js';
import { createClient } from '../../dev/drivers/client.js';
import { waitUntil } from '../../dev/drivers/waiting.js';
import { STAFF_ACCOUNTS } from '../../dev/logins/people.js';
import { createRandom } from '../../dev/tools/random.js';
import { withDeadline } from '../../server/plumbing/deadline.js';
import { auditBooks, auditRestoredBooks } from './audit.js';
import { ERRANDS, join, post, signIn } from './errands.js';

// Errands fall to the latest arrivals, so that nobody meets a daily limit.
const ACTIVE_PEOPLE = 20;

class NotAcknowledged extends Error {}

const isClearRefusal = ({ status, body }) => [429, 503].includes(status) && body.error?.message;

/**
 * People who keep writing whatever befalls the server, and remember what it acknowledged. Any answer
 * but a success or a clear "try again" fails the run.
 * @param {object} options
 * @param {() => Promise<{ url: string }>} options.reach Where the next request goes.
 * @param {ReturnType<import('../../dev/stand-ins/shared-sms.js').openSharedSms>} options.sms
 * @param {AbortSignal} [options.signal] Makes every wait throw.
 */
export async function gatherCrowd({ reach, sms, writers, seed, signal }) {
  const tally = { acknowledged: 0, refused: 0, limited: 0, cutOff: 0 };
  const expectations = [];
  const lastBegunAt = {};
  let isWriting = true;
  let failure;

  async function call({ token }, ...request) {
    const client = createClient((await reach()).url, token);
    const answer = await withDeadline(MINUTE, () => client.request(...request).catch(() => null));
    if (answer?.status < 300) {
      tally.acknowledged += 1;
      return answer.body;
    }
    if (answer && !isClearRefusal(answer)) {
      assert.fail(
        `${request[0]} ${request[1]} gave ${answer.status}: ${JSON.stringify(answer.body)}`,
      );
    }
    tally[{ 429: 'limited', 503: 'refused' }[answer?.status] ?? 'cutOff'] += 1;
    throw new NotAcknowledged();
  }

  const expect = (reader, path, holds) => expectations.push({ reader, path, holds });
  const town = { call, expect, sms, people: [], listings: [], attempts: [] };
  const founding = createRandom(seed);
  town.staff = await signIn(town, STAFF_ACCOUNTS[0].phoneE164);
  await post(town, founding, await join(town, founding));

  async function keepWriting(random) {
    while (isWriting && !failure) {
      const [name, errand] = random.pick(Object.entries(ERRANDS));
      const begunAt = Date.now();
      try {
        await errand(town, random, random.pick(town.people.slice(-ACTIVE_PEOPLE)));
        lastBegunAt[name] = begunAt;
      } catch (error) {
        if (error instanceof NotAcknowledged) await sleep(50);
        else failure ??= error;
      }
    }
  }
  const writing = Array.from({ length: writers }, (_, index) =>
    keepWriting(createRandom(`${seed} ${index}`)),
  );

  const until = (what, isSo) =>
    waitUntil(what, () => {
      signal?.throwIfAborted();
      assert.ifError(failure);
      return isSo();
    });

  async function stop() {
    isWriting = false;
    await Promise.all(writing);
  }

  const readBack = (cluster, expected) =>
    pLimit(writers).map(expected, async ({ reader, path, holds }) => {
      const { status, body } = await cluster.insist(reader, 'GET', path);
      assert.ok(status === 200 && (await holds(body)), `${path} lacks an acknowledged write`);
    });

  return {
    tally,
    until,
    stop,

    /** Waits until so many more writes have had this outcome. */
    untilMore(outcome, count) {
      const goal = tally[outcome] + count;
      return until(`${count} more writes are ${outcome}`, () => tally[outcome] >= goal);
    },

    /** Waits until each of these errands has been begun afresh and finished. */
    untilDone(names = Object.keys(ERRANDS)) {
      const since = Date.now();
      return until(`people can ${names.join(', ')}`, () =>
        names.every((name) => lastBegunAt[name] > since),
      );
    },

    /** Notes what has been acknowledged so far, and gives a check that a restored server holds it. */
    checkOfSoFar() {
      const expected = [...expectations];
      const paid = town.attempts.filter(({ id }) => id);
      return async (restored) => {
        await readBack(restored, expected);
        await auditRestoredBooks(restored, paid);
        return expected.length;
      };
    },

    /** Stops, reads back all that was acknowledged, repeats every payment, and audits the books. */
    async verify(cluster) {
      await stop();
      assert.ifError(failure);
      await readBack(cluster, expectations);
      const paid = await pLimit(writers).map(town.attempts, async ({ payer, request, id }) => {
        const { body } = await cluster.insist(payer, ...request);
        assert.deepEqual([body.error, body.id], [undefined, id ?? body.id]);
        return { payer, id: body.id };
      });
      await auditBooks(cluster, paid);
      return { readBack: expectations.length, payments: paid.length };
    },
  };
}
