import { X509Certificate, createPrivateKey } from 'node:crypto';

import { z } from 'zod';

import {
  createListSchema,
  nonNegativeIntegerSchema,
  positiveIntegerSchema,
} from '../settingSchemas.js';

const ENCRYPTION_KEY_BYTES = 32;

/** Each service is configured by all of its settings, or disabled by none of them. */
const REQUIRED_SETTING_GROUPS = [
  [
    'APP_STORE_BUNDLE_ID',
    'APP_STORE_APP_APPLE_ID',
    'APP_STORE_PRODUCT_IDS',
    'APP_STORE_ISSUER_ID',
    'APP_STORE_KEY_ID',
    'APP_STORE_PRIVATE_KEY',
    'APP_STORE_ROOT_CERTIFICATES',
  ],
  [
    'GOOGLE_PLAY_PACKAGE_NAME',
    'GOOGLE_PLAY_PRODUCT_IDS',
    'GOOGLE_PLAY_CLIENT_EMAIL',
    'GOOGLE_PLAY_PRIVATE_KEY',
  ],
  ['DRIVE_CLIENT_ID', 'DRIVE_CLIENT_SECRET', 'DRIVE_REDIRECT_URL', 'DRIVE_ENCRYPTION_KEY'],
  ['MODEL_BASE_URL', 'MODEL_NAME'],
];

function isParsableBy(parse) {
  return (text) => {
    try {
      return Boolean(parse(text));
    } catch {
      return false;
    }
  };
}

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http or https URL' });

const privateKeySchema = z
  .string()
  // A key copied from a service account's JSON file has escaped line breaks.
  .transform((text) => text.replaceAll('\\n', '\n'))
  .refine(isParsableBy(createPrivateKey), 'must be a private key in PEM format');

const certificateSchema = z
  .string()
  .transform((text) => Buffer.from(text, 'base64'))
  .refine(
    isParsableBy((bytes) => new X509Certificate(bytes)),
    'must be a comma-separated list of base64-encoded certificates',
  );

const encryptionKeySchema = z
  .string()
  .transform((text) => Buffer.from(text, 'base64'))
  .refine(
    (key) => key.length === ENCRYPTION_KEY_BYTES,
    `must be the output of: openssl rand -base64 ${ENCRYPTION_KEY_BYTES}`,
  );

/** The premium part of the environment schema. Refine the result with `checkPremiumSettings`. */
export const premiumEnvironmentShape = {
  APP_STORE_BUNDLE_ID: z.string().optional(),
  APP_STORE_APP_APPLE_ID: positiveIntegerSchema.optional(),
  APP_STORE_PRODUCT_IDS: createListSchema().optional(),
  APP_STORE_ISSUER_ID: z.string().optional(),
  APP_STORE_KEY_ID: z.string().optional(),
  APP_STORE_PRIVATE_KEY: privateKeySchema.optional(),
  APP_STORE_ROOT_CERTIFICATES: createListSchema(certificateSchema).optional(),
  // Apple's verifier checks no signature in its other environments, Xcode and LocalTesting.
  APP_STORE_ENVIRONMENT: z.enum(['Production', 'Sandbox']).default('Production'),

  GOOGLE_PLAY_PACKAGE_NAME: z.string().optional(),
  GOOGLE_PLAY_PRODUCT_IDS: createListSchema().optional(),
  GOOGLE_PLAY_CLIENT_EMAIL: z.string().optional(),
  GOOGLE_PLAY_PRIVATE_KEY: privateKeySchema.optional(),

  DRIVE_CLIENT_ID: z.string().optional(),
  DRIVE_CLIENT_SECRET: z.string().optional(),
  DRIVE_REDIRECT_URL: httpUrlSchema.optional(),
  DRIVE_ENCRYPTION_KEY: encryptionKeySchema.optional(),
  DRIVE_RETURN_URLS: createListSchema(z.url()).default(['tuckreel://drive-sign-in']),
  DRIVE_TRANSFER_TIMEOUT_MS: positiveIntegerSchema.default(300_000),

  MODEL_BASE_URL: httpUrlSchema.optional(),
  MODEL_NAME: z.string().optional(),
  MODEL_API_KEY: z.string().optional(),
  MODEL_TIMEOUT_MS: positiveIntegerSchema.default(15_000),

  SERVICE_TIMEOUT_MS: positiveIntegerSchema.default(8000),
  RECEIPT_CACHE_TTL_SECONDS: nonNegativeIntegerSchema.default(60),
  PREMIUM_RATE_LIMIT_PER_MINUTE: positiveIntegerSchema.default(300),
  PURCHASE_RATE_LIMIT_PER_MINUTE: positiveIntegerSchema.default(60),
};

/** A zod `superRefine` callback that reports each partly configured service. */
export function checkPremiumSettings(config, context) {
  for (const names of REQUIRED_SETTING_GROUPS) {
    const presentName = names.find((name) => config[name] !== undefined);
    if (!presentName) continue;
    for (const name of names.filter((candidate) => config[candidate] === undefined)) {
      context.addIssue({
        code: 'custom',
        path: [name],
        message: `is required with ${presentName}`,
      });
    }
  }
}
