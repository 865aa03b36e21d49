import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { DOWNLOAD_PROGRESS_SHARE } from '../services/backup/restoreService.js';
import { CALLER_SHOWS_ERROR, REMOTE_QUERY } from './queryClient.js';
import { queryKeys } from './queryKeys.js';
import { useServices } from './useServices.js';
import { useSettings } from './useSettings.js';

export function useDriveBackups() {
  const { drive } = useServices();
  const { driveAccountEmailHash } = useSettings();
  return useQuery({
    ...REMOTE_QUERY,
    queryKey: queryKeys.backups(driveAccountEmailHash),
    queryFn: drive.listBackups,
  });
}

export function usePickBackupFile() {
  const { restore } = useServices();
  return useMutation({ ...CALLER_SHOWS_ERROR, mutationFn: restore.pickBackupFile });
}

/**
 * Returns the restore mutation, which takes `{ source, mode }`, its progress from 0 to 1, and
 * `cancelDownload` while there is a download to cancel.
 */
export function useRestoreBackup() {
  const { restore } = useServices();
  const [progress, setProgress] = useState(0);
  const [controller, setController] = useState(null);
  const mutation = useMutation({
    ...CALLER_SHOWS_ERROR,
    mutationFn({ source, mode }) {
      const nextController = new AbortController();
      setController(nextController);
      setProgress(0);
      return restore.restoreBackup(source, {
        mode,
        onProgress: setProgress,
        signal: nextController.signal,
      });
    },
  });
  const isDownloading =
    Boolean(mutation.variables?.source.id) && progress < DOWNLOAD_PROGRESS_SHARE;
  return {
    mutation,
    progress,
    cancelDownload: isDownloading ? () => controller.abort() : undefined,
  };
}
