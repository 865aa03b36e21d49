import { useMutation } from '@tanstack/react-query';

import { showToast } from '../store/toastStore.js';
import { usePremiumGate } from './usePremium.js';
import { useServices } from './useServices.js';

export function useBackUpNow() {
  const { showFeatureError } = usePremiumGate();
  const { backup } = useServices();
  return useMutation({
    mutationFn: backup.backUpNow,
    onSuccess: () => showToast('Backup complete'),
    onError(error) {
      // The banner already reports a refusal by the drive.
      if (error.status !== 403) showFeatureError(error);
    },
  });
}

export function useSetAutoBackup() {
  const { backup } = useServices();
  return useMutation({ mutationFn: backup.setAutoBackup });
}

export function useDismissBackupError() {
  const { backup } = useServices();
  return useMutation({ mutationFn: backup.dismissError });
}
