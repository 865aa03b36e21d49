import rateLimit from '@fastify/rate-limit';
import Fastify, { LogController } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';

import { handleError, handleNotFound } from './errorHandler.js';
import { healthRoutes } from './health.js';
import { createLoggerOptions, logResponse } from './logging.js';
import { metadataRoutes } from './metadata/routes.js';
import { premiumRoutes } from './premium/routes.js';
import { rateLimitOptions } from './rateLimit.js';
import { drainConnectionsOnClose } from './shutdown.js';

/** Time allowed to receive a request, sized for a backup upload on a slow connection. */
const REQUEST_TIMEOUT_MS = 300_000;

/**
 * Builds the API without listening. The caller owns, and closes, everything that it passes in.
 *
 * @param {object} dependencies Includes the result of `createPremiumClients`.
 * @param {object} dependencies.config From `loadConfig`.
 * @param {object} dependencies.pool From `createPool`.
 * @param {Function} dependencies.sendRequest From `createHttpClient`.
 * @param {{ write(line: string): void }} [dependencies.logStream] Defaults to standard output.
 * @returns {import('fastify').FastifyInstance}
 */
export function buildApp({ config, pool, sendRequest, logStream, ...premiumClients }) {
  const app = Fastify({
    logger: createLoggerOptions({ level: config.LOG_LEVEL, stream: logStream }),
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: handleError,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // Fastify's own 503 would not have this API's error format.
    return503OnClosing: false,
    trustProxy: config.TRUST_PROXY,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleNotFound);
  app.addHook('onResponse', logResponse);
  drainConnectionsOnClose(app);

  app.register(rateLimit, rateLimitOptions);
  app.register(healthRoutes, { pool });
  app.register(metadataRoutes, { config, sendRequest });
  app.register(premiumRoutes, { config, pool, ...premiumClients });
  return app;
}
