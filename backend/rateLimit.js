import ipaddr from 'ipaddr.js';

import { HttpError } from './errors.js';

const IPV6_NETWORK_PART_COUNT = 4;

/** An IPv6 subscriber controls a whole /64 network, so that network shares one counter. */
function getClientKey({ ip }) {
  if (!ipaddr.IPv6.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  if (address.kind() === 'ipv4') return address.toString();
  return address.parts.slice(0, IPV6_NETWORK_PART_COUNT).join(':');
}

/** Options for @fastify/rate-limit. Each route sets its own limit in `config.rateLimit`. */
export const rateLimitOptions = {
  global: false,
  keyGenerator: getClientKey,
  errorResponseBuilder: (request, { after }) =>
    new HttpError(429, 'rate_limited', `Rate limit exceeded. Retry in ${after}.`),
};
