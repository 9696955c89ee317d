import { createSlice } from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { userId: null, user: null },
  reducers: {
    signedIn: (session, { payload: { userId, user = null } }) => ({ userId, user }),
    profileLoaded(session, { payload: user }) {
      if (user.id === session.userId) session.user = user;
    },
    /**
     * The root reducer answers this by forgetting every slice. `hadLapsed` says that the session
     * was over before the app was opened, so that nobody has used it since.
     */
    signedOut(session, { payload }) {
      if (payload?.hadLapsed) session.hadLapsed = true;
    },
  },
  selectors: {
    selectIsSignedIn: (session) => session.userId !== null,
    selectHadLapsed: (session) => Boolean(session.hadLapsed),
    selectUser: (session) => session.user,
  },
});

export const { profileLoaded, signedIn, signedOut } = sessionSlice.actions;
export const { selectHadLapsed, selectIsSignedIn, selectUser } = sessionSlice.selectors;
