import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startBrowser } from '../../support/browser.js';
import { clumsyFingerOn } from './clumsy-finger.js';
import { addSamples } from './samples.js';
import { VIEWS } from './views.js';
import { walkerOf } from './walk.js';

const { server, open } = await startBrowser();
const walk = walkerOf(open, await addSamples(server));

const GAPS_MS = [150, 400, 700];

test('on every screen, each control tapped twice does what one tap does', async (t) => {
  let finger;
  let pressed = 0;

  await walk(VIEWS, {
    prepare: (page) => void (finger = clumsyFingerOn(page)),
    async check({ page, arrive, arriveAfresh }, { signsOutBy = [] }) {
      const hasSheet = async () => (await page.getByRole('dialog').count()) > 0;
      async function reload() {
        await arriveAfresh();
        await page.getByRole('button').first().waitFor();
        await finger.atRest();
      }

      await reload();
      const start = page.url();
      const done = [];
      for (;;) {
        const gapMs = GAPS_MS[pressed % GAPS_MS.length];
        const control = await finger.tapNextTwice([...signsOutBy, ...done], gapMs);
        if (!control) break;
        assert.equal(control.afterTwo, control.afterOne, control.name);
        done.push(control.kind);
        pressed += 1;
        if (page.url() !== start) await arrive().then(finger.atRest);
        if (await hasSheet()) await reload();
      }
      assert.notEqual(done.length, 0);
    },
  });
  t.diagnostic(`${pressed} controls`);
});
