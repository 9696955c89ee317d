import { SECOND } from '#domain/basics/time.js';
import { withDeadline } from './deadline.js';

/**
 * What the module named by `SMS_MODULE` exports as its default.
 *
 * @typedef {object} SmsSender
 * @property {(message: { to: string, text: string }) => Promise<unknown>} send Resolves once the
 *   provider has taken the message for the E.164 number `to`, and rejects if it has not.
 */

export const SMS_SENDER_METHODS = ['send'];

// Shorter than the app's patience, so that the user reads our reason and not a timeout.
const HANDOVER_DEADLINE = 10 * SECOND;

/** @param {SmsSender} sms */
export const sendSms = (sms, message) => withDeadline(HANDOVER_DEADLINE, () => sms.send(message));
