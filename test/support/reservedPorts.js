import { assertPortsAreFree } from '@tuckreel/dev/launcher/network.js';
import { startHttpListener } from '@tuckreel/dev/server/httpListener.js';

// Below the ephemeral range, from which the system assigns port 0 and outgoing connections.
const MIN_PORT = 20_000;
const MAX_PORT = 21_000;
const BLOCK_SIZE = 10;

/**
 * Reserves an unbound port for each of `names`, for a child process that cannot use port 0. The
 * first port of a block stays bound until `release`, as a lock against concurrent test runs.
 *
 * @returns {Promise<{ ports: Record<string, number>, release: () => Promise<void> }>}
 */
export async function reservePorts(names) {
  for (let lockPort = MIN_PORT; lockPort < MAX_PORT; lockPort += BLOCK_SIZE) {
    const ports = Object.fromEntries(names.map((name, index) => [name, lockPort + 1 + index]));
    let lock;
    try {
      lock = await startHttpListener({ port: lockPort });
      await assertPortsAreFree(ports);
      return { ports, release: lock.close };
    } catch {
      await lock?.close();
    }
  }
  throw new Error(`No block of ports from ${MIN_PORT} to ${MAX_PORT} is free.`);
}
