import { jwtDecode } from 'jwt-decode';
import { http } from '../services/http';
import { queueSignOut } from '../services/signOuts';
import { currentToken, deviceTokens, keepToken, loadToken } from '../services/token';
import { request } from './api/request';
import { signedIn, signedOut } from './slices/sessionSlice';

function userIdIn(token) {
  try {
    return jwtDecode(token).sub;
  } catch {
    return null;
  }
}

/** At launch: what is stored on the phone is kept only if it belongs to the token's user. */
export const restoreSession = () => async (dispatch, getState) => {
  const token = await loadToken();
  const userId = userIdIn(token);
  const storedUserId = getState().session.userId;
  const isGuest = !token && !storedUserId;
  if (isGuest) return;
  if (!userId || (storedUserId && storedUserId !== userId)) dispatch(signedOut());
  else if (!storedUserId) dispatch(signedIn({ userId }));
};

export const beginSession =
  ({ token, user, deviceToken }) =>
  async (dispatch) => {
    await Promise.all([keepToken(token), deviceTokens.add(deviceToken)]);
    dispatch(signedIn({ userId: user.id, user }));
  };

/** The phone forgets at once, even offline. `useSignOutDelivery` then tells the server. */
export const endSession = () => async (dispatch) => {
  const token = currentToken();
  if (token) await queueSignOut(token);
  dispatch(signedOut());
};

const isAccountDeleted = (token) =>
  http.get('/me/deletion', { headers: { Authorization: `Bearer ${token}` } }).then(
    ({ data }) => data.isDeleted,
    () => false,
  );

/** Not a mutation, since the sign-out that it causes would abort one before its answer came. */
export const deleteAccount = () => async (dispatch) => {
  const token = currentToken();
  const { error } = await request(
    { method: 'DELETE', url: '/me' },
    { dispatch, signal: new AbortController().signal },
  );
  // The answer may have been lost, or overtaken by that sign-out.
  if (error && !(await isAccountDeleted(token))) return { error };
  dispatch(signedOut());
  return { data: {} };
};
