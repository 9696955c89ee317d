// A second tap lands on whatever the first one brought under the finger: the next item's Approve, a
// confirmation's Yes, or the same heart with its opposite meaning.

/** In points and milliseconds. */
export const SECOND_TAP = {
  reach: 30,
  within: 800,
  // On a slow connection the screen changes late, while an impatient finger is already coming down.
  impatientWithin: 3000,
  timeToNotice: 350,
};

/**
 * @typedef {{ x: number, y: number, at: number }} Tap
 *
 * @param {Tap} tap
 * @param {Tap | undefined} earlier The last tap that did something.
 * @param {number} controlAge How long ago the control appeared or changed its meaning.
 */
export function isSecondTap(tap, earlier, controlAge) {
  if (!earlier || Math.hypot(tap.x - earlier.x, tap.y - earlier.y) > SECOND_TAP.reach) return false;
  const isUnseen = controlAge < SECOND_TAP.timeToNotice;
  return tap.at - earlier.at < (isUnseen ? SECOND_TAP.impatientWithin : SECOND_TAP.within);
}
