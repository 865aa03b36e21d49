import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { describeError } from '../messages/describeError.js';
import { CALLER_SHOWS_ERROR } from './queryClient.js';
import { useServices } from './useServices.js';

/**
 * Commits every keystroke, so no edit depends on a blur, Back or background event. During an edit
 * the draft is shown instead of `storedText`, which a lookup may change.
 */
function useAutosavedText(storedText, saveText) {
  const [draft, setDraft] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);
  const { mutate } = useMutation({ ...CALLER_SHOWS_ERROR, mutationFn: saveText });

  function changeText(text) {
    setDraft(text);
    mutate(text, { onSettled: (_result, error) => setErrorMessage(error && describeError(error)) });
  }

  /** A draft that could not be saved stays on screen. */
  function stopEditing() {
    if (!errorMessage) setDraft(null);
  }

  return {
    fieldProps: { value: draft ?? storedText, onChangeText: changeText, errorMessage },
    isEditing: draft !== null,
    startEditing: () => setDraft(storedText),
    stopEditing,
  };
}

/** Returns the editors of the title and the note of `video`, each with `TextField` props. */
export function useVideoText(video) {
  const { library } = useServices();
  return {
    titleEditor: useAutosavedText(video.title, (text) => library.setTitle(video.id, text)),
    noteEditor: useAutosavedText(video.note, (text) => library.setNote(video.id, text)),
  };
}
