import { metadataRequestSchema, metadataResponseSchema } from '@tuckreel/core/schemas/metadata.js';

import { createMetadataService } from './metadataService.js';

const MAX_BODY_BYTES = 32 * 1024;

/** `POST /metadata`. The route is public, and it does not use the database. */
export async function metadataRoutes(app, { config, sendRequest }) {
  const service = createMetadataService({
    sendRequest,
    timeoutMs: config.METADATA_TIMEOUT_MS,
    cacheTtlMs: config.METADATA_CACHE_TTL_SECONDS * 1000,
  });

  app.post(
    '/metadata',
    {
      bodyLimit: MAX_BODY_BYTES,
      config: { rateLimit: { max: config.METADATA_RATE_LIMIT_PER_MINUTE, timeWindow: '1 minute' } },
      schema: { body: metadataRequestSchema, response: { 200: metadataResponseSchema } },
    },
    (request) => service.getMetadata(request.body.url),
  );
}
