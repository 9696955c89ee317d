import { openURL } from 'expo-linking';
import { formatPhone } from '#domain/accounts/accounts.js';
import { showNews } from './toasts';

/** Opens the dialler. A tablet may have none. */
export const call = (phoneE164) =>
  openURL(`tel:${phoneE164}`).catch(() =>
    showNews(`This device cannot make calls. Dial ${formatPhone(phoneE164)} from a phone.`),
  );
