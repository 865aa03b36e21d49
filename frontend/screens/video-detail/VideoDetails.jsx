import { countCharacters } from '@tuckreel/core/text/userText.js';
import { MAX_NOTE_LENGTH } from '@tuckreel/core/videos/video.js';
import { View } from 'react-native';

import { ScreenScrollView } from '../../components/ScreenScrollView.jsx';
import { TextField } from '../../components/TextField.jsx';
import { useVideoText } from '../../hooks/useVideoText.js';
import { EditableTitle } from './EditableTitle.jsx';
import { VideoPlayer } from './player/VideoPlayer.jsx';
import { SuggestionSection } from './suggestions/SuggestionSection.jsx';
import { UnsavedTextGuard } from './UnsavedTextGuard.jsx';
import { VideoActions } from './VideoActions.jsx';
import { VideoSource } from './VideoSource.jsx';
import { VideoTagEditor } from './VideoTagEditor.jsx';

const NOTE_INPUT_STYLE = { minHeight: 84, verticalAlign: 'top' };

export function VideoDetails({ video }) {
  const { titleEditor, noteEditor } = useVideoText(video);
  const noteField = noteEditor.fieldProps;
  return (
    <ScreenScrollView>
      <VideoPlayer video={video} />
      <View className="gap-5 px-4 pt-4">
        <View className="-mb-3 gap-1">
          <EditableTitle video={video} {...titleEditor} />
          <VideoSource video={video} />
        </View>
        <VideoTagEditor video={video} />
        <SuggestionSection videoId={video.id} isPaused={titleEditor.isEditing} />
        <TextField
          {...noteField}
          label="Note"
          counter={`${countCharacters(noteField.value)}/${MAX_NOTE_LENGTH}`}
          placeholder="Add a note"
          multiline
          style={NOTE_INPUT_STYLE}
        />
        <VideoActions video={video} />
      </View>
      <UnsavedTextGuard
        errorMessage={titleEditor.fieldProps.errorMessage ?? noteField.errorMessage}
      />
    </ScreenScrollView>
  );
}
