import axios from 'axios';
import { SECOND } from '#domain/time.js';
import { API_URL } from '../constants/server';

/** Resolves for every answer, whatever its status, and rejects only when there is none. */
export const http = axios.create({
  baseURL: API_URL,
  timeout: 15 * SECOND,
  validateStatus: () => true,
  transitional: { clarifyTimeoutError: true },
});
