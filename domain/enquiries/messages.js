import * as z from 'zod';
import * as field from '../input/fields.js';
import { introductionSchema } from './introductions.js';

// At four bytes a character, a message still fits the NOTIFY that carries it between servers.
export const MAX_MESSAGE_LENGTH = 1500;

export const messageText = field.text({
  missing: 'Type a message',
  max: MAX_MESSAGE_LENGTH,
  multiline: true,
});

export const enquirySchema = z.strictObject({
  text: field.optional(messageText),
  introduction: introductionSchema
    .nullish()
    .describe('Left out, a new enquiry takes the saved one if that is automatic. Null sends none.'),
});

export const messageSchema = z.strictObject({ text: messageText, clientId: field.id.optional() });

/**
 * Two stretches of one thread as one, oldest first, with nothing twice. Whatever lies before a gap
 * is dropped, to be loaded again as earlier messages, so a thread never hides a hole.
 */
export function joinMessages(some, others) {
  const byNumber = new Map([...some, ...others].map((message) => [message.number, message]));
  const inOrder = [...byNumber.values()].sort((a, b) => a.number - b.number);
  return inOrder.slice(inOrder.findLastIndex(({ number }) => !byNumber.has(number - 1)));
}
