import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '#domain/basics/time.js';

/** Asks until the answer is yes, for longer than a busy machine could explain. */
export async function waitUntil(what, isSo) {
  const giveUpAt = Date.now() + 2 * MINUTE;
  while (!(await isSo())) {
    assert.ok(Date.now() < giveUpAt, `Gave up waiting until ${what}`);
    await sleep(20);
  }
}
