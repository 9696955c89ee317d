// Receipts for people who share a home, or own one together.
import * as z from 'zod';
import * as field from '../input/fields.js';
import { panField } from '../input/pan.js';
import { percentField } from '../input/percent.js';

export const MAX_SHARERS = { coTenants: 8, coOwners: 4 };

/** Each one's per cent. Those who state none divide what is left equally. */
export function percentsOf(sharers) {
  const stated = sharers.reduce((total, { share }) => total + (share ?? 0), 0);
  const unstated = sharers.filter(({ share }) => !share).length;
  return sharers.map(({ share }) => share || (100 - stated) / unstated);
}

/** Rounds the running total, so that the parts add up to the rupee. */
export function shareOut(amount, sharers) {
  const percents = percentsOf(sharers);
  const whole = percents.reduce((total, percent) => total + percent, 0);
  let [passed, given] = [0, 0];
  return percents.map((percent) => {
    passed += percent;
    const part = Math.round((amount * passed) / whole) - given;
    given += part;
    return part;
  });
}

// Three thirds are typed as 33.33 each.
const ROUNDING = 0.05;

function addUpToWhole(sharers) {
  const percents = percentsOf(sharers);
  const whole = percents.reduce((total, percent) => total + percent, 0);
  return percents.every((percent) => percent > 0) && Math.abs(whole - 100) <= ROUNDING;
}

const sharer = {
  name: field.personName('Enter the name'),
  share: field.optional(percentField({ max: 100, missing: 'Enter the share' })),
};

const listOf = (fields, max) =>
  z
    .array(z.strictObject(fields), 'Send a list')
    .max(max, `Name at most ${max} people`)
    .refine((sharers) => sharers.length === 0 || addUpToWhole(sharers), {
      path: [0, 'share'],
      message: 'The shares must add up to 100%. Leave some empty to divide the rest equally.',
    })
    .optional();

/** A list that is left out stays as it is, and an empty one goes back to the tenancy's own name. */
export const sharersSchema = z.strictObject({
  coTenants: listOf(sharer, MAX_SHARERS.coTenants),
  coOwners: listOf({ ...sharer, pan: field.optional(panField) }, MAX_SHARERS.coOwners),
});
