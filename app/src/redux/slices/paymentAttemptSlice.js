import { createSlice } from '@reduxjs/toolkit';
import { serverNow } from '../../services/serverClock';

/**
 * The attempt whose outcome the payer has yet to see: its `key`, `amount`, `openedAt` and, once
 * answered, `paymentId`. `missed` is a payment that they learned of only afterwards, and might take
 * the next one for. It never holds a card.
 */
export const paymentAttemptSlice = createSlice({
  name: 'paymentAttempt',
  initialState: {},
  reducers: {
    attemptOpened: ({ missed }, { payload }) => ({ missed, ...payload }),
    attemptAnswered: (state, { payload }) =>
      state.key === payload.key ? { ...state, ...payload } : state,
    attemptTookNothing: (state, { payload: key }) =>
      state.key === key ? { missed: state.missed } : state,
    missedPaymentSeen: (state, { payload: { amount, createdAt } }) => ({
      missed: { amount, createdAt },
    }),
    outcomeSeen: (state, { payload: paymentId }) => (state.paymentId === paymentId ? {} : state),
  },
  selectors: {
    selectAttempt: (attempt) => attempt,
    // An attempt stored by version 0.1 has its amount among its `terms`.
    selectAttemptAmount: ({ amount, terms }) => (terms ? JSON.parse(terms)[1] : amount),
  },
});

export const { attemptAnswered, attemptTookNothing, missedPaymentSeen, outcomeSeen } =
  paymentAttemptSlice.actions;
export const { selectAttempt, selectAttemptAmount } = paymentAttemptSlice.selectors;

/** Resolves once the attempt is in the phone's storage, so that no restart can forget a sent one. */
export const storeAttempt =
  () =>
  (dispatch, getState, { flushStorage }) =>
    flushStorage();

export const openAttempt =
  ({ key, amount }) =>
  (dispatch) => {
    const openedAt = serverNow().getTime();
    dispatch(paymentAttemptSlice.actions.attemptOpened({ key, amount, openedAt }));
    return dispatch(storeAttempt());
  };
