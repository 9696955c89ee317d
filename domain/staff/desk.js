import * as z from 'zod';
import { MINUTE, SECOND } from '../basics/time.js';
import * as field from '../input/fields.js';

/** Queue counts are exact up to here. Any larger number means "more". */
export const QUEUE_COUNT_LIMIT = 250;

export const formatQueueCount = (count) =>
  count > QUEUE_COUNT_LIMIT ? `${QUEUE_COUNT_LIMIT}+` : String(count);

export const reasonSchema = z.strictObject({ reason: field.reason });

/** An item that waits for nobody has no `dueAt`. */
export const isPastDue = (dueAt, now) => Boolean(dueAt) && new Date(dueAt) < now;

/**
 * A claim `lasts` this long unless it is renewed. An open page renews it `every` so often, but only
 * `forAtMost` so long, so that a page left open over lunch gives its item up.
 */
export const CLAIM = {
  lasts: 10 * MINUTE,
  renewal: { every: 20 * SECOND, forAtMost: 30 * MINUTE },
};
