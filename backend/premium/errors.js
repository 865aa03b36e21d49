import { HttpError } from '../errors.js';

const SERVICE_NAMES = {
  app_store: 'The App Store',
  google_play: 'Google Play',
  drive: 'Google Drive',
  suggestions: 'The suggestion model',
};

export function createNotConfiguredError(service) {
  const message = `${SERVICE_NAMES[service]} is not configured on this server.`;
  return new HttpError(503, `${service}_not_configured`, message);
}

export function createUnavailableError(service, cause) {
  const message = `${SERVICE_NAMES[service]} is unavailable. Retry later.`;
  return new HttpError(503, `${service}_unavailable`, message, { cause });
}

export function createSignInRequiredError() {
  return new HttpError(401, 'sign_in_required', 'Sign in to the drive again.');
}

export function createPremiumRequiredError() {
  return new HttpError(402, 'premium_required', 'An active subscription is required.');
}
