import path from 'node:path';
import { openJournal } from '../gateway/journal.js';
import { requireDeliverable } from './carrier.js';

/** An SMS provider that several processes share through a folder. It outlives them, and can die. */
export function openSharedSms(folder) {
  const messages = [];
  let isDead = false;
  const journal = openJournal(path.join(folder, 'sms.jsonl'), (entry) => {
    if (entry.message) messages.push(entry.message);
    else isDead = entry.isDead;
  });

  /** Every message that it was handed, oldest first, with `isSent`. */
  function handed() {
    journal.catchUp();
    return messages;
  }

  return {
    handed,
    messagesTo: (phone) =>
      handed()
        .filter(({ to, isSent }) => isSent && to === phone)
        .reverse(),
    setDead: (isDead) => journal.add({ isDead }),

    async send(message) {
      requireDeliverable(message);
      journal.catchUp();
      journal.add({ message: { ...message, isSent: !isDead } });
      if (!isDead) return;
      // Dead, it refuses two messages and never answers the third.
      if (messages.length % 3 === 0) await new Promise(() => {});
      throw new Error('The provider is down');
    },
  };
}
