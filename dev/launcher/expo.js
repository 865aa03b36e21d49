import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const PROJECT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  // Without this, Expo downloads its debugger and advertises itself on the local network.
  EXPO_UNSTABLE_HEADLESS: '1',
};

function getExpoCliPath() {
  const require = createRequire(import.meta.url);
  const manifestPath = require.resolve('expo/package.json');
  return path.join(path.dirname(manifestPath), require(manifestPath).bin.expo);
}

/**
 * Runs the Expo CLI in the dev project. It is spawned directly, because a shell or npx in between
 * would not forward the signal that stops it.
 *
 * @returns {{ exitCode: Promise<number | null>, stop: () => Promise<void> }}
 */
export function spawnExpo(args, { isOffline, environment }) {
  const child = spawn(process.execPath, [getExpoCliPath(), ...args], {
    cwd: PROJECT_DIRECTORY,
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      ...(isOffline && OFFLINE_ENVIRONMENT),
      ...environment,
    },
  });
  // Covers an exit of the launcher that does not wait for `stop`, such as an uncaught error.
  process.once('exit', () => child.kill('SIGKILL'));

  const exitCode = once(child, 'exit').then(([code]) => code);
  return {
    exitCode,
    async stop() {
      child.kill('SIGTERM');
      await exitCode;
    },
  };
}
