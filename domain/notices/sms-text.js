import { SIGN_IN } from '../accounts/accounts.js';
import { TOPICS } from '../accounts/topics.js';
import { formatDuration } from '../basics/time.js';
import { noticeText, topicOf } from './catalogue.js';

export const MAX_SMS_LENGTH = 300;

/** Phones offer any six digits in an SMS as a sign-in code, so long numbers are spaced out. */
const tidied = (words) =>
  words.replace(/\s+/g, ' ').replace(/\d{6,}/g, (digits) => digits.match(/\d{1,3}/g).join(' '));

function shortened(words, maxLength) {
  const letters = [...words];
  return letters.length > maxLength ? `${letters.slice(0, maxLength - 1).join('')}…` : words;
}

/** @param {string} [link] One in the text, which is neither spaced out nor cut. */
export function fitForSms(text, link) {
  if (!link) return shortened(tidied(text), MAX_SMS_LENGTH);
  const start = text.lastIndexOf(link);
  const ending = ` ${link}${tidied(text.slice(start + link.length))}`;
  return shortened(tidied(text.slice(0, start)).trimEnd(), MAX_SMS_LENGTH - ending.length) + ending;
}

/** A notice as a text to a number, with what it is counted by. */
export const textOfNotice = (notice, to) => ({
  to,
  text: fitForSms(`Chaabi: ${noticeText(notice, 'sms')}`, notice.values.link),
  allowance: TOPICS[topicOf(notice)].allowance,
  kind: notice.kind,
  personId: notice.personId,
});

export const digestText = (unread) =>
  fitForSms(
    `Chaabi: There is more news than we texted you. Unread updates in your inbox: ${unread}.`,
  );

export const codeText = (code) =>
  `${code} is your Chaabi code. It works for ${formatDuration(SIGN_IN.codeLifetime)}. Never share it.`;
