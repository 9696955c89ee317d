import { createSlice } from '@reduxjs/toolkit';

export const paymentAttemptSlice = createSlice({
  name: 'paymentAttempt',
  initialState: {},
  reducers: {},
});
