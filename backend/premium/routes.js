import { backupRoutes } from '../backups/routes.js';
import { driveRoutes } from '../drive/routes.js';
import { createSecretCipher } from '../drive/secrets.js';
import { createSessionRepository } from '../drive/sessionRepository.js';
import { createSignInRepository } from '../drive/signInRepository.js';
import { createReceiptService } from '../receipts/receiptService.js';
import { suggestionRoutes } from '../suggestions/routes.js';
import { createAuthorizationHooks } from './authorization.js';

const MAX_BODY_BYTES = 128 * 1024;

/** Registers the suggestion, drive and backup routes. Clients come from `createPremiumClients`. */
export async function premiumRoutes(
  app,
  { config, pool, storeClients = {}, driveClient, modelClient },
) {
  const cipher = driveClient && createSecretCipher(config.DRIVE_ENCRYPTION_KEY);
  const signIns = createSignInRepository({ pool, cipher });
  const sessions = createSessionRepository({ pool, cipher });
  const receipts = createReceiptService({
    storeClients,
    cacheTtlMs: config.RECEIPT_CACHE_TTL_SECONDS * 1000,
  });
  const hooks = createAuthorizationHooks(app, { config, driveClient, receipts, sessions });

  // Checks run in `preParsing`: after every `onRequest` plugin, and before the body is read.
  // This one limits each client address, because even an invalid receipt costs a store request.
  app.addHook(
    'preParsing',
    app.rateLimit({ max: config.PREMIUM_RATE_LIMIT_PER_MINUTE, timeWindow: '1 minute' }),
  );
  app.addHook('preParsing', async (request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  app.addHook('onRoute', (route) => {
    route.bodyLimit = MAX_BODY_BYTES;
  });

  app.register(suggestionRoutes, { hooks, modelClient });
  app.register(driveRoutes, { config, hooks, driveClient, signIns, sessions });
  app.register(backupRoutes, { hooks, driveClient });
}
