import { toBase64url } from '@exodus/bytes/base64.js';
import * as Crypto from 'expo-crypto';

const CODE_VERIFIER_BYTES = 32;

export const crypto = {
  generateId: () => Crypto.randomUUID(),

  /** Returns an RFC 7636 code verifier with its S256 challenge. */
  async generatePkcePair() {
    const codeVerifier = toBase64url(Crypto.getRandomValues(new Uint8Array(CODE_VERIFIER_BYTES)));
    const digest = await Crypto.digest(
      Crypto.CryptoDigestAlgorithm.SHA256,
      new TextEncoder().encode(codeVerifier),
    );
    return { codeVerifier, codeChallenge: toBase64url(new Uint8Array(digest)) };
  },
};
