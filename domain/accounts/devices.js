import * as z from 'zod';
import { DAY } from '../basics/time.js';
import * as field from '../input/fields.js';

export const DEVICES = {
  knownFor: 365 * DAY,
  /** A family may share a phone, which then holds a token for each of their numbers. */
  tokensKept: 5,
  longestName: 60,
};

export const UNNAMED_DEVICE = 'Unnamed device';

export const deviceTokensField = z
  .array(z.string().max(200))
  .max(DEVICES.tokensKept)
  .optional()
  .describe('The deviceToken of each earlier sign-in on this device');

export const deviceNameField = field.optional(
  field.text({ missing: 'Name the device', max: DEVICES.longestName }),
);
