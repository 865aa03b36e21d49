import { once } from 'node:events';
import { createServer } from 'node:http';

/**
 * Starts an HTTP server on a free loopback port.
 *
 * @param {import('node:http').RequestListener} handleRequest
 * @returns {Promise<{ url: string, port: number, requests: import('node:http').IncomingMessage[],
 *   getConnectionCount: () => number, close: () => Promise<void> }>}
 */
export async function startHttpServer(handleRequest) {
  const requests = [];
  let connectionCount = 0;
  const server = createServer((request, response) => {
    requests.push(request);
    handleRequest(request, response);
  });
  server.on('connection', () => (connectionCount += 1));
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const { port } = server.address();
  return {
    url: `http://127.0.0.1:${port}`,
    port,
    requests,
    getConnectionCount: () => connectionCount,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
