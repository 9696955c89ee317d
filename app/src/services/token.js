import { DEVICES } from '#domain/accounts/devices.js';
import { secureList } from './secureList';
import { deleteItemAsync, getItemAsync, setItemAsync } from './secureStorage';

const KEY = 'chaabi.token';

let token = null;
let isAccepted = false;

export const currentToken = () => token;

/** Whether the server has answered to it since the app was opened. */
export const wasTokenAccepted = () => isAccepted;

export function noteTokenAccepted() {
  isAccepted = true;
}

/** Null when secure storage cannot be read, as after a backup is restored to another phone. */
export async function loadToken() {
  isAccepted = false;
  token = await getItemAsync(KEY).catch(() => null);
  return token;
}

/** If secure storage refuses, the session still works until the app is closed. */
export async function keepToken(newToken) {
  token = newToken;
  await Promise.allSettled([setItemAsync(KEY, newToken)]);
}

export async function forgetToken() {
  token = null;
  await Promise.allSettled([deleteItemAsync(KEY)]);
}

/** One for each account that has signed in here. They name nobody, and sign nobody in. */
export const deviceTokens = secureList('chaabi.devices', DEVICES.tokensKept);
