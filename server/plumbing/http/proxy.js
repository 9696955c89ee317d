import { keyedHash } from '../secret.js';

/** A request with the right value here is told, in the same header, how it reached the server. */
export const PROBE_HEADER = 'x-chaabi-probe';

export const probeKey = (config) => keyedHash(config, 'proxy probe', '');

const arrivalOf = ({ ip, ips = [], socket, headers, raw }) => ({
  caller: ip,
  peer: socket.remoteAddress,
  forwardedFor: headers['x-forwarded-for'],
  isPeerTrusted: ips.length > 1,
  isUpgrade: raw.upgrade,
});

/** Helps the operator to set up a proxy: warns once if it is not trusted, and answers `chaabi doctor`. */
export function watchProxy(app, { config }) {
  // Compared as fingerprints, so that the time it takes gives nothing away.
  const fingerprintOf = (key) => keyedHash(config, 'probe key', key);
  const expected = fingerprintOf(probeKey(config));
  let isWarningDue = !config.trustProxy;

  app.addHook('onRequest', (request, reply, done) => {
    const { headers } = request.raw;
    if (isWarningDue && (headers['x-forwarded-for'] ?? headers.forwarded)) {
      isWarningDue = false;
      request.log.warn(
        'a request came through a proxy, but TRUST_PROXY is not set, so everyone behind it shares one address and its limits',
      );
    }
    if (headers[PROBE_HEADER] && fingerprintOf(headers[PROBE_HEADER]) === expected) {
      reply.header(PROBE_HEADER, JSON.stringify(arrivalOf(request)));
    }
    done();
  });
}
