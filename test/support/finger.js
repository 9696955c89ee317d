import { setTimeout } from 'node:timers/promises';
import { SECOND_TAP, isSecondTap } from '#domain/input/second-taps.js';

/** Gives a way to tap as a person does, who looks before tapping the same spot again. */
export function newFinger() {
  let lastTap;
  return async function tap(locator) {
    await locator.click({ trial: true });
    const { x, y, width, height } = await locator.boundingBox();
    const spot = { x: x + width / 2, y: y + height / 2 };
    if (isSecondTap({ ...spot, at: Date.now() }, lastTap, 0)) {
      await setTimeout(
        Math.max(SECOND_TAP.timeToNotice, lastTap.at + SECOND_TAP.within - Date.now()),
      );
    }
    // The app remembers only taps on its controls, so one in a text field hides no earlier tap.
    const isField = await locator.evaluate((element) => element.matches('input, textarea'));
    await locator.click();
    if (!isField) lastTap = { ...spot, at: Date.now() };
  };
}
