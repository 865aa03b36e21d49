// The entry point of `npm run dev`. See docs/development.md.
import path from 'node:path';

import { ConfigError } from '@tuckreel/backend/config.js';

import { prepareDatabase } from './launcher/database.js';
import { getDatabaseUrl } from './launcher/databaseUrl.js';
import { PROJECT_DIRECTORY, spawnExpo } from './launcher/expo.js';
import { LaunchError } from './launcher/LaunchError.js';
import { assertPortsAreFree, getLanHost } from './launcher/network.js';
import { parseOptions } from './launcher/options.js';
import { startStaticServer } from './launcher/staticServer.js';
import { addStopListener } from './launcher/stopListener.js';
import { startDevServers } from './server/index.js';

const SHUTDOWN_TIMEOUT_MS = 10_000;

const runningServices = [];
let isStopping = false;

function trackService(service) {
  runningServices.push(service);
  return service;
}

/** Only the first call acts: one Ctrl-C arrives twice, from the terminal and from npm. */
async function shutDown(exitCode) {
  if (isStopping) return;
  isStopping = true;
  setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS);
  await Promise.all(runningServices.map((service) => service.stop()));
  process.exit(exitCode);
}

async function runExpo(args, options) {
  const exitCode = await trackService(spawnExpo(args, options)).exitCode;
  if (exitCode === 0) return;
  throw new LaunchError({
    cause: `"expo ${args[0]}" failed.`,
    fix: 'Correct the error that it printed above. If a package is missing, run npm ci.',
  });
}

function printAddresses({ appUrl, apiUrl, fakesUrl }) {
  console.log(`\n  App    ${appUrl}\n  API    ${apiUrl}\n  Fakes  ${fakesUrl}\n`);
}

async function launch({ isOffline, isOptimized, isLan, ports }) {
  const lanHost = isLan ? getLanHost() : undefined;
  const databaseUrl = getDatabaseUrl();
  await assertPortsAreFree(ports);
  await prepareDatabase(databaseUrl);

  // Directories are per port, so that two launchers do not overwrite each other's files.
  const stateDirectory = path.join(PROJECT_DIRECTORY, '.cache', `fakes-${ports.fakes}`);
  const servers = trackService(
    await startDevServers({ databaseUrl, isOffline, lanHost, ports, stateDirectory }),
  );
  const devSettings = { apiUrl: servers.apiUrl, fakesUrl: servers.fakesUrl, isOffline };

  if (isOptimized) {
    const directory = path.join(PROJECT_DIRECTORY, 'dist', String(ports.app));
    await runExpo(['export', '--platform', 'web', '--output-dir', directory], { isOffline });
    const host = servers.listenHost;
    trackService(await startStaticServer({ directory, host, port: ports.app, devSettings }));
    printAddresses(servers);
    return;
  }

  printAddresses(servers);
  await runExpo(['start', '--port', String(ports.app), isLan ? '--lan' : '--localhost'], {
    isOffline,
    environment: {
      EXPO_PUBLIC_DEV_SETTINGS: JSON.stringify(devSettings),
      REACT_NATIVE_PACKAGER_HOSTNAME: lanHost,
    },
  });
  // In a terminal Expo reads Ctrl-C as a key and exits, so no signal reaches this process.
  await shutDown(0);
}

addStopListener(() => shutDown(0));

try {
  await launch(parseOptions(process.argv.slice(2)));
} catch (error) {
  if (!isStopping) {
    const isExplained = error instanceof LaunchError || error instanceof ConfigError;
    console.error(isExplained ? `\n${error.message}\n` : error);
    await shutDown(1);
  }
}
