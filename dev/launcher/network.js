import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

import { LaunchError } from './LaunchError.js';

/** Rejects with the system's error if `port` cannot be bound on `host`. */
async function probePort(port, host) {
  const server = createServer().listen(port, host);
  await once(server, 'listening');
  await once(server.close(), 'close');
}

/** @param {Record<string, number>} ports Keyed by the NAME of the `--NAME-port` option. */
export async function assertPortsAreFree(ports) {
  for (const [name, port] of Object.entries(ports)) {
    const option = `npm run dev -- --${name}-port N`;
    // A browser may resolve localhost to either address. Errors about a missing IPv6 are ignored.
    for (const host of ['127.0.0.1', '::1']) {
      await probePort(port, host).catch(({ code }) => {
        if (code === 'EADDRINUSE') {
          throw new LaunchError({
            cause: `Port ${port} is already in use.`,
            fix: `Stop the program that uses it (lsof -i :${port}), or choose another: ${option}`,
          });
        }
        if (code === 'EACCES') {
          throw new LaunchError({
            cause: `This user may not listen on port ${port}.`,
            fix: `Choose a port above 1023: ${option}`,
          });
        }
      });
    }
  }
}

/** Returns the address at which a phone on the same network reaches this machine. */
export function getLanHost() {
  const host =
    process.env.REACT_NATIVE_PACKAGER_HOSTNAME ||
    Object.values(networkInterfaces())
      .flat()
      .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
  if (host) return host;
  throw new LaunchError({
    cause: '--lan needs a network address, and this machine has none.',
    fix: "Join the phone's network, or leave out --lan.",
  });
}
