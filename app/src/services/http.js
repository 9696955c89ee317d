import axios from 'axios';
import { SECOND } from '#domain/basics/time.js';
import { API_URL } from '../constants/server';

// What the proxy in front of our server may say for it. Its 502 and 504 mean that ours is down.
const PROXY_REFUSALS = [413, 429, 500, 503];

/** Resolves for every answer from our server, whatever its status, and rejects when there is none. */
export const http = axios.create({
  baseURL: API_URL,
  timeout: 15 * SECOND,
  // A list repeats its parameter, with no brackets after the name.
  paramsSerializer: { indexes: null },
  validateStatus: () => true,
  transitional: { clarifyTimeoutError: true },
});

/** A Wi-Fi portal answers every address with its own page, under any status. */
function isOurs({ status, headers, data }) {
  if (!headers['x-server-time']) return PROXY_REFUSALS.includes(status);
  // Axios hands over as text whatever it could not read as JSON.
  return status >= 400 || typeof data !== 'string';
}

http.interceptors.response.use((response) => {
  if (!isOurs(response)) throw new Error('The server cannot be reached');
  return response;
});
