import { once } from 'node:events';
import http from 'node:http';
import { buffer } from 'node:stream/consumers';
import { MULTIPART_TYPE, formOf } from './multipart.js';

// Far beyond any answer, even on a busy machine.
const HANG_MS = 20_000;

/**
 * A request in parts that can be spoiled one by one.
 * @typedef {object} Call
 * @property {string} method
 * @property {string} pathname
 * @property {[string, string][]} query
 * @property {Record<string, string>} headers
 * @property {unknown} [json]
 * @property {Buffer} [file]
 * @property {Buffer | string} [raw] Goes in place of `json` or `file`.
 */

/** @returns {Promise<Call>} What a permission row has prepared, as `client` would send it. */
export async function callOf(client, [method, path, body, headers]) {
  const [pathname, search] = path.split('?');
  const isForm = body instanceof FormData;
  return {
    method,
    pathname,
    query: [...new URLSearchParams(search)],
    headers: {
      authorization: `Bearer ${client.token}`,
      ...(method !== 'GET' && { 'content-type': isForm ? MULTIPART_TYPE : 'application/json' }),
      ...headers,
    },
    ...(isForm ? { file: Buffer.from(await body.get('file').arrayBuffer()) } : { json: body }),
  };
}

/** @param {Call} call */
export function onTheWire({ method, pathname, query, headers, json, file, raw }) {
  const body = Buffer.from(raw ?? (file ? formOf(file) : (JSON.stringify(json) ?? '')));
  return {
    method,
    path: query.length > 0 ? `${pathname}?${new URLSearchParams(query)}` : pathname,
    headers: { 'content-length': body.length, ...headers },
    body,
  };
}

/** Sends a call just as it is, where `fetch` would mend or refuse it. */
export async function send(url, call) {
  const { body, ...options } = onTheWire(call);
  const request = http.request(url, { ...options, signal: AbortSignal.timeout(HANG_MS) });
  // A server that has answered need not read the rest.
  request.on('error', () => {}).end(body);
  const [response] = await once(request, 'response');
  const text = String(await buffer(response));
  return { status: response.statusCode, headers: response.headers, text };
}
