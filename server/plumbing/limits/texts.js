import { SECOND, nextIstMidnight } from '#domain/basics/time.js';
import { TEXT_ALLOWANCES } from '#domain/notices/allowances.js';
import { NoAnswerError, withDeadline } from '../deadline.js';
import { announce } from '../events.js';
import { keyedHash } from '../secret.js';
import { currentCount } from './counters.js';
import { giveBack, spend } from './spending.js';

// Shorter than the app's patience, so that the user reads our reason and not a timeout.
const HANDOVER_DEADLINE = 10 * SECOND;

const BUDGET_KEY = 'texts';

/**
 * @typedef {object} Text
 * @property {string} to
 * @property {string} text
 * @property {string} template
 * @property {string[]} values
 * @property {keyof typeof TEXT_ALLOWANCES} allowance
 * @property {string} [kind] Its notice's.
 * @property {string} [personId] The other customer who caused it.
 *
 * @typedef {object} Outcome
 * @property {'sent' | 'over_allowance' | 'over_budget' | 'failed'} status
 * @property {Error} [error]
 * @property {boolean} [isLate] The provider was merely slow, so it may yet send and charge for it.
 */

/** How many texts a share of the installation's daily budget comes to. */
export const partOfBudget = (config, share) => Math.floor(config.smsDailyLimit * share);

export const textsSentToday = async (services) => (await currentCount(services, BUDGET_KEY)).count;

function limitsOn({ clock, config }, { to, allowance, kind, personId }) {
  const { budgetShare, perDay, perCause, isPerKind } = TEXT_ALLOWANCES[allowance];
  const key = `texts:${isPerKind ? kind : allowance}:${keyedHash(config, 'texted', to)}`;
  return [
    perDay && { key, max: perDay },
    perCause &&
      personId && { key: `${key}:${keyedHash(config, 'cause', personId)}`, max: perCause },
    { key: BUDGET_KEY, max: partOfBudget(config, budgetShare) },
  ]
    .filter(Boolean)
    .map((limit) => ({ ...limit, until: nextIstMidnight(clock.now()) }));
}

async function handOver(services, { to, text, template, values }, { reached, spent }) {
  if (reached) return { status: reached.key === BUDGET_KEY ? 'over_budget' : 'over_allowance' };
  try {
    await withDeadline(HANDOVER_DEADLINE, () => services.sms.send({ to, text, template, values }));
    return { status: 'sent' };
  } catch (err) {
    const isLate = err instanceof NoAnswerError;
    await giveBack(services, isLate ? spent.filter(({ key }) => key !== BUDGET_KEY) : spent);
    services.log.warn({ err, template }, 'a text was not sent');
    return { status: 'failed', error: err, isLate };
  }
}

/**
 * The one way out for texts. Each is counted, in order, against its number's allowance and the
 * installation's budget, and is sent only if both have room. Call it outside any transaction.
 * @param {Text[]} texts
 * @returns {Promise<Outcome[]>}
 */
export async function sendTexts(services, texts) {
  if (texts.length === 0) return [];
  const counted = await spend(
    services,
    texts.map((text) => limitsOn(services, text)),
  );
  const outcomes = await Promise.all(
    texts.map((text, index) => handOver(services, text, counted[index])),
  );
  const count = outcomes.filter(({ status }) => status === 'sent').length;
  if (count > 0) await announce(services, 'textsSent', { count });
  return outcomes;
}

/** @param {Text} text */
export const sendText = async (services, text) => (await sendTexts(services, [text]))[0];
