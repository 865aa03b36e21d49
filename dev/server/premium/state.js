import { generateKeyPairSync } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { generateCertificateChain } from './certificateChain.js';

function generatePrivateKey(type, options) {
  return generateKeyPairSync(type, options).privateKey.export({ type: 'pkcs8', format: 'pem' });
}

async function createInitialData() {
  return {
    certificateChain: await generateCertificateChain(),
    appStoreApiKey: generatePrivateKey('ec', { namedCurve: 'P-256' }),
    serviceAccountKey: generatePrivateKey('rsa', { modulusLength: 2048 }),
    /** `{ store, id, token, state, appId, productId, isAcknowledged }` */
    purchases: [],
    /** `{ email, scope, refreshToken, accessToken }` */
    grants: [],
    /** `{ email, isFull, isRateLimited, files }` */
    accounts: [],
  };
}

/** Opens the fakes' state in `directory`, so that it survives a restart as the database does. */
export async function openState(directory) {
  const statePath = join(directory, 'state.json');
  mkdirSync(join(directory, 'files'), { recursive: true });
  const data = existsSync(statePath)
    ? JSON.parse(readFileSync(statePath, 'utf8'))
    : await createInitialData();

  function save() {
    writeFileSync(`${statePath}.tmp`, JSON.stringify(data));
    renameSync(`${statePath}.tmp`, statePath);
  }

  function getAccount(email) {
    let account = data.accounts.find((candidate) => candidate.email === email);
    if (!account) {
      account = { email, isFull: false, isRateLimited: false, files: [] };
      data.accounts.push(account);
    }
    return account;
  }

  save();
  return { data, save, getAccount, getContentPath: (fileId) => join(directory, 'files', fileId) };
}
