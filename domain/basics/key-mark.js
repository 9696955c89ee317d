const HOUSE =
  'M43 60Q43 56 39 56H31Q27 56 27 52V34H22C18 34 17 30.5 20 28L46.5 5Q50 2 53.5 5L80 28C83 30.5 82 34 78 34H73V52Q73 56 69 56H61Q57 56 57 60';
const BLADE =
  'V66H64Q66 66 66 68V72Q66 74 64 74H57V79H68Q70 79 70 81V85Q70 87 68 87H57V90A7 7 0 0 1 43 90Z';
const ARCHED_WINDOW =
  'M40 33A10 10 0 0 1 48.5 23V33ZM51.5 23A10 10 0 0 1 60 33H51.5ZM40 36H48.5V45H40ZM51.5 36H60V45H51.5Z';

/**
 * The logo, a key whose bow is a house: one path in a 100 x 100 box, to be filled with the evenodd
 * rule. After a change, run `node scripts/draw-icons.js` so that the app icons follow.
 */
export const KEY_MARK_PATH = HOUSE + BLADE + ARCHED_WINDOW;
