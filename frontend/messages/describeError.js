import { MAX_URL_LENGTH } from '@tuckreel/core/links/index.js';
import { MAX_BACKUP_BYTES } from '@tuckreel/core/schemas/backupEnvelope.js';
import { MAX_TAG_COUNT, MAX_TAGS_PER_VIDEO } from '@tuckreel/core/tags/tag.js';

import { formatCount, formatNumber } from './format.js';

const DEFAULT_MESSAGE = 'Something went wrong. Please try again.';
const SUBSCRIPTION_CHECK_MESSAGE = "Your subscription couldn't be checked. Please try again later.";
const SERVER_BUSY_MESSAGE = 'The server is busy. Please try again later.';

/** User-facing text by error code. A function receives the error's `details`. */
const MESSAGES = {
  invalid_input: ({ message }) => message,

  no_link: 'No link found',
  link_too_long: `This link is too long. The limit is ${formatNumber(MAX_URL_LENGTH)} characters.`,
  unsupported_scheme: ({ scheme }) =>
    `Only http and https links can be saved, not ${scheme} links.`,

  storage_full: 'This device is out of storage. Free some space and try again.',
  storage_failed: "This device's storage couldn't be used. Please try again.",
  storage_too_new: 'Your library comes from a newer version. Update Tuckreel to open it.',

  duplicate_tag: ({ name }) => `A tag named “${name}” already exists`,
  tag_limit: `You can have up to ${MAX_TAG_COUNT} tags. Delete or merge one first.`,
  video_tag_limit: `A video can have up to ${MAX_TAGS_PER_VIDEO} tags.`,
  videos_skipped: ({ skippedCount }) =>
    `${formatCount(skippedCount, 'video')} skipped: a video can have up to ${MAX_TAGS_PER_VIDEO} tags.`,

  premium_required: 'This needs an active Premium subscription.',
  purchases_unavailable: 'Purchases are not available in this build.',
  no_purchases: 'No purchases to restore.',
  store_failed: "The store couldn't complete that. Check your connection and try again.",
  app_store_unavailable: SUBSCRIPTION_CHECK_MESSAGE,
  app_store_not_configured: SUBSCRIPTION_CHECK_MESSAGE,
  google_play_unavailable: SUBSCRIPTION_CHECK_MESSAGE,
  google_play_not_configured: SUBSCRIPTION_CHECK_MESSAGE,

  canceled: 'The download was cancelled.',
  network_error: "Can't reach the server. Check your connection and try again.",
  timeout: 'The server took too long to answer. Please try again.',
  rate_limited: 'Too many requests. Wait a minute and try again.',

  sign_in_required: 'You have been signed out of your cloud drive. Sign in again.',
  drive_sign_in_failed: "Couldn't sign in to your cloud drive. Please try again.",
  drive_permission_missing:
    'Tuckreel needs permission to keep backups in your drive. Sign in again and leave it ticked.',
  drive_access_revoked: 'Tuckreel no longer has access to your cloud drive. Sign in again.',
  drive_full: 'Your cloud drive is full. Free some space, then back up again.',
  drive_unavailable: "Your cloud drive isn't answering. Please try again later.",
  backups_unavailable: SERVER_BUSY_MESSAGE,
  database_unavailable: SERVER_BUSY_MESSAGE,
  drive_not_configured: "Backup isn't available at the moment.",

  library_empty: 'There is nothing to back up yet.',
  backup_too_new: 'Backup from a newer version',
  backup_damaged: 'This backup is damaged',
  backup_not_found: 'This backup is no longer in your cloud drive.',
  backup_too_large: `This backup is too large. The limit is ${MAX_BACKUP_BYTES / 2 ** 20} MB.`,
  backup_in_progress: 'A backup is running. Try again when it has finished.',
  restore_in_progress: 'A restore is running. Try again when it has finished.',
  erase_in_progress: 'Your data is being erased. Try again when that has finished.',
};

/** @param {{ code?: string, details?: object }} error */
export function describeError({ code, details }) {
  const message = MESSAGES[code] ?? DEFAULT_MESSAGE;
  return typeof message === 'function' ? message(details) : message;
}
