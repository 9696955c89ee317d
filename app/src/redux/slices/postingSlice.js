import { createSlice } from '@reduxjs/toolkit';

export const postingSlice = createSlice({ name: 'posting', initialState: {}, reducers: {} });
