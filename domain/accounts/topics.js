/**
 * What a notice is about, which decides whether its text can be turned off and how it is counted.
 *
 * @typedef {object} Topic
 * @property {keyof typeof import('../notices/allowances.js').TEXT_ALLOWANCES} allowance
 * @property {string} [name] Its switch's.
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
  services: {
    allowance: 'ordinary',
    name: 'Services',
    detail: 'Quotes, finished agreements and answers from Help',
  },
  reminders: {
    allowance: 'reminder',
    name: 'Reminders',
    detail: 'Rent due, coming visits, and listings or drafts about to expire',
  },
  security: { allowance: 'warning' },
  scams: { allowance: 'warning' },
};

/** Warnings are texted whatever is turned off. */
export const isWarning = (topic) => TOPICS[topic].allowance === 'warning';

export const SWITCHED_TOPICS = Object.keys(TOPICS).filter((topic) => !isWarning(topic));

/** A topic is on until it is turned off. A profile that a phone kept may have no `smsTopics`. */
export const isTopicOn = ({ smsTopics }, topic) => smsTopics?.[topic] ?? true;

export const wantsTexts = (user, topic) => user.smsAlerts && isTopicOn(user, topic);
