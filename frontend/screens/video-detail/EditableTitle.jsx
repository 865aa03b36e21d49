import { getAutomaticTitle } from '@tuckreel/core/videos/video.js';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton.jsx';
import { Text } from '../../components/Text.jsx';
import { TextField } from '../../components/TextField.jsx';

export function EditableTitle({ video, fieldProps, isEditing, startEditing, stopEditing }) {
  if (isEditing) {
    return (
      <TextField
        {...fieldProps}
        label="Title"
        placeholder={getAutomaticTitle(video)}
        multiline
        autoFocus
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        onBlur={stopEditing}
        trailing={
          <IconButton label="Finish editing" icon={Check} tone="accent" onPress={stopEditing} />
        }
      />
    );
  }
  return (
    <View className="flex-row">
      <Text variant="title" role="heading" className="flex-1">
        {video.title}
      </Text>
      <View className="-my-2.5 -mr-2.5">
        <IconButton
          label="Edit title"
          icon={Pencil}
          tone="muted"
          size={18}
          onPress={startEditing}
        />
      </View>
    </View>
  );
}
