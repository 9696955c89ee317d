import * as z from 'zod';
import * as field from '../input/fields.js';
import { readPhone } from '../input/phone.js';

/** Longer than a month, so that every tenant meets the warning when they next pay. */
export const UPI_ID_NEW_FOR_DAYS = 45;

const MAX_LENGTH = 100;
const MAIL_HOSTS = ['gmail', 'yahoo', 'hotmail', 'outlook', 'rediffmail'];

const LINKED_ID = /upi:\/\/pay\?(?:\S*?&)?pa=([^&\s]*)/;
// Only what is surely no part of the ID: of "ravi kumar@ybl", "kumar@ybl" is somebody else.
const LABEL = /^(?:[^@]*:|(?:[^@]* )?(?:upi(?: ?id)?|vpa)(?: is| -)? )/;
const WRAPPING = /^[\s"'“‘(<*]+|[\s"'”’)>*.,]+$/g;

function withoutSurroundings(typed) {
  const text = typed
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\p{Cf}/gu, '')
    .replace(/%40/g, '@')
    .replace(/\s+/g, ' ')
    .replace(/ ?@ ?/g, '@');
  return LINKED_ID.exec(text)?.[1] ?? text.replace(LABEL, '').replace(WRAPPING, '');
}

/** People group a mobile number, and give it a country code, which no UPI ID has. */
function ungroupedMobile(name) {
  const number = /^[+\d][\d -]*$/.test(name) && /[+ ]/.test(name) && readPhone(name).value;
  return number && number.startsWith('+91') ? number.slice(3) : name;
}

/** Reads a UPI ID as typed, as shared from a UPI app, or from the link in a QR code. */
export function readUpiId(typed) {
  const [start, handle, ...more] = withoutSurroundings(typed).split('@');
  const name = ungroupedMobile(start);
  const value = `${name}@${handle}`;
  if (more.length > 0) return { problem: 'Enter one UPI ID, with one @' };
  if (!handle || !name) {
    return { problem: 'Enter the whole UPI ID, such as name@okaxis or 9876543210@ybl' };
  }
  if (value.includes(' ')) return { problem: 'A UPI ID has no spaces' };
  if (handle.includes('.') || MAIL_HOSTS.includes(handle)) {
    return { problem: 'This looks like an email address. A UPI ID ends like @okaxis or @ybl.' };
  }
  if (!/^[a-z\d][a-z\d._-]*@[a-z][a-z\d]+$/.test(value)) {
    return { problem: 'A UPI ID has only English letters, digits, dots and dashes, around an @' };
  }
  return value.length > MAX_LENGTH ? { problem: 'This is too long for a UPI ID' } : { value };
}

export const upiIdSchema = z.strictObject({
  upiId: field.text({ missing: 'Enter your UPI ID', max: 500 }).transform((typed, context) => {
    const { value, problem } = readUpiId(typed);
    return problem ? (context.addIssue(problem) ?? z.NEVER) : value;
  }),
});

/** "3210@ybl": enough to tell two apart, and not the name or number that an ID is made of. */
export const endOfUpiId = (upiId) => upiId.slice(Math.max(0, upiId.indexOf('@') - 4));

/** What a QR code holds. Never open it as a link: UPI apps refuse those that pay a person. */
export const upiQrText = (upiId, name) =>
  `upi://pay?pa=${upiId}&pn=${encodeURIComponent(name)}&cu=INR`;
