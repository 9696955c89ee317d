import { randomBytes } from 'node:crypto';
import http from 'node:http';
import https from 'node:https';
import { MINUTE, SECOND } from '#domain/basics/time.js';
import { PHOTO_LIMITS } from '#domain/listings/photos.js';
import { PROBE_HEADER, probeKey } from '../../plumbing/http/proxy.js';
import { secretIn } from '../../plumbing/secret.js';
import { fault, fine, note } from './findings.js';

// Reserved for documentation, so it is no real caller's.
const MADE_UP_CALLER = '192.0.2.1';

const HEADERS_THE_APP_READS = ['X-Server-Time', 'X-Request-Id'];

/** Gives the answer's head, with the server's account of the request as `arrival`, or the `error`. */
const probe = (url, key, { headers, body, patience = 15 * SECOND } = {}) =>
  new Promise((resolve) => {
    const request = (url.startsWith('https:') ? https : http).request(url, {
      method: body ? 'POST' : 'GET',
      headers: { ...headers, [PROBE_HEADER]: key },
      signal: AbortSignal.timeout(patience),
    });
    function answer({ statusCode: status, headers, socket }) {
      resolve({ status, headers, arrival: JSON.parse(headers[PROBE_HEADER] ?? 'null') });
      socket.destroy();
    }
    request.on('response', answer).on('upgrade', answer);
    request.on('error', (error) => resolve({ error }));
    request.end(body);
  });

function judgeAddress({ caller, peer, forwardedFor = MADE_UP_CALLER, isPeerTrusted }) {
  if (forwardedFor === MADE_UP_CALLER) {
    return fault("The server is not told callers' addresses; have the proxy set X-Forwarded-For.");
  }
  if (!isPeerTrusted) {
    return fault(`The server does not trust its proxy; add ${peer} to TRUST_PROXY and restart it.`);
  }
  return caller === MADE_UP_CALLER
    ? note('The server believed an address that this machine made up. Keep TRUST_PROXY to proxies.')
    : fine("The server sees each caller's own address.");
}

function judgeHeaders(headers) {
  const dropped = HEADERS_THE_APP_READS.filter((name) => !headers[name.toLowerCase()]);
  return dropped.length > 0
    ? fault(`Answers lack ${dropped.join(' and ')}; have the proxy pass every header on.`)
    : fine(`Answers keep ${HEADERS_THE_APP_READS.join(' and ')}.`);
}

async function tryUpgrade(publicUrl, key) {
  const headers = {
    connection: 'upgrade',
    upgrade: 'websocket',
    'sec-websocket-version': 13,
    'sec-websocket-key': randomBytes(16).toString('base64'),
  };
  const { arrival } = await probe(`${publicUrl}/live`, key, { headers });
  return arrival?.isUpgrade
    ? fine('WebSocket upgrades reach the server.')
    : fault('WebSockets do not get through; have the proxy pass Upgrade and Connection on.');
}

/** Nobody is signed in, so the server stores none of it. */
async function tryLargeBody(publicUrl, key) {
  const megabytes = PHOTO_LIMITS.uploadMegabytes;
  const body = Buffer.alloc(megabytes * 2 ** 20 + 1024);
  const { arrival } = await probe(`${publicUrl}/uploads`, key, { body, patience: 2 * MINUTE });
  return arrival
    ? fine(`An upload of ${megabytes} MB reaches the server.`)
    : fault(`Large photos do not get through; have the proxy allow bodies of ${megabytes + 1} MB.`);
}

export async function checkProxy({ publicUrl, secret, dataDir }) {
  if (!publicUrl) return [note('Set PUBLIC_URL to have the proxy checked.')];
  const key = probeKey({ secret: secret ?? (await secretIn(dataDir)) ?? '' });
  const { error, status, headers, arrival } = await probe(`${publicUrl}/health`, key, {
    headers: { 'x-forwarded-for': MADE_UP_CALLER },
  });
  if (error) {
    return [
      fault(
        `${publicUrl} could not be reached (${error.code}); check PUBLIC_URL, the proxy and its certificate.`,
      ),
    ];
  }
  if (!arrival) {
    return [
      fault(
        `${publicUrl} answered ${status}, but not from this installation; start the server, and point the proxy at it.`,
      ),
    ];
  }
  return [
    status === 200
      ? fine(`${publicUrl} leads to this installation.`)
      : fault(`${publicUrl}/health answered ${status}; the server's log says why.`),
    judgeAddress(arrival),
    judgeHeaders(headers),
    await tryUpgrade(publicUrl, key),
    await tryLargeBody(publicUrl, key),
  ];
}
