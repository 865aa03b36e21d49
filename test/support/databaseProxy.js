import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import pg from 'pg';

/**
 * Starts a loopback TCP proxy to a database, so that a test can interrupt its own connections.
 * `setMode` takes 'forward', 'disconnect' (closes every connection) or 'discard' (drops all data).
 */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set();
  let mode = 'forward';

  function forwardData(source, destination) {
    sockets.add(source);
    source.on('data', (chunk) => mode === 'forward' && destination.write(chunk));
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.end();
    });
  }

  function setMode(nextMode) {
    mode = nextMode;
    if (mode === 'disconnect') sockets.forEach((socket) => socket.destroy());
  }

  const server = createServer((clientSocket) => {
    if (mode === 'disconnect') return clientSocket.destroy();
    const databaseSocket = connect(target);
    forwardData(clientSocket, databaseSocket);
    forwardData(databaseSocket, clientSocket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${server.address().port}`;
  proxyUrl.searchParams.delete('host');
  return {
    databaseUrl: proxyUrl.href,
    setMode,
    async close() {
      setMode('disconnect');
      await once(server.close(), 'close');
    },
  };
}
