import { createHash, randomBytes, randomUUID } from 'node:crypto';

import { buildBackupText } from './backupFiles.js';

export const RETURN_URL = 'tuckreel://drive-sign-in';
const INSTALL_ID = '3f2b8c1e-5d4a-4e6f-9a7b-0c1d2e3f4a5b';

export const SUGGESTION_REQUEST = {
  title: 'Lemon pasta in ten minutes',
  author: 'Small Kitchen',
  platform: 'youtube',
  tagNames: ['Weeknights'],
};

export const getTimestamp = (day) => new Date(Date.UTC(2026, 0, day)).toISOString();

/** Returns a file with a valid envelope. The rows are not complete videos. */
export function buildUploadText({ day = 1, videoCount = 1, ...fields } = {}) {
  return buildBackupText({
    createdAt: getTimestamp(day),
    appVersion: '1.0.0',
    installId: INSTALL_ID,
    restoredBackups: [],
    videos: Array.from({ length: videoCount }, (_, index) => ({
      url: `https://videos.example.test/clips/${index}`,
      title: `Crème brûlée 🍮 プリン ${index}`,
    })),
    ...fields,
  });
}

/** `server` is any `{ api, issueReceipt, submitConsent }`: an API instance or the fake. */
export async function startSignIn(server) {
  const receipt = await server.issueReceipt();
  const codeVerifier = randomBytes(32).toString('base64url');
  const codeChallenge = createHash('sha256').update(codeVerifier).digest('base64url');
  const body = { codeChallenge, returnUrl: RETURN_URL };
  return { ...(await server.api.startDriveSignIn(body, { receipt })), codeVerifier, receipt };
}

/** Runs a sign-in up to its one-time code, by default for a new account. */
export async function grantConsent(server, { email = `${randomUUID()}@example.test` } = {}) {
  const signIn = await startSignIn(server);
  const finalUrl = await server.submitConsent(signIn.authorizationUrl, { email });
  return { ...signIn, email, code: new URL(finalUrl).searchParams.get('code') };
}

export async function createDriveSession(server, options) {
  const grant = await grantConsent(server, options);
  return { ...grant, ...(await server.api.completeDriveSignIn(grant)) };
}
