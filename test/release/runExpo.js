import { execFile } from 'node:child_process';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** Runs the Expo CLI offline in the directory of `workspace`, and returns its standard output. */
export async function runExpo(workspace, commandArguments) {
  const { stdout } = await promisify(execFile)('npx', ['expo', ...commandArguments], {
    cwd: path.join(ROOT_DIRECTORY, workspace),
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return stdout;
}
