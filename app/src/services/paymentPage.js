import { openAuthSessionAsync } from 'expo-web-browser';

/** Shows a bank's or provider's page over the app. Resolves when the payer is back, however it went. */
export async function openPaymentPage(url) {
  // Without a private session, iOS first asks whether the app may use the site to "sign in".
  await openAuthSessionAsync(url, 'chaabi://payments/', { preferEphemeralSession: true });
}
