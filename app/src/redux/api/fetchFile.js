import { MINUTE } from '#domain/time.js';
import { request } from './request';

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
    const { data, error } = await request(
      { url, responseType: 'arraybuffer', transformResponse: readRefusal, timeout: MINUTE },
      { dispatch, signal },
    );
    return error ? { error } : { bytes: new Uint8Array(data) };
  };
