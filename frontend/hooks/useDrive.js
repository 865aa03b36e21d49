import { useMutation, useQuery } from '@tanstack/react-query';

import { showToast } from '../store/toastStore.js';
import { REMOTE_QUERY } from './queryClient.js';
import { queryKeys } from './queryKeys.js';
import { usePremiumGate } from './usePremium.js';
import { useServices } from './useServices.js';
import { useSettings } from './useSettings.js';

/** `requireDrive(action)` passes the premium gate, signs in when needed, then runs `action`. */
export function useDriveGate() {
  const { drive } = useServices();
  const { isDriveConnected } = useSettings();
  const { requirePremium, showFeatureError } = usePremiumGate();
  const signIn = useMutation({
    mutationFn: drive.signIn,
    onError: showFeatureError,
    onSuccess(isSignedIn) {
      if (isSignedIn) showToast('Cloud drive connected');
      else showToast('Sign-in cancelled', 'info');
    },
  });

  /** A drive that already holds backups gets the restore offer instead of `action`. */
  function continueAfterSignIn(action) {
    drive.checkRestoreOffer().then((isOffered) => isOffered || action(), showFeatureError);
  }

  function requireSession(action) {
    if (isDriveConnected) action();
    else
      signIn.mutate(undefined, {
        onSuccess: (isSignedIn) => isSignedIn && continueAfterSignIn(action),
      });
  }

  return {
    isSigningIn: signIn.isPending,
    signIn: () => requirePremium(signIn.mutate),
    requireDrive: (action) => requirePremium(() => requireSession(action)),
  };
}

export function useDisconnectDrive() {
  const { drive } = useServices();
  return useMutation({
    mutationFn: drive.disconnect,
    onSuccess: () => showToast('Cloud drive disconnected'),
  });
}

/** Tells whether a newly connected drive holds backups that the user should be offered. */
export function useRestoreOffer() {
  const { drive } = useServices();
  const { isDriveConnected, isRestoreOfferPending, driveAccountEmailHash } = useSettings();
  const isPending = isDriveConnected && isRestoreOfferPending;
  const { data: hasBackups } = useQuery({
    ...REMOTE_QUERY,
    queryKey: queryKeys.restoreOffer(driveAccountEmailHash),
    queryFn: drive.checkRestoreOffer,
    enabled: isPending,
  });
  const { mutate: dismissOffer } = useMutation({ mutationFn: drive.dismissRestoreOffer });
  return { isOffered: isPending && hasBackups === true, dismissOffer };
}
