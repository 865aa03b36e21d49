import dns from 'node:dns/promises';
import { isIP } from 'node:net';

import { buildConnector } from 'undici';

import { isPublicAddress } from './publicAddress.js';

const FIRST_USER_PORT = 1024;
const WEB_PORTS = [80, 443];

/** Other system ports belong to mail, SSH and the like. `port` is empty for a scheme's default. */
function isAllowedPort(port) {
  return !port || Number(port) >= FIRST_USER_PORT || WEB_PORTS.includes(Number(port));
}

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
    if (!isAllowedPort(options.port)) {
      return callback(new Error(`Port ${options.port} is not a web port.`), null);
    }
    // Node does not call `lookup` for an IP literal.
    if (isIP(options.hostname) && !isAllowedAddress(options.hostname)) {
      return callback(new PrivateAddressError(), null);
    }
    return connect(options, callback);
  };
}
