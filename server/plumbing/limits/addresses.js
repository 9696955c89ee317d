import ipaddr from 'ipaddr.js';
import { keyedHash } from '../secret.js';

/** A subscriber is given a whole IPv6 /64, so all of it is one address. */
export function networkOf(ip) {
  // Some proxies add the caller's port, which changes with each connection.
  const host = String(ip).replace(/^\[(.+)\](?::\d+)?$|^([\d.]+):\d+$/, '$1$2');
  if (!ipaddr.isValid(host)) return 'unknown';
  const address = ipaddr.process(host);
  const bytes = address.toByteArray();
  // A NAT64 gateway shows every IPv4 caller inside one /64, with their own address at its end.
  return (address.range() === 'rfc6052' ? bytes.slice(-4) : bytes.slice(0, 8)).join('.');
}

export const addressKey = (config, request) => keyedHash(config, 'address', networkOf(request.ip));
