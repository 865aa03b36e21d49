import { buildApp } from './app.js';
import { loadConfig } from './config.js';
import { runMigrations } from './database/migrate.js';
import { createPool } from './database/pool.js';
import { createHttpClient } from './metadata/httpClient.js';
import { createPremiumClients } from './premium/clients.js';
import { addShutdownHandler } from './shutdown.js';

async function startServer() {
  const config = loadConfig(process.env);
  await runMigrations({ databaseUrl: config.DATABASE_URL }).catch((error) => {
    throw new Error(`Cannot migrate the database at DATABASE_URL: ${error.message || error.code}`);
  });

  const pool = createPool({ databaseUrl: config.DATABASE_URL });
  const httpClient = createHttpClient();
  const app = buildApp({
    config,
    pool,
    sendRequest: httpClient.sendRequest,
    ...createPremiumClients(config),
  });

  addShutdownHandler(app.log, async () => {
    await app.close();
    await Promise.all([httpClient.close(), pool.end()]);
  });
  await app.listen({ host: config.HOST, port: config.PORT });
}

try {
  await startServer();
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
