import { DAY, fromIst, istDate, later } from '../basics/time.js';

/**
 * How many texts a number gets in an Indian calendar day.
 *
 * @typedef {object} TextAllowance
 * @property {number} budgetShare They stop once this much of the installation's budget is spent.
 * @property {number} [perDay] Codes have none, since signing in sets their limits.
 * @property {number} [perCause] How many of them any one other customer can cause.
 * @property {boolean} [isPerKind] So that a flood of one kind cannot silence another.
 */

/** @type {Record<string, TextAllowance>} */
export const TEXT_ALLOWANCES = {
  ordinary: { budgetShare: 0.8, perDay: 10, perCause: 3 },
  reminder: { budgetShare: 0.8, perDay: 20 },
  digest: { budgetShare: 0.8, perDay: 1 },
  firstCode: { budgetShare: 0.8 },
  warning: { budgetShare: 0.9, perDay: 10, perCause: 3, isPerKind: true },
  returningCode: { budgetShare: 1 },
};

/** The shares of the budget at which staff are warned, by the variant of their notice. */
export const BUDGET_WARNINGS = { low: 0.6, reserve: TEXT_ALLOWANCES.ordinary.budgetShare };

const DIGEST_TIME = '09:00';

export function nextDigestAfter(now) {
  const today = fromIst(istDate(now), DIGEST_TIME);
  return today > now ? today : later(today, DAY);
}
