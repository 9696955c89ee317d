// The pages that a payer opens to finish a charge, and the way back from them.
import { keyedHash } from '../../plumbing/secret.js';

export const returnPath = (paymentId) => `/gateway/return/${paymentId}`;

export const handOverPath = (paymentId) => `/gateway/open/${paymentId}`;

/** Staff and the provider know a payment's id too, and its page is for the payer alone. */
export const handOverKey = (config, paymentId) => keyedHash(config, 'payment page', paymentId);

export const isOpen = (action, now) => Boolean(action) && new Date(action.expiresAt) > now;

/** What the payer must open, while they still can. A form or a page's text needs a page of ours. */
export function actionToOpen({ config, clock }, { id, origin, action }) {
  if (!isOpen(action, clock.now())) return null;
  const isLink = action.url && !action.fields;
  return {
    url: isLink ? action.url : `${origin}${handOverPath(id)}?key=${handOverKey(config, id)}`,
    expiresAt: new Date(action.expiresAt),
  };
}
