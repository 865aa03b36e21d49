import dns from 'node:dns/promises';
import { isIP } from 'node:net';

import { buildConnector } from 'undici';

import { isPublicAddress } from './publicAddress.js';

export class PrivateAddressError extends Error {
  name = 'PrivateAddressError';
  /** Makes `fetchMetadata` stop instead of trying its next source. */
  isFatal = true;

  constructor() {
    super('The host is not on the public internet.');
  }
}

/**
 * Returns an undici connector that opens sockets to allowed addresses only. The check runs inside
 * the socket's own DNS lookup, so a host cannot change its address between check and connection.
 *
 * @param {object} [options]
 * @param {(hostname: string) => Promise<{ address: string, family: 4 | 6 }[]>} [options.resolveHost]
 * @param {(address: string) => boolean} [options.isAllowedAddress]
 */
export function createGuardedConnector({
  resolveHost = (hostname) => dns.lookup(hostname, { all: true }),
  isAllowedAddress = isPublicAddress,
} = {}) {
  async function resolveAllowedAddresses(hostname) {
    const records = await resolveHost(hostname);
    if (!records.every(({ address }) => isAllowedAddress(address))) throw new PrivateAddressError();
    return records;
  }

  const connect = buildConnector({
    // With this option, Node expects `lookup` to return every address of the host.
    autoSelectFamily: true,
    lookup(hostname, options, callback) {
      resolveAllowedAddresses(hostname).then((records) => callback(null, records), callback);
    },
  });

  return function connectToAllowedAddress(options, callback) {
    // Node does not call `lookup` for an IP literal.
    if (isIP(options.hostname) && !isAllowedAddress(options.hostname)) {
      return callback(new PrivateAddressError(), null);
    }
    return connect(options, callback);
  };
}
