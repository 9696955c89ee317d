import { DAY } from '../basics/time.js';

export const DEVICES = {
  knownFor: 365 * DAY,
  /** A family may share a phone, which then holds a token for each of their numbers. */
  tokensKept: 5,
  longestName: 60,
};

export const UNNAMED_DEVICE = 'Unnamed device';
