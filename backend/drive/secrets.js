import {
  createCipheriv,
  createDecipheriv,
  createHash,
  createHmac,
  hkdfSync,
  randomBytes,
} from 'node:crypto';

import { createSignInRequiredError } from '../premium/errors.js';

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTES = 32;
const IV_BYTES = 12;
const AUTH_TAG_BYTES = 16;
const TOKEN_BYTES = 32;

export function generateToken() {
  return randomBytes(TOKEN_BYTES).toString('base64url');
}

export function hashToken(token) {
  return createHash('sha256').update(token).digest();
}

/** The PKCE S256 transformation. */
export function computeCodeChallenge(codeVerifier) {
  return hashToken(codeVerifier).toString('base64url');
}

/** Encrypts JSON values for the database, as IV, ciphertext and authentication tag. */
export function createSecretCipher(masterKey) {
  const deriveKey = (purpose) => Buffer.from(hkdfSync('sha256', masterKey, '', purpose, KEY_BYTES));
  const encryptionKey = deriveKey('secret-encryption');
  const emailHashKey = deriveKey('email-hash');

  return {
    encryptValue(value) {
      const iv = randomBytes(IV_BYTES);
      const cipher = createCipheriv(ALGORITHM, encryptionKey, iv);
      const ciphertext = Buffer.concat([cipher.update(JSON.stringify(value)), cipher.final()]);
      return Buffer.concat([iv, ciphertext, cipher.getAuthTag()]);
    },

    /** Throws 401 for a value encrypted with another key, since only a new sign-in replaces it. */
    decryptValue(bytes) {
      const decipher = createDecipheriv(ALGORITHM, encryptionKey, bytes.subarray(0, IV_BYTES));
      decipher.setAuthTag(bytes.subarray(-AUTH_TAG_BYTES));
      const ciphertext = bytes.subarray(IV_BYTES, -AUTH_TAG_BYTES);
      try {
        return JSON.parse(Buffer.concat([decipher.update(ciphertext), decipher.final()]));
      } catch {
        throw createSignInRequiredError();
      }
    },

    hashEmail(email) {
      return createHmac('sha256', emailHashKey).update(email.toLowerCase()).digest('hex');
    },
  };
}
