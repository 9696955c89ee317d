import { createSlice } from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { userId: null, user: null },
  reducers: {
    signedIn: (session, { payload: { userId, user = null } }) => ({ userId, user }),
    profileLoaded(session, { payload: user }) {
      if (user.id === session.userId) session.user = user;
    },
    // The root reducer answers this by forgetting every slice.
    signedOut() {},
  },
  selectors: {
    selectIsSignedIn: (session) => session.userId !== null,
    selectUser: (session) => session.user,
  },
});

export const { profileLoaded, signedIn, signedOut } = sessionSlice.actions;
export const { selectIsSignedIn, selectUser } = sessionSlice.selectors;
