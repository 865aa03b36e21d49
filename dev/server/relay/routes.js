import { Readable } from 'node:stream';

import { HttpError } from '@tuckreel/backend/errors.js';
import { metadataRequestSchema } from '@tuckreel/core/schemas/metadata.js';

/** Longer than the app's own 10-second limit, so that the app's timeout applies first. */
const RELAY_TIMEOUT_MS = 30_000;

export const RELAY_HEADERS = [
  'x-upstream-status',
  'x-upstream-content-type',
  'x-upstream-location',
];

/** Makes the requests that a phone makes directly and that CORS forbids in a browser. */
export async function relayRoutes(app, { sendRequest }) {
  const schema = { querystring: metadataRequestSchema };

  /** Ends the upstream request when the reply closes or the timeout elapses. */
  function sendUpstreamRequest(request, reply) {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), RELAY_TIMEOUT_MS);
    reply.raw.once('close', () => {
      clearTimeout(timer);
      controller.abort();
    });
    return sendRequest(request.query.url, { signal: controller.signal });
  }

  app.addHook('onSend', async (request, reply) => {
    // Upstream content must not run as a document on this origin.
    reply.header('content-security-policy', 'sandbox');
  });

  app.get('/relay/request', { schema }, async (request, reply) => {
    const response = await sendUpstreamRequest(request, reply).catch((error) => {
      throw new HttpError(502, 'upstream_unreachable', error.message);
    });
    reply.header('cache-control', 'no-store').header('x-upstream-status', response.status);
    if (response.contentType) reply.header('x-upstream-content-type', response.contentType);
    if (response.location) reply.header('x-upstream-location', response.location);
    return reply.type('application/octet-stream').send(Readable.from(response.body));
  });

  app.get('/relay/image', { schema }, async (request, reply) => {
    const response = await sendUpstreamRequest(request, reply).catch((error) => {
      throw new HttpError(404, 'not_found', error.message);
    });
    if (response.location) {
      const url = new URL(response.location, request.query.url);
      return reply.redirect(`/relay/image?${new URLSearchParams({ url })}`);
    }
    if (response.status !== 200) return reply.code(response.status).send();
    if (!response.contentType?.startsWith('image/')) return reply.code(415).send();

    // A signed URL can expire, and a cached copy would hide that from the app.
    const isSigned = new URL(request.query.url).search !== '';
    reply.header('cache-control', isSigned ? 'no-store' : 'max-age=3600');
    return reply.type(response.contentType).send(Readable.from(response.body));
  });
}
