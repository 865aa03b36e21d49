import { once } from 'node:events';
import { createServer } from 'node:http';

/**
 * Binds a port before its request handler exists, for apps that are built with their own URL.
 * Port 0 selects a free port. Requests get 503 until `setHandler` is called.
 */
export async function startHttpListener({ host = '127.0.0.1', port = 0 } = {}) {
  let handleRequest = (request, response) => response.writeHead(503).end();
  const server = createServer((request, response) => handleRequest(request, response));
  // Closing an idle connection can race with a client that is about to reuse it.
  server.keepAliveTimeout = 0;
  await once(server.listen(port, host), 'listening');

  return {
    server,
    port: server.address().port,
    /** @param {import('node:http').RequestListener} handler */
    setHandler(handler) {
      handleRequest = handler;
    },
    /** Destroys open connections, because a held response never ends by itself. */
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
