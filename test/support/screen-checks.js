import assert from 'node:assert/strict';
import axe from 'axe-core';

export const WINDOWS = {
  320: { width: 320, height: 640 },
  390: { width: 390, height: 844 },
  820: { width: 820, height: 1180 },
  1440: { width: 1440, height: 900 },
};

// Long enough for photos to fade in and lists to lay themselves out.
const SETTLE_MS = 400;

async function seriousAccessibilityFaults(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    window.axe.run({ resultTypes: ['violations'], iframes: false }),
  );
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`));
}

async function photograph(page, name, sizes) {
  const original = page.viewportSize();
  for (const size of sizes) {
    await page.setViewportSize(WINDOWS[size]);
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: `screenshots/${size}/${name}.png` });
  }
  await page.setViewportSize(original);
  await page.waitForTimeout(SETTLE_MS);
}

/** SCREENSHOTS lists the sizes to photograph, as in `390,820,1440`. */
export async function checkScreen(page, name) {
  if (process.env.SCREENSHOTS) await photograph(page, name, process.env.SCREENSHOTS.split(','));
  assert.deepEqual(await seriousAccessibilityFaults(page), []);
}
