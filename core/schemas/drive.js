import { z } from 'zod';

export const STORES = ['app_store', 'google_play'];

// An App Store token embeds a certificate chain and is about 5 KB.
const MAX_RECEIPT_TOKEN_LENGTH = 12_000;

export const receiptSchema = z.object({
  store: z.enum(STORES),
  token: z
    .string()
    .max(MAX_RECEIPT_TOKEN_LENGTH)
    .regex(/^[\w-][\w.=-]*$/),
});

export const signInRequestSchema = z.object({
  /** The PKCE S256 challenge: the unpadded base64url SHA-256 digest of `codeVerifier`. */
  codeChallenge: z.string().regex(/^[\w-]{43}$/),
  returnUrl: z.string().max(2048),
});

export const signInResponseSchema = z.object({
  authorizationUrl: z.string().regex(/^https?:\/\//),
});

export const sessionRequestSchema = z.object({
  code: z.string().min(1).max(128),
  codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/),
});

export const sessionResponseSchema = z.object({
  sessionToken: z.string().min(1),
  accountEmailHash: z.string().min(1),
});
