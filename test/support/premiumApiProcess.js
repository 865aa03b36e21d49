// Runs the API in its own process against the fakes at FAKES_URL, and sends its URL to the parent.
import { buildApp } from '@tuckreel/backend/app.js';
import { loadConfig } from '@tuckreel/backend/config.js';
import { createPool } from '@tuckreel/backend/database/pool.js';
import { createPremiumClients } from '@tuckreel/backend/premium/clients.js';
import { createFakesTransport } from '@tuckreel/dev/server/premium/transport.js';

const MEMORY_SAMPLE_INTERVAL_MS = 5;

const config = loadConfig(process.env);
const app = buildApp({
  config,
  pool: createPool({ databaseUrl: config.DATABASE_URL }),
  ...createPremiumClients(config, createFakesTransport(process.env.FAKES_URL)),
});

// Sampled, because on Linux `resourceUsage().maxRSS` starts at the parent process's memory size.
let peakRssBytes = 0;
setInterval(() => {
  peakRssBytes = Math.max(peakRssBytes, process.memoryUsage.rss());
}, MEMORY_SAMPLE_INTERVAL_MS);

process.on('disconnect', () => process.exit());
process.on('message', () => process.send(peakRssBytes));
process.send(await app.listen({ host: '127.0.0.1', port: 0 }));
