/** A clock that can be moved forward, and runs on from there. */
export function createMovableClock() {
  let ahead = 0;
  return {
    now: () => new Date(Date.now() + ahead),
    moveTo(instant) {
      ahead = Math.max(ahead, new Date(instant) - Date.now());
    },
  };
}
