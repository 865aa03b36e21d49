import { z } from 'zod';

import { checkPremiumSettings, premiumEnvironmentShape } from './premium/config.js';
import {
  createListSchema,
  nonNegativeIntegerSchema,
  positiveIntegerSchema,
} from './settingSchemas.js';

const addressRangeSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'must be a comma-separated list of IP addresses or CIDR ranges',
});

const serverEnvironmentShape = {
  DATABASE_URL: z
    .string({ error: 'is required, for example postgres://user:password@host:5432/tuckreel' })
    .regex(/^postgres(ql)?:\/\//, { error: 'must start with postgres:// or postgresql://' }),
  HOST: z.string().default('0.0.0.0'),
  PORT: nonNegativeIntegerSchema.max(65_535).default(3000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  TRUST_PROXY: createListSchema(addressRangeSchema).optional(),
  METADATA_RATE_LIMIT_PER_MINUTE: positiveIntegerSchema.default(600),
  // Below the app's 6-second request timeout, so that the app receives a partial result.
  METADATA_TIMEOUT_MS: positiveIntegerSchema.default(5000),
  METADATA_CACHE_TTL_SECONDS: nonNegativeIntegerSchema.default(300),
};

const environmentSchema = z
  .object({ ...serverEnvironmentShape, ...premiumEnvironmentShape })
  .superRefine(checkPremiumSettings);

export class ConfigError extends Error {}

/**
 * Validates the environment and applies defaults. A blank variable counts as unset.
 *
 * @param {Record<string, string | undefined>} environment
 * @returns {object} The settings, keyed by variable name.
 * @throws {ConfigError} Names every invalid variable, without its value.
 */
export function loadConfig(environment) {
  const entries = Object.entries(environment)
    .map(([name, value]) => [name, String(value ?? '').trim()])
    .filter(([, value]) => value !== '');
  const result = environmentSchema.safeParse(Object.fromEntries(entries));
  if (result.success) return result.data;

  const lines = result.error.issues.map((issue) => `  ${issue.path[0]}: ${issue.message}`);
  throw new ConfigError(['Invalid configuration:', ...lines].join('\n'));
}
