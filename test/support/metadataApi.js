import { buildApp } from '@tuckreel/backend/app.js';
import { loadConfig } from '@tuckreel/backend/config.js';
import { createHttpClient } from '@tuckreel/backend/metadata/httpClient.js';

import { startHttpServer } from './httpServer.js';

const BASE_ENVIRONMENT = {
  DATABASE_URL: 'postgres://unused',
  // Exceeds the test timeout, so that a lookup times out only in a test that sets this.
  METADATA_TIMEOUT_MS: '600000',
};

export const HTML_HEADERS = { 'content-type': 'text/html; charset=utf-8' };

export const renderPage = (title) =>
  `<html><head><meta property="og:title" content="${title}"></head><body>`;

export const sendPage = (response, title) =>
  response.writeHead(200, HTML_HEADERS).end(renderPage(title));

/**
 * Builds the API beside a loopback upstream server. Every host name resolves to that server, and
 * the guard allows its address and no other.
 */
export async function startMetadataApi({ handleRequest, environment, guardOptions }) {
  const upstream = await startHttpServer(handleRequest);
  const httpClient = createHttpClient({
    resolveHost: async () => [{ address: '127.0.0.1', family: 4 }],
    isAllowedAddress: (address) => address === '127.0.0.1',
    ...guardOptions,
  });
  const logLines = [];
  const app = buildApp({
    config: loadConfig({ ...BASE_ENVIRONMENT, ...environment }),
    sendRequest: httpClient.sendRequest,
    logStream: { write: (line) => logLines.push(line) },
  });
  const upstreamUrl = `http://videos.test:${upstream.port}`;

  return {
    app,
    upstream,
    upstreamUrl,
    logLines,
    postMetadata: (url = `${upstreamUrl}/clip`, options = {}) =>
      app.inject({ method: 'POST', url: '/metadata', payload: { url }, ...options }),
    close: () => Promise.all([app.close(), httpClient.close(), upstream.close()]),
  };
}
