import { changedFields } from './changes.js';

const wordsOf = (address) => address?.toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];

/** Whether papers for the one are no longer papers for the other. Case and commas move nothing. */
export const hasOtherAddress = (before, { address, society = null, locality, cityId }) =>
  wordsOf(before.address).join(' ') !== wordsOf(address).join(' ') ||
  changedFields(before, { society, locality, cityId }).length > 0;
