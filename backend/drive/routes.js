import {
  receiptSchema,
  sessionRequestSchema,
  sessionResponseSchema,
  signInRequestSchema,
  signInResponseSchema,
} from '@tuckreel/core/schemas/drive.js';
import { z } from 'zod';

import { HttpError } from '../errors.js';
import { readSessionToken } from '../premium/authorization.js';
import { createSignInRequiredError } from '../premium/errors.js';
import { computeCodeChallenge, generateToken } from './secrets.js';

const EXPIRED_SIGN_IN_PAGE = `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>Tuckreel</title>
<body style="font: 1rem/1.5 system-ui; max-width: 24rem; margin: 4rem auto; padding: 0 1.5rem">
<h1 style="font-size: 1.4rem">This sign-in has expired</h1>
<p>Close this page and sign in again from Settings in Tuckreel.</p>`;

const callbackQuerySchema = z.object({
  state: z.string().default(''),
  code: z.string().optional(),
  error: z.string().optional(),
});

/** The drive sign-in flow and the session that it creates. */
export async function driveRoutes(app, { config, hooks, driveClient, signIns, sessions }) {
  app.addHook('preParsing', hooks.requireDrive);

  app.post(
    '/drive/sign-in',
    {
      preParsing: hooks.requirePremium,
      schema: { body: signInRequestSchema, response: { 200: signInResponseSchema } },
    },
    async ({ body, purchase }) => {
      if (!config.DRIVE_RETURN_URLS.includes(body.returnUrl)) {
        throw new HttpError(400, 'invalid_request', 'body/returnUrl is not in DRIVE_RETURN_URLS');
      }
      await signIns.deleteExpiredSignIns();
      await sessions.deleteExpiredSessions();

      const codeVerifier = generateToken();
      const state = await signIns.createSignIn({
        ...body,
        codeVerifier,
        receipt: purchase.receipt,
      });
      const codeChallenge = computeCodeChallenge(codeVerifier);
      return { authorizationUrl: driveClient.getAuthorizationUrl({ state, codeChallenge }) };
    },
  );

  /** Returns the query parameters with which the browser returns to the app. */
  async function processConsent({ code, error }, { codeChallenge, codeVerifier, receipt }) {
    if (!code) return { error: error === 'access_denied' ? 'canceled' : 'failed' };
    const account = await driveClient.exchangeCode({ code, codeVerifier });
    if (!account) return { error: 'permission_missing' };
    return { code: await signIns.createGrant({ ...account, codeChallenge, receipt }) };
  }

  app.get(
    '/drive/callback',
    { exposeHeadRoute: false, schema: { querystring: callbackQuerySchema } },
    async (request, reply) => {
      const signIn = await signIns.consumeSignIn(request.query.state);
      if (!signIn)
        return reply.code(400).type('text/html; charset=utf-8').send(EXPIRED_SIGN_IN_PAGE);

      const result = await processConsent(request.query, signIn).catch((error) => {
        request.log.warn({ err: error }, 'drive sign-in failed');
        return { error: 'failed' };
      });
      return reply.redirect(`${signIn.returnUrl}?${new URLSearchParams(result)}`);
    },
  );

  app.post(
    '/drive/session',
    { schema: { body: sessionRequestSchema, response: { 201: sessionResponseSchema } } },
    async (request, reply) => {
      const session = await sessions.createSession(request.body);
      if (!session) throw createSignInRequiredError();
      return reply.code(201).send(session);
    },
  );

  app.put(
    '/drive/session/receipt',
    {
      preParsing: hooks.requireSession,
      preHandler: hooks.requireReceiptBody,
      schema: { body: receiptSchema },
    },
    async (request, reply) => {
      await sessions.updateReceipt(readSessionToken(request), request.body);
      return reply.code(204).send();
    },
  );

  // The token is deleted but not revoked: Google would also disconnect the account's other devices.
  app.delete('/drive/session', async (request, reply) => {
    const sessionToken = readSessionToken(request);
    if (!sessionToken) throw createSignInRequiredError();
    await sessions.deleteSession(sessionToken);
    return reply.code(204).send();
  });
}
