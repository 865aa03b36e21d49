import { parseArgs } from 'node:util';

import { LaunchError } from './LaunchError.js';

const USAGE =
  'npm run dev -- [--offline] [--optimized] [--lan] [--app-port N] [--api-port N] [--fakes-port N]';

const OPTIONS = {
  offline: { type: 'boolean', default: false },
  optimized: { type: 'boolean', default: false },
  lan: { type: 'boolean', default: false },
  'app-port': { type: 'string', default: '8081' },
  'api-port': { type: 'string', default: '3000' },
  'fakes-port': { type: 'string', default: '3001' },
};

function parsePort(values, name) {
  const port = Number(values[name]);
  if (Number.isInteger(port) && port >= 1 && port <= 65_535) return port;
  throw new Error(`--${name} must be an integer from 1 to 65535, not "${values[name]}".`);
}

export function parseOptions(args) {
  try {
    const { values } = parseArgs({ args, options: OPTIONS });
    const ports = {
      app: parsePort(values, 'app-port'),
      api: parsePort(values, 'api-port'),
      fakes: parsePort(values, 'fakes-port'),
    };
    if (new Set(Object.values(ports)).size < 3) {
      throw new Error('--app-port, --api-port and --fakes-port must differ.');
    }
    return { isOffline: values.offline, isOptimized: values.optimized, isLan: values.lan, ports };
  } catch (error) {
    throw new LaunchError({ cause: error.message, fix: USAGE });
  }
}
