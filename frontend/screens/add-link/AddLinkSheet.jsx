import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useForm } from 'react-hook-form';

import { Button } from '../../components/Button.jsx';
import { ButtonRow } from '../../components/ButtonRow.jsx';
import { FormTextField } from '../../components/FormTextField.jsx';
import { Sheet } from '../../components/overlays/Sheet.jsx';
import { SheetHeader } from '../../components/overlays/SheetHeader.jsx';
import { useSaveTypedLink } from '../../hooks/useSaving.js';
import { useDevice } from '../../hooks/useServices.js';
import { describeError } from '../../messages/describeError.js';

export function AddLinkSheet({ isOpen, onClose }) {
  // The form outlives the sheet, so dragging the sheet away keeps the typed text.
  const { control, handleSubmit, reset, setError } = useForm({ defaultValues: { url: '' } });
  const { readClipboard } = useDevice();
  const saveLink = useSaveTypedLink();

  function resetAndClose() {
    reset({ url: '' });
    onClose();
  }

  async function pasteLink() {
    const url = await readClipboard();
    if (url) reset({ url });
    else setError('url', { message: 'Nothing to paste. Copy a link first.' });
  }

  const submitForm = handleSubmit(({ url }) => {
    if (saveLink.isPending) return;
    saveLink.mutate(url, {
      onSuccess: resetAndClose,
      onError: (error) => setError('url', { message: describeError(error) }),
    });
  });

  return (
    <Sheet label="Add Link" onClose={onClose}>
      {isOpen && (
        <>
          <SheetHeader title="Add Link" />
          <FormTextField
            control={control}
            name="url"
            label="Video URL"
            placeholder="https://"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            autoFocus
            enterKeyHint="done"
            onSubmitEditing={submitForm}
            trailing={
              <Button label="Paste" icon={ClipboardPaste} variant="text" onPress={pasteLink} />
            }
          />
          <ButtonRow>
            <Button label="Cancel" variant="secondary" onPress={resetAndClose} />
            <Button label="Save" isBusy={saveLink.isPending} onPress={submitForm} />
          </ButtonRow>
        </>
      )}
    </Sheet>
  );
}
