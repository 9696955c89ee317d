import { Share } from 'react-native';
import { messageWithLink } from '#domain/sharing/messages.js';

/**
 * Opens the share sheet. The link goes within the message, since Android ignores `url`.
 * @param {{ title: string, text: string, url: string }} share
 */
export async function shareLink({ title, text, url }) {
  const message = messageWithLink({ text, url });
  // Android takes a mail's subject from `title`, and iOS from `subject`.
  await Share.share({ title, message }, { subject: title });
}
