import { generateKeyPairSync } from 'node:crypto';

import { loadConfig } from '../config.js';
import { createPremiumClients } from './clients.js';

const loadSettings = (settings) =>
  loadConfig({ DATABASE_URL: 'postgres://localhost/a', ...settings });

test('creates no client by default', () => {
  expect(createPremiumClients(loadSettings({}))).toEqual({ storeClients: {} });
});

test('names the missing settings of a partly configured service', () => {
  expect(() => loadSettings({ MODEL_NAME: 'tagger' })).toThrow(
    'MODEL_BASE_URL: is required with MODEL_NAME',
  );
});

test.each([
  ['APP_STORE_ENVIRONMENT', 'Xcode'],
  ['APP_STORE_ENVIRONMENT', 'LocalTesting'],
  ['APP_STORE_PRIVATE_KEY', './AuthKey.p8'],
  ['APP_STORE_ROOT_CERTIFICATES', './AppleRootCA-G3.cer'],
  ['DRIVE_ENCRYPTION_KEY', 'changeme'],
  ['MODEL_BASE_URL', 'localhost:11434'],
])('rejects %s=%s', (name, value) => {
  expect(() => loadSettings({ [name]: value })).toThrow(`${name}: `);
});

test('reads a private key with escaped line breaks', () => {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const pem = privateKey.export({ type: 'pkcs8', format: 'pem' });
  const config = loadSettings({
    GOOGLE_PLAY_PACKAGE_NAME: 'test.example.app',
    GOOGLE_PLAY_PRODUCT_IDS: 'monthly',
    GOOGLE_PLAY_CLIENT_EMAIL: 'verifier@example.test',
    GOOGLE_PLAY_PRIVATE_KEY: pem.replaceAll('\n', '\\n'),
  });
  expect(config.GOOGLE_PLAY_PRIVATE_KEY).toBe(pem);
});
