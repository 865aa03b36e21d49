import { HttpError } from '../errors.js';
import { createUnavailableError } from '../premium/errors.js';

const ACCESS_DENIED_REASONS = ['insufficientPermissions', 'domainPolicy'];

/** Drive also responds 403 to a rate limit, so the reason, not the status, identifies a refusal. */
export function convertDriveError(error) {
  const detail = error.response?.data?.error;
  const reason = detail?.errors?.[0]?.reason;

  if (detail === 'invalid_grant' || ACCESS_DENIED_REASONS.includes(reason)) {
    return new HttpError(403, 'drive_access_revoked', 'Access to the drive has been withdrawn.');
  }
  if (reason === 'storageQuotaExceeded') {
    return new HttpError(403, 'drive_full', 'The drive is full.');
  }
  return createUnavailableError('drive', error);
}

/** Wraps an async function, so that it rejects only with the result of `convertDriveError`. */
export function withDriveErrors(operation) {
  return (...args) =>
    operation(...args).catch((error) => {
      throw convertDriveError(error);
    });
}
