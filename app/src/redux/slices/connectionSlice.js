import { createSlice } from '@reduxjs/toolkit';
import { SECOND } from '#domain/basics/time.js';
import { http } from '../../services/http';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOnline: true },
  reducers: { connectionChanged: (connection, { payload: isOnline }) => ({ isOnline }) },
  selectors: { selectIsOnline: (connection) => connection.isOnline },
});

export const { connectionChanged } = connectionSlice.actions;
export const { selectIsOnline } = connectionSlice.selectors;

export const noteConnection = (isOnline) => (dispatch, getState) => {
  if (selectIsOnline(getState()) !== isOnline) dispatch(connectionChanged(isOnline));
};

const checks = { asked: 0, answered: 0 };

/** Only our own server decides whether the app is offline. Any answer, a 500 too, means online. */
export const checkConnection = () => async (dispatch, getState) => {
  const turn = (checks.asked += 1);
  const [{ status }] = await Promise.allSettled([http.get('/health', { timeout: 8 * SECOND })]);
  // A check that hung on the old network must not overrule one made on the new.
  if (turn > checks.answered) {
    checks.answered = turn;
    dispatch(noteConnection(status === 'fulfilled'));
  }
  return selectIsOnline(getState());
};
