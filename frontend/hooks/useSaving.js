import { useMutation } from '@tanstack/react-query';

import { removeShareOutcome } from '../store/shareStore.js';
import { CALLER_SHOWS_ERROR } from './queryClient.js';
import { presentShareOutcome } from './presentShareOutcome.js';
import { useDevice, useServices } from './useServices.js';

export function useSaveTypedLink() {
  const { saving } = useServices();
  const device = useDevice();
  return useMutation({
    ...CALLER_SHOWS_ERROR,
    mutationFn: saving.saveTypedText,
    onSuccess: (outcome) => presentShareOutcome(outcome, device),
  });
}

/** Saves the share of a failed or replayed outcome again. */
export function useRetryShare() {
  const { shareInbox } = useServices();
  return useMutation({
    mutationFn: ({ share }) => shareInbox.receiveShare({ ...share, mayBeReplay: false }),
    onSuccess: (_result, outcome) => removeShareOutcome(outcome),
  });
}
