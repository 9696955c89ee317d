/**
 * What a notice is about, which decides whether its text can be turned off and how it is counted.
 *
 * @typedef {object} Topic
 * @property {keyof typeof import('./allowances.js').TEXT_ALLOWANCES} allowance
 * @property {string} [name] With one, it has a switch. Without, it is texted whatever is turned off.
 * @property {string} [detail]
 */

/** @type {Record<string, Topic>} */
export const TOPICS = {
  enquiries: {
    allowance: 'ordinary',
    name: 'Enquiries and visits',
    detail: 'New enquiries, and visits confirmed or cancelled',
  },
  listings: {
    allowance: 'ordinary',
    name: 'Your listings',
    detail: 'Verified, sent back, closed or taken down',
  },
  tenancies: {
    allowance: 'ordinary',
    name: 'Tenancies',
    detail: 'Invitations, and notice given or withdrawn',
  },
  services: { allowance: 'ordinary', name: 'Services', detail: 'Quotes and finished agreements' },
  reminders: {
    allowance: 'reminder',
    name: 'Reminders',
    detail: 'Rent due, coming visits and listings about to close',
  },
  security: { allowance: 'warning' },
  scams: { allowance: 'warning' },
};
