import { SMS_TEMPLATES, registeredText } from '#domain/notices/sms-templates.js';
import { SMS_LIMITS, VARIABLE, isPlain } from '#domain/sms/limits.js';
import { LINKED_PAGES } from '#domain/sms/links.js';

const REGISTERED = new Map(SMS_TEMPLATES.map((one) => [one.name, registeredText(one)]));

const isLink = (value) => /^https?:\/\/\S+$/.test(value);

function isWhitelisted(link) {
  const { pathname, search } = new URL(link);
  return Object.values(LINKED_PAGES).includes(search ? `${pathname}?` : pathname);
}

function faultIn({ text, template, values }) {
  if (!REGISTERED.has(template)) return 'its template is not registered';
  const [start, ...rest] = REGISTERED.get(template).split(VARIABLE);
  if (values?.length !== rest.length) return `its template has ${rest.length} variables`;
  if (!values.every((value) => value && typeof value === 'string')) return 'a value is not text';
  if (text !== start + rest.map((words, index) => values[index] + words).join('')) {
    return 'it does not match its template';
  }
  if (values.some((value) => !isLink(value) && value.length > SMS_LIMITS.valueLength)) {
    return 'a value is too long';
  }
  if (!values.filter(isLink).every(isWhitelisted)) return 'its link is not whitelisted';
  if (!isPlain(text.replace(/\bhttps?:\S+/, ''))) return 'it is not in the GSM alphabet';
  if (text.length > SMS_LIMITS.length) return 'it takes more than two segments';
}

/** Checks a message as a carrier would that has the output of `chaabi sms-templates` registered. */
export function requireDeliverable(message) {
  const fault = faultIn(message);
  if (fault) throw new Error(`A carrier would drop this ${message.template} text: ${fault}`);
}
