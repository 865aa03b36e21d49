import {
  MAX_BACKUP_BYTES,
  backupListSchema,
  backupSummarySchema,
} from '@tuckreel/core/schemas/backupEnvelope.js';
import { sessionResponseSchema, signInResponseSchema } from '@tuckreel/core/schemas/drive.js';
import { metadataResponseSchema } from '@tuckreel/core/schemas/metadata.js';
import { suggestionResponseSchema } from '@tuckreel/core/schemas/suggestions.js';
import axios, { AxiosError } from 'axios';
import { z } from 'zod';

import { ApiError } from './ApiError.js';

const REQUEST_TIMEOUT_MS = 30_000;
const TRANSFER_TIMEOUT_MS = 10 * 60_000;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

const errorBodySchema = z.object({ code: z.string() });
const emptyBodySchema = z.literal('').transform(() => undefined);

/**
 * @typedef {{ store: 'app_store' | 'google_play', token: string }} Receipt
 * @typedef {{ id: string, createdAt: string, videoCount: number }} BackupSummary
 */

/** The app's only interface to the server. Every method rejects with an ApiError. */
export function createApiClient({ baseUrl, timeoutMs = REQUEST_TIMEOUT_MS }) {
  const httpClient = axios.create({
    baseURL: baseUrl,
    timeout: timeoutMs,
    transitional: { clarifyTimeoutError: true },
  });

  async function sendRequest(request, responseSchema, { receipt, sessionToken, signal } = {}) {
    const headers = { ...request.headers, ...getAuthorizationHeader({ receipt, sessionToken }) };
    const response = await httpClient.request({ ...request, headers, signal }).catch((error) => {
      throw convertError(error);
    });
    const body = responseSchema.safeParse(response.data);
    if (!body.success) throw new ApiError({ code: 'invalid_response', status: response.status });
    return body.data;
  }

  return {
    fetchMetadata(url, options) {
      const request = { method: 'POST', url: '/metadata', data: { url } };
      return sendRequest(request, metadataResponseSchema, options);
    },

    /** @param {{ receipt: Receipt, signal?: AbortSignal }} options */
    suggestTags({ title, author, platform, tagNames }, options) {
      const data = { title, author, platform, tagNames };
      const request = { method: 'POST', url: '/suggest', data };
      return sendRequest(request, suggestionResponseSchema, options);
    },

    /**
     * Resolves to `{ authorizationUrl }`. A browser opened there ends on `returnUrl?code=...` or
     * `returnUrl?error=canceled|permission_missing|failed`.
     *
     * @param {{ receipt: Receipt, signal?: AbortSignal }} options
     */
    startDriveSignIn({ codeChallenge, returnUrl }, options) {
      const data = { codeChallenge, returnUrl };
      const request = { method: 'POST', url: '/drive/sign-in', data };
      return sendRequest(request, signInResponseSchema, options);
    },

    /** Resolves to `{ sessionToken, accountEmailHash }`. The methods below take `sessionToken`. */
    completeDriveSignIn({ code, codeVerifier }, options) {
      const request = { method: 'POST', url: '/drive/session', data: { code, codeVerifier } };
      return sendRequest(request, sessionResponseSchema, options);
    },

    /** @param {Receipt} receipt */
    renewSessionReceipt(receipt, options) {
      const request = { method: 'PUT', url: '/drive/session/receipt', data: receipt };
      return sendRequest(request, emptyBodySchema, options);
    },

    deleteSession(options) {
      return sendRequest({ method: 'DELETE', url: '/drive/session' }, emptyBodySchema, options);
    },

    /** @returns {Promise<BackupSummary[]>} Newest first. */
    listBackups(options) {
      return sendRequest({ method: 'GET', url: '/backups' }, backupListSchema, options);
    },

    /** @returns {Promise<BackupSummary>} */
    async uploadBackup(jsonText, options) {
      // The server closes the connection on an oversized body, which looks like a network error.
      if (exceedsBackupLimit(jsonText))
        throw new ApiError({ code: 'backup_too_large', status: 413 });
      const request = {
        method: 'POST',
        url: '/backups',
        data: jsonText,
        headers: { 'Content-Type': 'application/json' },
        // The default transform parses a JSON string only to validate it.
        transformRequest: [],
        timeout: TRANSFER_TIMEOUT_MS,
      };
      return sendRequest(request, backupSummarySchema, options);
    },

    /** Resolves to the file's text. `onProgress` receives the downloaded fraction, 0 to 1. */
    downloadBackup(id, { onProgress, ...options }) {
      const request = {
        method: 'GET',
        url: `/backups/${encodeURIComponent(id)}`,
        responseType: 'text',
        transformResponse: readDownloadBody,
        timeout: TRANSFER_TIMEOUT_MS,
        onDownloadProgress: ({ progress = 0 }) => onProgress?.(progress),
      };
      return sendRequest(request, z.string(), options);
    },
  };
}

function getAuthorizationHeader({ receipt, sessionToken }) {
  if (receipt) return { Authorization: `Receipt ${receipt.store}:${receipt.token}` };
  if (sessionToken) return { Authorization: `Bearer ${sessionToken}` };
  return {};
}

/** Leaves a backup as text, parses an error body, and discards a body that is not JSON. */
function readDownloadBody(text, headers, status) {
  if (!headers.get('content-type')?.startsWith('application/json')) return null;
  return status === 200 ? text : JSON.parse(text);
}

function exceedsBackupLimit(jsonText) {
  if (jsonText.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= MAX_BACKUP_BYTES) return false;
  return new TextEncoder().encode(jsonText).length > MAX_BACKUP_BYTES;
}

/** The axios error is not kept as `cause`, because it holds the request's tokens and body. */
function convertError(error) {
  if (axios.isCancel(error)) return new ApiError({ code: 'canceled' });
  if (error.code === AxiosError.ETIMEDOUT) return new ApiError({ code: 'timeout' });
  // A success status here means that the connection failed while the body was being read.
  if (!error.response || error.response.status < 300)
    return new ApiError({ code: 'network_error' });

  const { status, data } = error.response;
  const body = errorBodySchema.safeParse(data);
  return new ApiError({ code: body.success ? body.data.code : 'invalid_response', status });
}
