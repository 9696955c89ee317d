import { istDate } from '#domain/basics/time.js';

const openPages = new Set();

/** Notes that a person has opened a listing's page, and gives what to call when it closes. */
export function startViewing(id) {
  const page = { id, day: istDate(Date.now()) };
  openPages.add(page);
  return () => void openPages.delete(page);
}

/** A page that was left open overnight still refreshes itself, but nobody has looked again. */
export const isBeingViewed = (id) =>
  [...openPages].some((page) => page.id === id && page.day === istDate(Date.now()));
