// Carriers deliver a link only if its address is registered, and let only its query vary.

/** The pages of the app that texts link to. A `?` marks one that takes a key. */
export const LINKED_PAGES = {
  notice: '/app/n?',
  stop: '/app/stop?',
  inbox: '/app/inbox',
  tenancies: '/app/tenancies',
  terms: '/app/terms',
};

/** Every template leaves room for a link under an address this long. */
export const MAX_PUBLIC_URL_LENGTH = 60;

export function linkToPage(publicUrl, page, key) {
  const address = publicUrl + LINKED_PAGES[page];
  return address.endsWith('?') ? `${address}k=${key}` : address;
}

// One for each hexadecimal digit. Digits could be taken for a code, and vowels would spell words.
const KEY_LETTERS = 'bcdfghjkmnpqrstv';
const KEY_LENGTH = 8;

export const NOTICE_KEY = new RegExp(`^[${KEY_LETTERS}]{${KEY_LENGTH}}$`);

/** The start of a notice's id, which tells it from the others in its inbox. It is no secret. */
export const keyOfNotice = ({ id }) =>
  id.slice(0, KEY_LENGTH).replace(/./g, (digit) => KEY_LETTERS[parseInt(digit, 16)]);

/** The lowest and the highest id of a notice with this key. */
export function idsWithKey(key) {
  const start = key.replace(/./g, (letter) => KEY_LETTERS.indexOf(letter).toString(16));
  return [`${start}-0000-0000-0000-000000000000`, `${start}-ffff-ffff-ffff-ffffffffffff`];
}
