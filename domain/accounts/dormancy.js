// Carriers reissue a number after about 90 idle days, so a code alone no longer shows whose it is.
import * as z from 'zod';
import { DAY, HOUR, later } from '../basics/time.js';
import * as field from '../input/fields.js';
import { digitsOfCode } from './accounts.js';

export const DORMANCY = {
  afterDays: 90,
  misses: 5,
  cautionHours: 48,
  contestableDays: 90,
  keptAsideDays: 365,
};

export const isDormant = ({ lastUsedAt, createdAt }, now) =>
  now - (lastUsedAt ?? createdAt) >= DORMANCY.afterDays * DAY;

/** Whether an account's number has gone to someone else, and it waits to be given another. */
export const isSetAside = ({ phoneE164, deletedAt }) => !phoneE164 && !deletedAt;

/** How many milliseconds are left in which an account that was weakly proved is not fully trusted. */
export const cautionLeft = ({ weaklyProvedAt }, now) =>
  weaklyProvedAt ? Math.max(0, later(weaklyProvedAt, DORMANCY.cautionHours * HOUR) - now) : 0;

/** An owner may learn that someone else got in only when a month's rent fails to arrive. */
export const isContestable = ({ weaklyProvedAt }, now) =>
  weaklyProvedAt !== null && now - weaklyProvedAt < DORMANCY.contestableDays * DAY;

const LAST_FOUR_HINT = 'Enter the last 4 digits';

export const proofSchema = z.strictObject({
  name: field.personName('Enter your name'),
  // People also type the whole number, or "XXXX 1234" as their bank writes it.
  accountLast4: field.optional(
    z
      .string(LAST_FOUR_HINT)
      .max(60, LAST_FOUR_HINT)
      .overwrite((typed) => digitsOfCode(typed).slice(-4))
      .length(4, LAST_FOUR_HINT),
  ),
});
