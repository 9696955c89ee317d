import axios from 'axios';
import { SECOND } from '#domain/basics/time.js';
import { API_URL } from '../constants/server';

const GATEWAY_STATUSES = [502, 504];

/** Resolves for every answer from our server, whatever its status, and rejects when there is none. */
export const http = axios.create({
  baseURL: API_URL,
  timeout: 15 * SECOND,
  validateStatus: () => true,
  transitional: { clarifyTimeoutError: true },
});

// When the server is down, the proxy in front of it answers, without the time that ours always sends.
http.interceptors.response.use((response) => {
  if (GATEWAY_STATUSES.includes(response.status) && !response.headers['x-server-time']) {
    throw new Error('The server cannot be reached');
  }
  return response;
});
