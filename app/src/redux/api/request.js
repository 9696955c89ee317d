import { http } from '../../services/http';
import { noteServerTime } from '../../services/serverClock';
import { currentToken } from '../../services/token';
import { checkConnection, noteConnection } from '../slices/connectionSlice';
import { signedOut } from '../slices/sessionSlice';

/**
 * Every failed request, in one storable shape. Branch on `code`; show `message`.
 * @typedef {{ status: number | null, code: string, message: string, fields: Record<string, string> }} Failure
 */

const MESSAGES = {
  offline: "You're offline",
  timeout: 'This is taking too long',
  interrupted: 'The connection dropped. Try again.',
  abandoned: 'This request was stopped',
  server_error: 'Something went wrong on our side. Try again.',
};

const failure = (code, details) => ({
  error: { status: null, code, message: MESSAGES[code], fields: {}, ...details },
});

export const abandoned = () => failure('abandoned');

/** Whether a failure says that the thing is gone or not ours, so that no copy of it may be shown. */
export const isWithdrawn = (error) => [403, 404].includes(error?.status);

/**
 * The base query. It never retries by itself, since a repeated write could pay twice.
 * @param {string | import('axios').AxiosRequestConfig} args A path to GET, or an axios request.
 */
export async function request(args, { dispatch, signal }, extraOptions) {
  const config = typeof args === 'string' ? { url: args } : args;
  const token = currentToken();
  const headers = { ...config.headers, ...(token && { Authorization: `Bearer ${token}` }) };
  // Android refuses a POST that has no body and no content type.
  const data = config.data ?? (config.method ? {} : undefined);
  const deadline = Date.now() + (config.timeout ?? http.defaults.timeout);

  let response;
  try {
    response = await http.request({ ...config, data, headers, signal });
  } catch (error) {
    if (signal.aborted) return abandoned();
    const checking = dispatch(checkConnection());
    // Android reports running out of time as just another network error.
    if (error.code === 'ETIMEDOUT' || Date.now() >= deadline) return failure('timeout');
    return failure((await checking) ? 'interrupted' : 'offline');
  }

  // The app may hear that a request has ended its session before that request's own answer comes.
  if (extraOptions?.endsSession && response.status < 400) return { data: response.data };
  // An answer meant for an earlier session must neither be shown to the next nor sign it out.
  if (token !== currentToken()) return abandoned();
  dispatch(noteConnection(true));
  const {
    status,
    headers: { 'x-server-time': serverTime },
  } = response;
  if (serverTime) noteServerTime(serverTime);
  if (status < 400) return { data: response.data, meta: extraOptions };
  if (status === 401) dispatch(signedOut());
  return failure('server_error', { status, ...response.data?.error });
}
