/**
 * What the module named by `SMS_MODULE` exports as its default.
 *
 * @typedef {object} SmsSender
 * @property {(message: { to: string, text: string }) => Promise<unknown>} send Resolves once the
 *   provider has taken the message for the E.164 number `to`, and rejects if it has not.
 */

export const SMS_SENDER_METHODS = ['send'];
