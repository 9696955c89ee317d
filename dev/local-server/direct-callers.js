const LOOPBACK_ADDRESS = /^(::1|(::ffff:)?127\.[\d.]+)$/;
const LOOPBACK_HOST = /^(localhost|127\.[\d.]+|\[::1\])(:\d+)?$/;
const PROXY_HEADERS = ['forwarded', 'via', 'x-forwarded-for', 'x-forwarded-host', 'x-real-ip'];

/** Whether a request comes from this machine, and not through a proxy or another site's page. */
export function isDirectCaller({ headers, socket }) {
  return (
    LOOPBACK_ADDRESS.test(socket.remoteAddress) &&
    LOOPBACK_HOST.test(headers.host) &&
    PROXY_HEADERS.every((name) => !(name in headers)) &&
    [undefined, `http://${headers.host}`].includes(headers.origin) &&
    [undefined, 'none', 'same-origin'].includes(headers['sec-fetch-site'])
  );
}
