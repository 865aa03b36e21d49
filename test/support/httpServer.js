import { startHttpListener } from '@tuckreel/dev/server/httpListener.js';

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
  const { server, port, setHandler, close } = await startHttpListener();
  setHandler((request, response) => {
    requests.push(request);
    handleRequest(request, response);
  });
  server.on('connection', () => (connectionCount += 1));

  return {
    url: `http://127.0.0.1:${port}`,
    port,
    requests,
    getConnectionCount: () => connectionCount,
    close,
  };
}
