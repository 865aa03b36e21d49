import { clearLibrary } from '../database/repositories/library.js';
import { resetSettings } from '../database/repositories/settings.js';

export function createEraseService(dependencies) {
  const { database, drive, thumbnailStore, runExclusively, runInBackground } = dependencies;

  async function eraseLocalData() {
    // Queued work is deleted with its video, so a lookup in flight finds nothing to update.
    await database.write(async (transaction) => {
      await clearLibrary(transaction);
      await resetSettings(transaction);
    });
    await drive.discardOrphanedSession();
    await thumbnailStore.deleteAllFiles();
    runInBackground(database.compactFile());
  }

  return { eraseAllData: () => runExclusively('erase', eraseLocalData) };
}
