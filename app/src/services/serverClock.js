let serverLead = 0;

/** What the server's clock showed at a time read from this phone's. */
export const onServerClock = (phoneTime) => new Date(phoneTime + serverLead);

/** The time that rules such as slots and due dates go by, wherever the phone is. */
export const serverNow = () => onServerClock(Date.now());

export function noteServerTime(instant) {
  serverLead = new Date(instant) - Date.now();
}
