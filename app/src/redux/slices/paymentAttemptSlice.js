import { createSlice, nanoid } from '@reduxjs/toolkit';
import { DAY } from '#domain/basics/time.js';
import { serverNow } from '../../services/serverClock';

// Long enough to outlast a restart, and far too short to take next month's rent for a repeat.
const KEY_LIFETIME = DAY;

/** The latest attempt whose outcome the user has not seen. It never holds a card. */
export const paymentAttemptSlice = createSlice({
  name: 'paymentAttempt',
  initialState: {},
  reducers: {
    attemptOpened: (state, { payload }) => payload,
    attemptSeen: (state, { payload: key }) => (state.key === key ? {} : state),
  },
  selectors: { selectAttemptKey: (attempt) => attempt.key },
});

export const { attemptSeen } = paymentAttemptSlice.actions;
export const { selectAttemptKey } = paymentAttemptSlice.selectors;

/** Gives the idempotency key for paying on these terms: the stored one if they are unchanged. */
export const openAttempt = (who, amount) => (dispatch, getState) => {
  const terms = JSON.stringify([who, amount]);
  const now = serverNow().getTime();
  const stored = getState().paymentAttempt;
  if (stored.terms === terms && now - stored.openedAt < KEY_LIFETIME) return stored.key;
  const key = nanoid();
  dispatch(paymentAttemptSlice.actions.attemptOpened({ key, terms, openedAt: now }));
  return key;
};
