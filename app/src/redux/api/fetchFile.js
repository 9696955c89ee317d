import { MINUTE } from '#domain/basics/time.js';
import { request } from './request';

// An address can arrive in a link, and the token must go to no other server.
const OUR_PATH = /^\/[a-z]/;
const NOT_OURS = { status: 404, code: 'not_found', message: 'We could not find that file' };

/** When bytes are asked for, a refusal arrives as bytes too. */
const readRefusal = (body, headers) =>
  headers['content-type']?.includes('json') ? JSON.parse(new TextDecoder().decode(body)) : body;

/**
 * A thunk that fetches one of the user's files, and gives `{ bytes }` or `{ error }`. Files are too
 * large for the store, so it goes through the request layer and around the cache.
 */
export const fetchFile =
  (url, signal = new AbortController().signal) =>
  async (dispatch) => {
    if (!OUR_PATH.test(url)) return { error: NOT_OURS };
    const { data, error } = await request(
      { url, responseType: 'arraybuffer', transformResponse: readRefusal, timeout: MINUTE },
      { dispatch, signal },
    );
    return error ? { error } : { bytes: new Uint8Array(data) };
  };
