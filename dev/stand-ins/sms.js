import { requireDeliverable } from './carrier.js';

const KEPT_PER_NUMBER = 200;

/** An SMS sender that keeps what a carrier would deliver in memory, newest first, and sends nothing. */
export function createLocalSms(onMessage = () => {}) {
  const inboxes = new Map();
  const messagesTo = (phoneE164) => inboxes.get(phoneE164) ?? [];
  return {
    messagesTo,
    async send({ to, ...message }) {
      requireDeliverable(message);
      inboxes.set(to, [message, ...messagesTo(to)].slice(0, KEPT_PER_NUMBER));
      onMessage({ to, ...message });
    },
  };
}
