import * as z from 'zod';
import * as field from '../input/fields.js';
import { DEVICES } from './devices.js';

export const deviceTokensField = z
  .array(z.string().max(200))
  .max(DEVICES.tokensKept)
  .optional()
  .describe('The deviceToken of each earlier sign-in on this device');

export const deviceNameField = field.optional(
  field.text({ missing: 'Name the device', max: DEVICES.longestName }),
);
