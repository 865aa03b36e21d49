import Tag from 'lucide-react-native/icons/tag';
import { useState } from 'react';

import { Button } from '../../components/Button.jsx';
import { ButtonRow } from '../../components/ButtonRow.jsx';
import { Sheet } from '../../components/overlays/Sheet.jsx';
import { useResolvedVideoId } from '../../hooks/useResolvedVideoId.js';
import { VideoTagPicker } from '../shared/VideoTagPicker.jsx';
import { RecentTags } from './RecentTags.jsx';
import { SavedVideoPreview } from './SavedVideoPreview.jsx';

export function SavedShare({ savedVideoId, onDone }) {
  const videoId = useResolvedVideoId(savedVideoId);
  // The picker belongs to one share, so the next share closes it.
  const [pickerVideoId, setPickerVideoId] = useState(null);
  const openPicker = () => setPickerVideoId(savedVideoId);
  const closePicker = () => setPickerVideoId(null);

  return (
    <>
      <SavedVideoPreview videoId={videoId} />
      <RecentTags videoId={videoId} onCreateFirstTag={openPicker} />
      <ButtonRow>
        <Button label="Add tags" icon={Tag} variant="secondary" onPress={openPicker} />
        <Button label="Done" onPress={onDone} />
      </ButtonRow>
      <Sheet label="Choose tags" isTall onClose={closePicker}>
        {pickerVideoId === savedVideoId && (
          <VideoTagPicker videoIds={[videoId]} onClose={closePicker} />
        )}
      </Sheet>
    </>
  );
}
