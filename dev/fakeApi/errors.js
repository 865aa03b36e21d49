import { ApiError } from '@tuckreel/frontend/services/api/ApiError.js';

const STATUS_BY_CODE = {
  invalid_request: 400,
  sign_in_required: 401,
  premium_required: 402,
  drive_access_revoked: 403,
  drive_full: 403,
  backup_not_found: 404,
  backup_too_large: 413,
  backup_empty: 422,
  backup_newer_version: 422,
  private_address: 422,
  rate_limited: 429,
  upstream_unreachable: 502,
  upstream_timeout: 504,
  canceled: null,
  network_error: null,
  timeout: null,
};

/** Every unlisted code is a `*_unavailable` or `*_not_configured`, which has status 503. */
export function createApiError(code) {
  return new ApiError({ code, status: code in STATUS_BY_CODE ? STATUS_BY_CODE[code] : 503 });
}

export function parseRequest(schema, body) {
  const result = schema.safeParse(body);
  if (!result.success) throw createApiError('invalid_request');
  return result.data;
}
