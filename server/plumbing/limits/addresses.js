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

/** An IPv4 /24 or an IPv6 /48, all of which one person can easily come by. */
function blockOf(ip) {
  const bytes = networkOf(ip).split('.');
  return bytes.slice(0, bytes.length === 4 ? 3 : 6).join('.');
}

export const blockKey = (config, request) => keyedHash(config, 'block', blockOf(request.ip));

export const addressKey = (config, request) => keyedHash(config, 'address', networkOf(request.ip));
