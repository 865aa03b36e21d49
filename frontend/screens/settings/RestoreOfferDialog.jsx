import { useIsFocused, useNavigation } from '@react-navigation/native';

import { Dialog } from '../../components/overlays/Dialog.jsx';
import { useRestoreOffer } from '../../hooks/useDrive.js';

export function RestoreOfferDialog() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { isOffered, dismissOffer } = useRestoreOffer();
  if (!isOffered || !isFocused) return null;

  function acceptOffer() {
    dismissOffer();
    navigation.navigate('Restore');
  }

  return (
    <Dialog
      title="Backups found"
      message="Your cloud drive already holds Tuckreel backups. Restore one to this device?"
      confirmLabel="Restore"
      cancelLabel="Not now"
      onConfirm={acceptOffer}
      onCancel={() => dismissOffer()}
    />
  );
}
