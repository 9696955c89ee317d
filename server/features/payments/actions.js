// The pages that a payer opens to finish a charge, and the way back from them.

export const returnPath = (paymentId) => `/gateway/return/${paymentId}`;

export const handOverPath = (paymentId) => `/gateway/open/${paymentId}`;

/** What the payer must open, while they still can. A form or a page's text needs a page of ours. */
export function actionToOpen({ id, origin, action }, now) {
  const expiresAt = action && new Date(action.expiresAt);
  if (!action || expiresAt <= now) return null;
  const isLink = action.url && !action.fields;
  return { url: isLink ? action.url : origin + handOverPath(id), expiresAt };
}
