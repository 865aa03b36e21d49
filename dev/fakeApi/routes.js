import { createHash, randomUUID } from 'node:crypto';

import {
  receiptSchema,
  sessionRequestSchema,
  signInRequestSchema,
} from '@tuckreel/core/schemas/drive.js';
import { metadataRequestSchema } from '@tuckreel/core/schemas/metadata.js';
import { suggestionRequestSchema } from '@tuckreel/core/schemas/suggestions.js';

import { deriveSuggestions } from '../server/premium/deriveSuggestions.js';
import { TEST_LOGIN } from '../server/premium/testLogin.js';
import { createBackupStore } from './backupStore.js';
import { createApiError, parseRequest } from './errors.js';

const EMPTY_METADATA = { title: null, thumbnailUrl: null, authorName: null, resolvedUrl: null };

const hashText = (text) => createHash('sha256').update(text).digest('base64url');

/** Returns the synchronous route handlers, and the controls that seed their state. */
export function createFakeRoutes() {
  const metadataByUrl = new Map();
  const expiredReceiptTokens = new Set();
  const signInsByUrl = new Map();
  const signInsByCode = new Map();
  const sessionsByToken = new Map();
  const backupStoresByEmail = new Map();
  let seededSuggestions = null;

  function requirePremium(receipt) {
    if (!receipt || expiredReceiptTokens.has(receipt.token)) {
      throw createApiError('premium_required');
    }
  }

  function requireSession(sessionToken) {
    if (!sessionsByToken.has(sessionToken)) throw createApiError('sign_in_required');
    return sessionsByToken.get(sessionToken);
  }

  function getBackupStore(email) {
    if (!backupStoresByEmail.has(email)) backupStoresByEmail.set(email, createBackupStore());
    return backupStoresByEmail.get(email);
  }

  const handlers = {
    fetchMetadata(url) {
      parseRequest(metadataRequestSchema, { url });
      const { errorCode, ...metadata } = metadataByUrl.get(url) ?? {};
      if (errorCode) throw createApiError(errorCode);
      return { ...EMPTY_METADATA, ...metadata };
    },

    suggestTags(video, { receipt } = {}) {
      requirePremium(receipt);
      const request = parseRequest(suggestionRequestSchema, video);
      return { ...deriveSuggestions(request), ...seededSuggestions };
    },

    startDriveSignIn(body, { receipt } = {}) {
      requirePremium(receipt);
      const authorizationUrl = `https://accounts.example.test/authorize?state=${randomUUID()}`;
      signInsByUrl.set(authorizationUrl, { ...parseRequest(signInRequestSchema, body), receipt });
      return { authorizationUrl };
    },

    completeDriveSignIn(body) {
      const { code, codeVerifier } = parseRequest(sessionRequestSchema, body);
      const signIn = signInsByCode.get(code);
      if (signIn?.codeChallenge !== hashText(codeVerifier))
        throw createApiError('sign_in_required');
      signInsByCode.delete(code);

      const sessionToken = randomUUID();
      sessionsByToken.set(sessionToken, { email: signIn.email, receipt: signIn.receipt });
      return { sessionToken, accountEmailHash: hashText(signIn.email) };
    },

    renewSessionReceipt(receipt, { sessionToken }) {
      const session = requireSession(sessionToken);
      requirePremium(parseRequest(receiptSchema, receipt));
      session.receipt = receipt;
    },

    deleteSession({ sessionToken }) {
      sessionsByToken.delete(sessionToken);
    },

    listBackups({ sessionToken }) {
      return getBackupStore(requireSession(sessionToken).email).listBackups();
    },

    uploadBackup(jsonText, { sessionToken }) {
      const session = requireSession(sessionToken);
      requirePremium(session.receipt);
      return getBackupStore(session.email).saveBackup(jsonText);
    },

    downloadBackup(id, { sessionToken, onProgress }) {
      const { text } = getBackupStore(requireSession(sessionToken).email).getBackup(id);
      onProgress?.(1);
      return text;
    },
  };

  const controls = {
    /** Omitted fields are null, as are all the fields of a URL that was never seeded. */
    setMetadata(url, metadata) {
      metadataByUrl.set(url, metadata);
    },

    setMetadataError(url, errorCode) {
      metadataByUrl.set(url, { errorCode });
    },

    /** Overrides fields of the derived `{ suggestions, language, contentType }`; null resets. */
    setSuggestions(response) {
      seededSuggestions = response;
    },

    /** Every receipt is entitled until it is passed here. */
    expireReceipt({ token }) {
      expiredReceiptTokens.add(token);
    },

    /** Simulates the consent page. Returns the URL on which the browser ends. */
    submitConsent(authorizationUrl, { email = TEST_LOGIN.email, error } = {}) {
      const signIn = signInsByUrl.get(authorizationUrl);
      signInsByUrl.delete(authorizationUrl);
      if (error) return `${signIn.returnUrl}?error=${error}`;

      const code = randomUUID();
      signInsByCode.set(code, { ...signIn, email });
      return `${signIn.returnUrl}?code=${code}`;
    },

    /** Overwrites a stored file, to simulate corruption or a newer app's backup. */
    setBackupText(id, text, { email = TEST_LOGIN.email } = {}) {
      getBackupStore(email).getBackup(id).text = text;
    },
  };

  return { handlers, controls };
}
