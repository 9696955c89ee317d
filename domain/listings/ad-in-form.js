// How a pasted ad fills the form, without displacing what the owner entered.
import { groupDigits } from '../basics/words.js';
import { FACTS } from './facts.js';
import { formValuesOf } from './form.js';
import { readAd } from './read-ad.js';

export const LONGEST_AD = 10_000;

/**
 * The form's value that an ad gave each field, and the one that it had before.
 * @typedef {Record<string, { value: unknown, was: unknown }>} Fills
 */

const WHATSAPP_BOLD = /(?<![\w*])\*(?=[^\s*])([^*\n]+)\*(?![\w*])/g;

// A locality means nothing in another city, and a price for sale is no rent.
const DEPENDS_ON = { locality: 'cityId', price: 'purpose' };

const isSame = (one, other) => JSON.stringify(one) === JSON.stringify(other);
const isBlank = (value) => (value ?? '').length === 0;

/** Whether a field still holds what the ad gave it. */
export const isFromAd = (fill, value) => Boolean(fill) && isSame(fill.value, value);

/** Why this text is not read, or nothing when it is. */
export function adProblem({ length }) {
  if (length <= LONGEST_AD) return undefined;
  return `This has ${groupDigits(length)} characters. Paste one ad, of at most ${groupDigits(LONGEST_AD)}.`;
}

/** Whether the description holds an ad that the owner must shorten. It is never cut for them. */
export const isTooLongToDescribe = (fills) =>
  fills.description?.value.length > FACTS.description.maxLength;

/** The form as it was before an ad, but for what the owner has since changed, or put a pin on. */
function withoutFills(values, fills) {
  const isPinned = (name) => FACTS[name].section === 'place' && values.lat !== null;
  const undone = Object.entries(fills).filter(
    ([name, fill]) => isFromAd(fill, values[name]) && !isPinned(name),
  );
  return { ...values, ...Object.fromEntries(undone.map(([name, { was }]) => [name, was])) };
}

/** The form starts on rent and on the profile's city, which are nobody's answer until more is given. */
function isAnswered(name, own) {
  if (name === 'purpose') return own.purpose === 'sale' || !isBlank(own.type);
  if (name === 'cityId') return !isBlank(own.locality) || own.lat !== null;
  return !isBlank(own[name]);
}

function answersIn(text, cityId) {
  const description = text.replace(WHATSAPP_BOLD, '$1').trim();
  const fields = { ...readAd(text, cityId), ...(description && { description }) };
  const values = formValuesOf(fields);
  return Object.fromEntries(Object.keys(fields).map((name) => [name, values[name]]));
}

/**
 * Fills a form from an ad, in place of what an earlier text filled. The ad itself is the description.
 * @param {string} text
 * @param {object} values The form's.
 * @param {{ fills?: Fills, overruled?: string[] }} [earlier] `overruled` names the fields in which
 *   the owner has asked for the ad's answer over their own.
 * @returns {{ values: object, fills: Fills, spared: object }} `spared` has the ad's answers for the
 *   fields in which the owner had given another.
 */
export function fillFromAd(text, values, { fills: earlier = {}, overruled = [] } = {}) {
  const own = withoutFills(values, earlier);
  const answers = answersIn(text, own.cityId);
  const isSpared = (name) => isAnswered(name, own) && !overruled.includes(name);
  const keepsAnother = (name) => answers[name] && answers[name] !== own[name] && isSpared(name);
  const [filled, fills, spared] = [{ ...own }, {}, {}];
  for (const [name, value] of Object.entries(answers)) {
    if (!isSpared(name) && !keepsAnother(DEPENDS_ON[name])) {
      fills[name] = { value, was: own[name] };
      filled[name] = value;
    } else if (!isSame(value, own[name])) spared[name] = value;
  }
  const hasMoved = filled.cityId !== own.cityId || filled.locality !== own.locality;
  if (hasMoved && !isBlank(own.locality)) Object.assign(filled, { lat: null, lng: null });
  return { values: filled, fills, spared };
}
