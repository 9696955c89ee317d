import { createSlice } from '@reduxjs/toolkit';

const MAX_SEEN = 500;

/** How this phone browses: the listings opened on it, latest first, and the size of its cards. */
export const browsingSlice = createSlice({
  name: 'browsing',
  initialState: { seenIds: [], isCompact: false },
  reducers: {
    listingSeen(state, { payload: id }) {
      if (!state.seenIds.includes(id)) state.seenIds = [id, ...state.seenIds].slice(0, MAX_SEEN);
    },
    compactViewChosen(state, { payload: isCompact }) {
      state.isCompact = isCompact;
    },
  },
  selectors: {
    selectIsSeen: ({ seenIds }, id) => seenIds.includes(id),
    selectIsCompact: ({ isCompact }) => isCompact,
  },
});

export const { compactViewChosen, listingSeen } = browsingSlice.actions;
export const { selectIsCompact, selectIsSeen } = browsingSlice.selectors;
