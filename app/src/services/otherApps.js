// Unlike Expo's, React Native's Linking gives a page a tab of its own in a browser.
import { Linking, Platform } from 'react-native';
import { showNews } from './toasts';

const DIRECTIONS_TO = Platform.select({
  // Android offers every map app that the phone has.
  android: (spot) => `geo:${spot}?q=${spot}`,
  ios: (spot) => `https://maps.apple.com/?daddr=${spot}`,
  default: (spot) => `https://www.google.com/maps/dir/?api=1&destination=${spot}`,
});

const open = (url, failure) => Linking.openURL(url).catch(() => showNews(failure));

export const showDirections = ({ lat, lng }) =>
  open(DIRECTIONS_TO(`${lat},${lng}`), 'This device has no map app. Use the address instead.');

const openWhatsApp = (digits, text) =>
  open(
    `https://wa.me/${digits}?text=${encodeURIComponent(text)}`,
    'This device cannot open WhatsApp.',
  );

/** Opens a chat with `text` typed, for the user to change or send. */
export const chatOnWhatsApp = (phoneE164, text) => openWhatsApp(phoneE164.slice(1), text);

/** The same, in whichever chats and groups the user then picks. */
export const sendOnWhatsApp = (text) => openWhatsApp('', text);
