import { startProcess } from '../childProcess.js';
import { postControl } from '../postControl.js';
import { createTestDatabase } from '../postgres.js';

// These differ from the defaults, so `npm run dev` can stay open during a run.
const PORTS = { app: 8471, api: 8472, fakes: 8473 };

export const APP_URL = `http://localhost:${PORTS.app}`;
export const API_URL = `http://localhost:${PORTS.api}`;

/** Starts `npm run dev` offline with an optimized build and a temporary database. */
export async function startDevStack() {
  const database = await createTestDatabase();
  const portArguments = Object.entries(PORTS).map(([name, port]) => `--${name}-port=${port}`);
  const launcher = startProcess(
    process.execPath,
    ['dev/start.js', '--offline', '--optimized', ...portArguments],
    {
      DATABASE_URL: database.databaseUrl,
    },
  );
  process.once('exit', () => launcher.signalProcess('SIGTERM'));

  async function stopDevStack() {
    launcher.signalProcess('SIGTERM');
    await launcher.result;
    await database.drop();
  }

  try {
    await launcher.waitForOutput(/Fakes +http/);
  } catch (error) {
    await stopDevStack();
    throw error;
  }
  return stopDevStack;
}

export function sendControlRequest(name, body) {
  return postControl(`http://localhost:${PORTS.fakes}`, name, body);
}
