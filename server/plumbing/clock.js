/**
 * The only source of time for rules, queries and sweeps.
 * @typedef {{ now(): Date }} Clock
 */

/** @type {Clock} */
export const systemClock = { now: () => new Date() };
