import { createAction, createSlice } from '@reduxjs/toolkit';
import { defaultSerializeQueryArgs } from '@reduxjs/toolkit/query';

// Android allows an app 6 MB of this storage in all.
const BUDGET_BYTES = 3_000_000;

/** Names a query's copy. A query hook's result fits as it is. */
export const copyKey = ({ endpointName, originalArgs }) =>
  defaultSerializeQueryArgs({ endpointName, queryArgs: originalArgs });

/** Each endpoint's latest copy is kept first, so that many searches cannot push out the shortlist. */
function withinBudget(copies) {
  const isLatestOfItsKind = (copy) =>
    copy === copies.find(({ endpointName }) => endpointName === copy.endpointName);
  const kept = new Set();
  let bytes = 0;
  for (const copy of new Set([...copies.filter(isLatestOfItsKind), ...copies])) {
    bytes += copy.bytes;
    if (bytes <= BUDGET_BYTES) kept.add(copy);
  }
  return copies.filter((copy) => kept.has(copy));
}

/** Which query results are stored on the phone, newest first. */
export const offlineCopiesSlice = createSlice({
  name: 'offlineCopies',
  initialState: [],
  reducers: {
    copySaved(copies, { payload: { keep, ...saved } }) {
      const all = [saved, ...copies.filter(({ key }) => key !== saved.key)];
      const surplus = all
        .filter(({ endpointName }) => endpointName === saved.endpointName)
        .slice(keep);
      return withinBudget(all.filter((copy) => !surplus.includes(copy)));
    },
    copyWithdrawn: (copies, { payload: key }) => copies.filter((copy) => copy.key !== key),
  },
  selectors: { selectCopy: (copies, key) => copies.find((copy) => copy.key === key) },
});

/** Says that a query's cached data was changed by hand, so that its copy must follow. */
export const copyOutdated = createAction('offlineCopies/copyOutdated');

export const { copySaved, copyWithdrawn } = offlineCopiesSlice.actions;
export const { selectCopy } = offlineCopiesSlice.selectors;
