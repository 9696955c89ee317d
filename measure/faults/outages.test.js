import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { NO_SMALL_DISK, runOutages } from './outage-run.js';

const SHORT = { kills: 2, restarts: 2, writers: 8, seed: 'short' };

describe('outages lose nothing acknowledged, and the server recovers', { concurrency: 2 }, () => {
  for (const database of ['embedded', 'postgres']) {
    test(`on the ${database} database`, async (t) => {
      const { mishaps, payments, backups } = await runOutages(database, SHORT);
      if (!mishaps.fullDisk) t.diagnostic(NO_SMALL_DISK);
      const { kill, ...survived } = mishaps;
      assert.ok(kill.cutOff > 0 && payments > 0 && backups.readBack > 0);
      for (const [name, { refused, cutOff }] of Object.entries(survived)) {
        assert.ok(refused > 0 && cutOff === 0, `${name}: ${refused} refused, ${cutOff} cut off`);
      }
    });
  }
});
