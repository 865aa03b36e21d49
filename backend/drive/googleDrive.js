import { drive } from '@googleapis/drive';
import { OAuth2Client } from 'google-auth-library';
import { z } from 'zod';

import { createBoundedFetch } from '../premium/boundedFetch.js';
import { createBackupStorage } from './backupStorage.js';

const SCOPE = 'https://www.googleapis.com/auth/drive.file';

const accountSchema = z.object({ email: z.string().min(1), refreshToken: z.string().min(1) });

/** The server's interface to the cloud drive, implemented for Google Drive. */
export function createGoogleDrive({ config, fetch, oauthEndpoints }) {
  const boundedFetch = createBoundedFetch({ fetch, timeoutMs: config.SERVICE_TIMEOUT_MS });
  const createTransferFetch = (maxBytes) =>
    createBoundedFetch({ fetch, timeoutMs: config.DRIVE_TRANSFER_TIMEOUT_MS, maxBytes });

  // Unlike GoogleAuth, an OAuth2Client never looks for default credentials or a metadata server.
  const createAuthClient = (credentials) =>
    new OAuth2Client({
      clientId: config.DRIVE_CLIENT_ID,
      clientSecret: config.DRIVE_CLIENT_SECRET,
      redirectUri: config.DRIVE_REDIRECT_URL,
      endpoints: oauthEndpoints,
      transporterOptions: { fetchImplementation: boundedFetch },
      credentials,
    });

  return {
    getAuthorizationUrl({ state, codeChallenge }) {
      return createAuthClient().generateAuthUrl({
        scope: SCOPE,
        state,
        code_challenge: codeChallenge,
        code_challenge_method: 'S256',
        access_type: 'offline',
        // Without the consent prompt, Google issues a refresh token only on the first sign-in.
        prompt: 'select_account consent',
      });
    },

    /** Resolves to `{ email, refreshToken }`, or null if the user withheld the drive permission. */
    async exchangeCode({ code, codeVerifier }) {
      const { tokens } = await createAuthClient().getToken({ code, codeVerifier });
      if (!tokens.scope.split(' ').includes(SCOPE)) return null;

      const { about } = drive({ version: 'v3', auth: createAuthClient(tokens) });
      const { data } = await about.get({ fields: 'user(emailAddress)' });
      return accountSchema.parse({
        email: data.user.emailAddress,
        refreshToken: tokens.refresh_token,
      });
    },

    /** Access tokens are not reused across API requests, so withdrawn consent is seen at once. */
    openBackupStorage(refreshToken) {
      const auth = createAuthClient({ refresh_token: refreshToken });
      return createBackupStorage({ auth, createTransferFetch });
    },
  };
}
