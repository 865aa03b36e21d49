import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { Dialog } from '../../components/overlays/Dialog.jsx';

/** Asks before leaving the screen while `errorMessage` says that an edit could not be saved. */
export function UnsavedTextGuard({ errorMessage }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(Boolean(errorMessage), ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  return (
    <Dialog
      title="Discard your last edit?"
      message={errorMessage}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
