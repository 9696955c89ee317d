/**
 * What the module named by `SMS_MODULE` exports as its default.
 *
 * @typedef {object} SmsSender
 * @property {(message: OutgoingSms) => Promise<unknown>} send Resolves once the provider has taken
 *   the message, and rejects if it has not.
 * @property {() => Promise<unknown>} [check] For `chaabi doctor`: rejects if the provider would refuse
 *   the adapter's key. It sends nothing.
 * @property {string[]} [templates] For `chaabi doctor`: the names of those that are registered.
 *
 * @typedef {object} OutgoingSms
 * @property {string} to An E.164 number.
 * @property {string} text Such as "482913 is your Chaabi code. …".
 * @property {string} template Its name in `chaabi sms-templates`, such as `code`.
 * @property {string[]} values That template's variables in order, such as `['482913']`.
 */

export const SMS_SENDER_METHODS = ['send'];
