/** Whether a browser or the app says that nobody has asked to see this. */
export const isUnattended = ({ method, headers }) =>
  method === 'HEAD' || /prefetch/.test(headers['sec-purpose'] ?? headers.purpose ?? '');
