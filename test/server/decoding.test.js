import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import fc from 'fast-check';
import { withDecoder } from '../../server/features/uploads/decoders.js';
import { decodingBytes } from '../../server/features/uploads/memory.js';
import { UPLOADS_A_MINUTE, inUsersTurn } from '../../server/features/uploads/turns.js';

const decodeFor = (user, bytes, work) => inUsersTurn(user, () => withDecoder(work, bytes));

test('what phones make fits, and never waits behind a large photo', () => {
  const photos = [
    ['jpeg', 9248, 6936, 3],
    ['jpeg', 16_382, 3628, 3],
    ['png', 1320, 2868, 4, 'ushort'],
    ['png', 4032, 3024, 4],
    ['webp', 4032, 3024, 3],
  ];
  for (const [format, width, height, channels, depth] of photos) {
    assert.ok(decodingBytes({ format, width, height, channels, depth }) <= 50e6, format);
  }
});

test('whoever sends whatever, decoding holds at most 250 MB, and failures free their turns', async () => {
  const photo = fc.record({
    user: fc.nat(4),
    bytes: fc.constantFrom(0, 50e6, 51e6, 200e6),
    fails: fc.boolean(),
  });
  const property = fc.asyncProperty(fc.array(photo, { maxLength: 30 }), async (photos) => {
    let [held, peak] = [0, 0];
    const ends = await Promise.allSettled(
      photos.map(({ user, bytes, fails }) =>
        decodeFor(user, bytes, async () => {
          peak = Math.max(peak, (held += bytes));
          await setImmediate();
          held -= bytes;
          if (fails) throw new Error('Damaged');
        }),
      ),
    );
    assert.ok(peak <= 250e6);
    assert.deepEqual(
      ends.map(({ status }) => status === 'rejected'),
      photos.map(({ fails }) => fails),
    );
  });
  await fc.assert(property, { seed: 15 });
});

test('users take turns, however many photos each has sent', async () => {
  let order = '';
  await Promise.all(
    [...'aaaabbbbcc'].map((user) =>
      decodeFor(user, 200e6, async () => {
        order += user;
        await setImmediate();
      }),
    ),
  );
  assert.equal(order, 'abcabcabab');
});

test('a flood of stalled large photos neither holds up nor shuts out a newcomer', async () => {
  let release;
  const stalled = new Promise((resolve) => (release = resolve));
  const flood = Promise.allSettled(
    [...'abcde'].flatMap((user) =>
      Array.from({ length: UPLOADS_A_MINUTE }, () => decodeFor(user, 200e6, () => stalled)),
    ),
  );
  assert.equal(await decodeFor('newcomer', 0, () => 'done'), 'done');
  release();
  assert.deepEqual(
    (await flood).flatMap(({ reason }) => reason?.code ?? []),
    Array(100).fill('uploads_busy'),
  );
});
