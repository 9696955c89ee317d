export const API_URL = (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/$/, '');

if (!API_URL.startsWith(__DEV__ ? 'http' : 'https://')) {
  throw new Error('Set EXPO_PUBLIC_API_URL to the server. A store build needs an https address.');
}
