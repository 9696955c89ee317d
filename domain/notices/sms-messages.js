import { TOPICS } from '../accounts/topics.js';
import { keyOfNotice, linkToPage } from '../sms/links.js';
import { variableOf } from '../sms/variables.js';
import { topicOf } from './catalogue.js';
import { PLACEHOLDER } from './sentences.js';
import { templateNameOf, templateNamed } from './sms-templates.js';

/**
 * @typedef {object} SmsMessage
 * @property {string} text
 * @property {string} template The name of the template that it matches.
 * @property {string[]} values That template's variables, in order.
 */

/** Takes the link's place where there is no `PUBLIC_URL`, so that the templates stay the same. */
const WITHOUT_LINK = 'the Chaabi app';

/**
 * @param {import('./sms-templates.js').SmsTemplate} template
 * @param {{ publicUrl?: string, key?: string }} [place] Where its link leads.
 * @returns {SmsMessage}
 */
export function messageFrom(template, given, { publicUrl, key } = {}) {
  const { name, sentence, linksTo } = template;
  const all = { ...given };
  if (linksTo) all.link = publicUrl ? linkToPage(publicUrl, linksTo, key) : WITHOUT_LINK;
  const values = [];
  const text = sentence.replace(PLACEHOLDER, (placeholder, valueName) => {
    values.push(variableOf(template.values[valueName], all[valueName]));
    return values.at(-1);
  });
  return { text, template: name, values };
}

/** A notice as a text to a number, with what it is counted by. */
export const textOfNotice = (notice, to, { publicUrl }) => ({
  to,
  ...messageFrom(
    templateNamed(templateNameOf(notice)),
    { ...notice.values, person: notice.person },
    { publicUrl, key: notice.id && keyOfNotice(notice) },
  ),
  allowance: TOPICS[topicOf(notice)].allowance,
  kind: notice.kind,
  personId: notice.personId,
});

export const digestMessage = (unread, { publicUrl }) =>
  messageFrom(templateNamed('digest'), { unread }, { publicUrl });

export const codeMessage = (code) => messageFrom(templateNamed('code'), { code });
