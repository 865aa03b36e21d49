import { readSharedLink } from '@tuckreel/core/links/index.js';
import { View } from 'react-native';

import { Button } from '../../components/Button.jsx';
import { ButtonRow } from '../../components/ButtonRow.jsx';
import { SheetHeader } from '../../components/overlays/SheetHeader.jsx';
import { Text } from '../../components/Text.jsx';
import { useAnnouncement } from '../../components/useAnnouncement.js';
import { useRetryShare } from '../../hooks/useSaving.js';
import { describeError } from '../../messages/describeError.js';

const MAX_PREVIEW_LENGTH = 400;

function describeOutcome({ status, error }) {
  if (status === 'replayed') {
    return { title: 'Save again?', message: 'You shared this link before and then deleted it.' };
  }
  if (error.code === 'no_link') {
    return {
      title: describeError(error),
      message: "Use the video's Share button, or copy its link and tap Add.",
    };
  }
  return { title: "Couldn't save this link", message: describeError(error) };
}

/** Explains a share that was not saved and, where it can help, offers to try again. */
export function UnsavedShare({ outcome, onDismiss, onDone }) {
  const { status, share } = outcome;
  const { title, message } = describeOutcome(outcome);
  const previewText =
    readSharedLink(share.text).url ?? share.text.trim().slice(0, MAX_PREVIEW_LENGTH);
  const retryShare = useRetryShare();
  useAnnouncement(title);

  function discardShare() {
    share.acknowledge();
    onDismiss();
  }

  return (
    <>
      <View>
        <SheetHeader title={title} />
        <Text tone="muted">{message}</Text>
      </View>
      {previewText !== '' && (
        <View className="rounded-xl bg-panel px-4 py-3">
          <Text variant="detail" numberOfLines={4} selectable>
            {previewText}
          </Text>
        </View>
      )}
      {status === 'invalid' ? (
        <Button label="Done" onPress={onDone} />
      ) : (
        <ButtonRow>
          <Button label="Discard" variant="secondary" onPress={discardShare} />
          <Button
            label={status === 'replayed' ? 'Save' : 'Try again'}
            isBusy={retryShare.isPending}
            onPress={() => retryShare.mutate(outcome)}
          />
        </ButtonRow>
      )}
    </>
  );
}
