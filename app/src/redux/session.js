import { jwtDecode } from 'jwt-decode';
import { http } from '../services/http';
import { currentToken, keepToken, loadToken } from '../services/token';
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
  if (!userId || (storedUserId && storedUserId !== userId)) dispatch(signedOut());
  else if (!storedUserId) dispatch(signedIn({ userId }));
};

export const beginSession =
  ({ token, user }) =>
  async (dispatch) => {
    await keepToken(token);
    dispatch(signedIn({ userId: user.id, user }));
  };

/** Works offline too: the phone forgets at once, whether or not the server hears. */
export const endSession = () => (dispatch) => {
  const headers = { Authorization: `Bearer ${currentToken()}` };
  dispatch(signedOut());
  return Promise.allSettled([http.post('/auth/sign-out', {}, { headers })]);
};

/** Not a mutation, since the sign-out that it causes would abort one before its answer came. */
export const deleteAccount = () => async (dispatch) => {
  const result = await request(
    { method: 'DELETE', url: '/me' },
    { dispatch, signal: new AbortController().signal },
    { endsSession: true },
  );
  if (result.data) dispatch(signedOut());
  return result;
};
