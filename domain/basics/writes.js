/**
 * Whether a call may carry a `Write-Id`. A payment has a key and rules of its own, and nothing may
 * be kept that was made from its card. A gateway sends none.
 */
export const takesWriteId = ({ method, url }) =>
  ['POST', 'PUT', 'PATCH', 'DELETE'].includes(method) &&
  url !== '/payments' &&
  !url.startsWith('/gateway/');
