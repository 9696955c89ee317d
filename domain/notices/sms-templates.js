import { SIGN_IN } from '../accounts/accounts.js';
import { formatDuration } from '../basics/time.js';
import { VARIABLE } from '../sms/limits.js';
import { NOTICES, VERBATIM } from './catalogue.js';
import { PLACEHOLDER } from './sentences.js';
import { COUNT, EXACT, PERSON } from './values.js';

/**
 * @typedef {object} SmsTemplate
 * @property {string} name Operators file its registered id under this.
 * @property {string} sentence The whole text, with its values named in braces.
 * @property {Record<string, import('./sentences.js').ValueKind>} values
 * @property {keyof typeof import('../sms/links.js').LINKED_PAGES | null} linksTo
 */

/** Carriers want the brand in every text, and a word between any two variables. */
const alert = (name, { sms, values, linksTo = 'notice' }) => ({
  name,
  sentence: `Chaabi: ${sms}${linksTo ? ' Open {link}' : ''}`,
  values: { ...values, person: PERSON, link: EXACT },
  linksTo,
});

/** A variant shares its kind's template unless it has an `sms` of its own. */
export function templateNameOf({ kind, variant }) {
  if (variant === 'verbatim') return 'earlier_notice';
  return NOTICES[kind].variants?.[variant]?.sms ? `${kind}_${variant}` : kind;
}

const templatesOfKind = ([kind, entry]) =>
  Object.entries({ '': entry, ...entry.variants })
    .filter(([, { sms }]) => sms)
    .map(([variant, wording]) =>
      alert(templateNameOf({ kind, variant }), { ...entry, ...wording }),
    );

/** @type {SmsTemplate[]} Every text that can be sent. */
export const SMS_TEMPLATES = [
  {
    name: 'code',
    sentence: `{code} is your Chaabi code. It works for ${formatDuration(SIGN_IN.codeLifetime)}. Never share it.`,
    values: { code: EXACT },
    linksTo: null,
  },
  alert('digest', {
    sms: 'There is more news than we texted you. Unread updates in your inbox: {unread}.',
    values: { unread: COUNT },
    linksTo: 'inbox',
  }),
  // For a notice that was stored as finished words, and was still to be texted at an upgrade.
  alert('earlier_notice', VERBATIM),
  ...Object.entries(NOTICES).flatMap(templatesOfKind),
];

export const templateNamed = (name) => SMS_TEMPLATES.find((template) => template.name === name);

/** A template as it is registered with a carrier. */
export const registeredText = ({ sentence }) => sentence.replace(PLACEHOLDER, VARIABLE);
