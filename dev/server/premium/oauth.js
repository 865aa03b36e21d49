import { createHash, createPublicKey, randomUUID } from 'node:crypto';

import { jwtVerify } from 'jose';
import { z } from 'zod';

import { renderConsentPage } from './consentPage.js';
import { OAUTH_CLIENT, SERVICE_ACCOUNT_EMAIL } from './settings.js';
import { TEST_DOMAIN, TEST_LOGIN } from './testLogin.js';
import { AUTHORIZATION_PATH } from './transport.js';

export const DRIVE_SCOPE = 'https://www.googleapis.com/auth/drive.file';
export const SERVICE_ACCESS_TOKEN = 'dev-service-access-token';

const loginSchema = z.object({
  email: z.string().trim().toLowerCase().endsWith(`@${TEST_DOMAIN}`),
  password: z.literal(TEST_LOGIN.password),
});

/** Google's authorization and token endpoints. */
export async function oauthRoutes(app, { state, redirectUrl }) {
  const authorizationsByCode = new Map();
  const schema = {
    querystring: z.object({
      client_id: z.literal(OAUTH_CLIENT.id),
      redirect_uri: z.literal(redirectUrl),
      response_type: z.literal('code'),
      scope: z.literal(DRIVE_SCOPE),
      state: z.string(),
      code_challenge: z.string(),
      code_challenge_method: z.literal('S256'),
      access_type: z.string().default('online'),
      prompt: z.string().default(''),
    }),
  };

  app.get(AUTHORIZATION_PATH, { schema }, async (request, reply) =>
    reply.type('text/html; charset=utf-8').send(renderConsentPage()),
  );

  app.post(AUTHORIZATION_PATH, { schema }, async ({ query, body }, reply) => {
    const redirectToClient = (result) =>
      reply.redirect(`${redirectUrl}?${new URLSearchParams({ ...result, state: query.state })}`);
    if (body.decision !== 'allow') return redirectToClient({ error: 'access_denied' });

    const login = loginSchema.safeParse(body);
    if (!login.success) {
      return reply.type('text/html; charset=utf-8').send(renderConsentPage({ hasError: true }));
    }
    const code = randomUUID();
    const scope = body.drivePermission ? DRIVE_SCOPE : '';
    authorizationsByCode.set(code, { query, scope, email: login.data.email });
    return redirectToClient({ code, scope });
  });

  function redeemCode({ code, code_verifier: codeVerifier = '', redirect_uri: redirectUri }) {
    const { query, scope, email } = authorizationsByCode.get(code) ?? {};
    authorizationsByCode.delete(code);
    const codeChallenge = createHash('sha256').update(codeVerifier).digest('base64url');
    if (query?.code_challenge !== codeChallenge || redirectUri !== redirectUrl) return null;

    const isFirstGrant = !state.data.grants.some((grant) => grant.email === email);
    const hasRefreshToken =
      query.access_type === 'offline' && (isFirstGrant || query.prompt.includes('consent'));
    const refreshToken = hasRefreshToken ? `refresh-${randomUUID()}` : undefined;
    const accessToken = `access-${randomUUID()}`;
    state.data.grants.push({ email, scope, refreshToken, accessToken });
    return { access_token: accessToken, refresh_token: refreshToken, scope };
  }

  function redeemRefreshToken({ refresh_token: refreshToken = '' }) {
    const grant = state.data.grants.find((candidate) => candidate.refreshToken === refreshToken);
    return grant && { access_token: grant.accessToken, scope: grant.scope };
  }

  async function redeemAssertion({ assertion }) {
    const publicKey = createPublicKey(state.data.serviceAccountKey);
    const claims = {
      issuer: SERVICE_ACCOUNT_EMAIL,
      audience: 'https://oauth2.googleapis.com/token',
    };
    const jwt = await jwtVerify(assertion, publicKey, claims).catch(() => null);
    return jwt && { access_token: SERVICE_ACCESS_TOKEN };
  }

  const handlersByGrantType = {
    authorization_code: redeemCode,
    refresh_token: redeemRefreshToken,
    'urn:ietf:params:oauth:grant-type:jwt-bearer': redeemAssertion,
  };

  app.post('/oauth2.googleapis.com/token', async ({ body }, reply) => {
    const redeemGrant = handlersByGrantType[body.grant_type];
    if (!redeemGrant) return reply.code(400).send({ error: 'unsupported_grant_type' });

    const isClient =
      body.client_id === OAUTH_CLIENT.id && body.client_secret === OAUTH_CLIENT.secret;
    if (!isClient && redeemGrant !== redeemAssertion) {
      return reply.code(401).send({ error: 'invalid_client', error_description: 'Unauthorized' });
    }
    const tokens = await redeemGrant(body);
    if (tokens) return { ...tokens, token_type: 'Bearer', expires_in: 3599 };
    return reply
      .code(400)
      .send({ error: 'invalid_grant', error_description: 'Token has been expired or revoked.' });
  });
}
