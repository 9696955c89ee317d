const KEPT_PER_NUMBER = 200;

/** An SMS sender that keeps messages in memory, newest first, and sends nothing. */
export function createLocalSms(onMessage = () => {}) {
  const inboxes = new Map();
  const messagesTo = (phoneE164) => inboxes.get(phoneE164) ?? [];
  return {
    messagesTo,
    async send({ to, text }) {
      inboxes.set(to, [{ text }, ...messagesTo(to)].slice(0, KEPT_PER_NUMBER));
      onMessage({ to, text });
    },
  };
}
