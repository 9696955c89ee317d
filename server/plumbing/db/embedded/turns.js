// Longer than a request takes to get from one statement's answer to its next statement.
const LULL_MS = 5;

/** @typedef {<Result>(work: () => Promise<Result>) => Promise<Result>} TakeTurn */

/**
 * Shares the one connection between requests and background work. After a background turn, requests
 * have it for as long as that turn took, or until they fall quiet. So a request of several statements
 * waits behind one batch, however many sweeps are running, and no crowd can starve the sweeps.
 * @returns {{ foreground: TakeTurn, background: TakeTurn }}
 */
export function shareConnection() {
  const waiting = { foreground: [], background: [] };
  let isTaken = false;
  let reservedUntil = 0;
  let lull;

  function admit(queue) {
    clearTimeout(lull);
    lull = undefined;
    isTaken = true;
    queue.shift()();
  }

  function admitNext() {
    if (isTaken) return;
    const { foreground, background } = waiting;
    const isReserved = reservedUntil - performance.now() > LULL_MS;
    if (background.length > 0 && !isReserved) admit(background);
    else if (foreground.length > 0) admit(foreground);
    else if (background.length > 0) lull ??= setTimeout(endReservation, LULL_MS);
  }

  function endReservation() {
    reservedUntil = 0;
    admitNext();
  }

  const turnsIn = (queue) => async (work) => {
    await new Promise((resolve) => {
      queue.push(resolve);
      admitNext();
    });
    try {
      return await work();
    } finally {
      isTaken = false;
      admitNext();
    }
  };

  /** What is left of a reservation carries over, so that many short turns count as a long one. */
  async function reserveAfter(work) {
    const start = performance.now();
    const left = Math.max(0, reservedUntil - start);
    try {
      return await work();
    } finally {
      const end = performance.now();
      reservedUntil = end + (end - start) + left;
    }
  }

  return {
    foreground: turnsIn(waiting.foreground),
    background: (work) => turnsIn(waiting.background)(() => reserveAfter(work)),
  };
}
