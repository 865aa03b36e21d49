import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';

import { Sheet } from '../../components/overlays/Sheet.jsx';
import { Pill } from '../../components/Pill.jsx';
import { Section } from '../../components/Section.jsx';
import { TagChip } from '../../components/tags/TagChip.jsx';
import { useTagging } from '../../hooks/useTagging.js';
import { useTagsById } from '../../hooks/useTags.js';
import { VideoTagPicker } from '../shared/VideoTagPicker.jsx';

export function VideoTagEditor({ video }) {
  const tags = useTagsById(video.tagIds);
  const { removeTag } = useTagging([video.id]);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const closePicker = () => setIsPickerOpen(false);

  return (
    <Section title="Tags">
      <View className="flex-row flex-wrap gap-2">
        {tags.map((tag) => (
          <TagChip
            key={tag.id}
            tag={tag}
            trailingIcon={X}
            aria-label={`Remove ${tag.name}`}
            onPress={() => removeTag(tag)}
          />
        ))}
        <Pill label="Add tag" icon={Plus} onPress={() => setIsPickerOpen(true)} />
      </View>
      <Sheet label="Choose tags" isTall onClose={closePicker}>
        {isPickerOpen && <VideoTagPicker videoIds={[video.id]} onClose={closePicker} />}
      </Sheet>
    </Section>
  );
}
