import { changedFields } from './changes.js';

const wordsOf = (address) => address?.toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];

/** Whether papers for the one are no longer papers for the other. Case and commas move nothing. */
export const hasOtherAddress = (before, after) =>
  wordsOf(before.address).join(' ') !== wordsOf(after.address).join(' ') ||
  changedFields(before, { cityId: after.cityId, locality: after.locality }).length > 0;
