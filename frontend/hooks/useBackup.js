import { useMutation } from '@tanstack/react-query';

import { showErrorToast, showToast } from '../store/toastStore.js';
import { useServices } from './useServices.js';

export function useBackUpNow() {
  const { backup } = useServices();
  return useMutation({
    mutationFn: backup.backUpNow,
    onSuccess: () => showToast('Backup complete'),
    onError(error) {
      // The banner already reports a refusal by the drive.
      if (error.status !== 403) showErrorToast(error);
    },
  });
}

export function useSetAutoBackup() {
  const { backup } = useServices();
  return useMutation({ mutationFn: backup.setAutoBackup });
}

export function useDismissBackupRefusal() {
  const { backup } = useServices();
  return useMutation({ mutationFn: backup.dismissRefusal });
}
