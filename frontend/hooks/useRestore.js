import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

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

/** Returns the restore mutation, which takes `{ source, mode }`, and its progress from 0 to 1. */
export function useRestoreBackup() {
  const { restore } = useServices();
  const [progress, setProgress] = useState(0);
  const mutation = useMutation({
    ...CALLER_SHOWS_ERROR,
    onMutate: () => setProgress(0),
    mutationFn: ({ source, mode }) =>
      restore.restoreBackup(source, { mode, onProgress: setProgress }),
  });
  return { mutation, progress };
}
