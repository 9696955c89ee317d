import { createSlice } from '@reduxjs/toolkit';

/**
 * The rent that a tenant has gone to pay in their UPI app: its `tenancyId`, the month's `row`, the
 * `amount` and `date`, and the `key` under which to record it. A phone often ends this app meanwhile.
 */
export const upiPaymentSlice = createSlice({
  name: 'upiPayment',
  initialState: {},
  reducers: {
    upiPaymentBegun: (state, { payload }) => payload,
    upiPaymentEnded: () => ({}),
  },
  selectors: { selectUpiPayment: (payment) => payment },
});

export const { upiPaymentBegun, upiPaymentEnded } = upiPaymentSlice.actions;
export const { selectUpiPayment } = upiPaymentSlice.selectors;

/** Whether nothing has been recorded against this rent since the payment for it was begun. */
export const isAsBegun = (payment, { tenancyId, month, left }) =>
  tenancyId === payment.tenancyId && month === payment.row.month && left === payment.row.left;
