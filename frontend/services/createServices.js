import { createActivityMonitor } from './activity.js';
import { ApiError } from './api/ApiError.js';
import { createBackupService } from './backup/backupService.js';
import { createDriveService } from './backup/driveService.js';
import { createExclusiveLock } from './backup/exclusiveLock.js';
import { createRestoreService } from './backup/restoreService.js';
import { createDatabase } from './database/database.js';
import { StorageError } from './database/StorageError.js';
import { createEraseService } from './library/eraseService.js';
import { createLibraryService } from './library/libraryService.js';
import { createMetadataService } from './metadata/metadataService.js';
import { createPremiumService } from './premium/premiumService.js';
import { createSaveService } from './saving/saveService.js';
import { createShareInbox } from './saving/shareInbox.js';
import { ServiceError } from './ServiceError.js';
import { createSettingsService } from './settingsService.js';
import { createSuggestionService } from './suggestions/suggestionService.js';
import { createTagService } from './tags/tagService.js';

const EXPECTED_ERROR_CLASSES = [ApiError, ServiceError, StorageError];

/**
 * Builds the app's services. Nothing runs until `start()`.
 *
 * @param {import('../device/createDevice.js').Device} device
 */
export function createServices(device) {
  /** Background work is retried on the next resume, so only an unexpected error is reported. */
  function runInBackground(promise) {
    promise.catch((error) => {
      const isExpected = EXPECTED_ERROR_CLASSES.some((errorClass) => error instanceof errorClass);
      if (!isExpected) device.crashReporter.reportError(error);
    });
  }

  const database = createDatabase(device.openDatabase);
  const activity = createActivityMonitor(device);
  const settings = createSettingsService({ ...device, database });
  const runExclusively = createExclusiveLock();
  const common = { ...device, database, activity, settings, runExclusively, runInBackground };

  const saving = createSaveService(common);
  const shareInbox = createShareInbox({ ...common, saving });
  const metadata = createMetadataService(common);
  const premium = createPremiumService(common);
  const suggestions = createSuggestionService({ ...common, premium });
  const drive = createDriveService({ ...common, premium });
  const backup = createBackupService({ ...common, premium, drive });

  async function resumePremiumTasks() {
    await premium.refreshEntitlement();
    if (!activity.isActive()) return;
    runInBackground(suggestions.retryFailedRequests());
    runInBackground(backup.runAutoBackup());
  }

  function start() {
    shareInbox.start();
    metadata.start();
    runInBackground(drive.discardOrphanedSession());
    runInBackground(resumePremiumTasks());
    activity.onResume(() => runInBackground(resumePremiumTasks()));
    // Offline there is no resume, yet the cached entitlement still has to expire.
    device.appState.subscribe(() => {
      if (!device.network.isOnline()) runInBackground(premium.refreshEntitlement());
    });
  }

  return {
    start,
    onCommit: database.onCommit,
    settings,
    saving,
    shareInbox,
    metadata,
    premium,
    suggestions,
    drive,
    backup,
    library: createLibraryService(common),
    tags: createTagService(common),
    restore: createRestoreService({ ...common, drive, saving }),
    erase: createEraseService({ ...common, drive }),
  };
}
