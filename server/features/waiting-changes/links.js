import { randomInt } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { CHANGE_WAIT } from '#domain/accounts/waiting-changes.js';
import { later } from '#domain/basics/time.js';
import { linkToPage } from '#domain/sms/links.js';
import { notFound } from '../../plumbing/errors.js';
import { findChange, isWaitingFor } from './store.js';
import { waitingChanges } from './tables.js';

// Sixteen letters hold 75 bits. Digits could be taken for a code, and signs cut a link short.
const LETTERS = 'abcdefghijklmnopqrstuvwxyz';
const KEY_LENGTH = 16;

export const newLinkKey = () =>
  Array.from({ length: KEY_LENGTH }, () => LETTERS[randomInt(LETTERS.length)]).join('');

/** It opens a page with a button, since messaging apps fetch every link to preview it. */
export const linkTo = ({ publicUrl }, { linkKey }) =>
  publicUrl && linkToPage(publicUrl, 'stop', linkKey);

/**
 * Until its own time is up, a link also reaches a later change of the same kind. Otherwise an
 * intruder could ask twice, and the first text would lead to a page that says all is well.
 */
export async function changeOfLink(services, key) {
  const change = await findChange(services, eq(waitingChanges.linkKey, key));
  if (!change) throw notFound('change');
  const isInTime = services.clock.now() < later(change.createdAt, CHANGE_WAIT);
  return (isInTime && (await findChange(services, isWaitingFor(change)))) || change;
}
