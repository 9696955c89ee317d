import { SECOND } from '#domain/basics/time.js';
import { takesWriteId } from '#domain/basics/writes.js';
import { http } from '../../services/http';
import { noteServerTime } from '../../services/serverClock';
import { currentToken, noteTokenAccepted, wasTokenAccepted } from '../../services/token';
import { confirmWrite, writeIdOf } from '../../services/writeIds';
import { checkConnection, noteConnection } from '../slices/connectionSlice';
import { signedOut } from '../slices/sessionSlice';

/**
 * Every failed request, in one storable shape. Branch on `code`; show `message`.
 * @typedef {{ status: number | null, code: string, message: string, fields: Record<string, string>,
 *   reference?: string }} Failure `reference` is the line to quote when reporting a fault on our side.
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

/** The answer that a write would have brought, if the server can be asked and says that it worked. */
async function recoverAnswer(writeId, { headers, signal }) {
  const response = await http
    .get(`/writes/${writeId}`, { headers, signal, timeout: 5 * SECOND })
    .catch(() => undefined);
  if (response?.status !== 200) return undefined;
  return { ...response, data: JSON.parse(response.data.answer) };
}

/**
 * The base query. It never sends anything twice by itself. When a write's answer is lost it asks
 * what became of it, and if it cannot find out, the server knows the user's next try for a repeat.
 * @param {string | import('axios').AxiosRequestConfig} args A path to GET, or an axios request.
 */
export async function request(args, { dispatch, signal }, extraOptions) {
  const config = typeof args === 'string' ? { url: args } : args;
  const token = currentToken();
  const writeId = takesWriteId(config) ? writeIdOf(config) : undefined;
  const headers = {
    ...config.headers,
    ...(token && { Authorization: `Bearer ${token}` }),
    ...(writeId && { 'Write-Id': writeId }),
  };
  // Android refuses a POST that has no body and no content type.
  const data = config.data ?? (config.method ? {} : undefined);
  const deadline = Date.now() + (config.timeout ?? http.defaults.timeout);

  let response;
  try {
    response = await http.request({ ...config, data, headers, signal });
  } catch (error) {
    if (signal.aborted) return abandoned();
    // Android reports running out of time as just another network error.
    const isLate = error.code === 'ETIMEDOUT' || Date.now() >= deadline;
    const checking = dispatch(checkConnection());
    if (writeId && token) response = await recoverAnswer(writeId, { headers, signal });
    if (!response && isLate) return failure('timeout');
    if (!response) return failure((await checking) ? 'interrupted' : 'offline');
  }

  const {
    status,
    headers: { 'x-server-time': serverTime, 'x-request-id': requestId },
  } = response;
  if (writeId && status < 400) confirmWrite(writeId);
  // An answer meant for an earlier session must neither be shown to the next nor sign it out.
  if (token !== currentToken()) return abandoned();
  dispatch(noteConnection(true));
  if (serverTime) noteServerTime(serverTime);
  if (status < 400) {
    noteTokenAccepted();
    return { data: response.data, meta: extraOptions };
  }
  if (status === 401 && token) dispatch(signedOut({ hadLapsed: !wasTokenAccepted() }));
  const reference = status >= 500 && requestId ? `Reference: ${requestId}` : undefined;
  return failure('server_error', { status, reference, ...response.data?.error });
}
