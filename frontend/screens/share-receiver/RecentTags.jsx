import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { Pill } from '../../components/Pill.jsx';
import { Section } from '../../components/Section.jsx';
import { TagChip } from '../../components/tags/TagChip.jsx';
import { useTagging } from '../../hooks/useTagging.js';
import { useTags } from '../../hooks/useTags.js';
import { useStableRecentTags } from './useStableRecentTags.js';

export function RecentTags({ videoId, onCreateFirstTag }) {
  const { data: tags } = useTags();
  const { getCheckedState, toggleTag } = useTagging([videoId]);
  const recentTags = useStableRecentTags(tags ?? [], getCheckedState);
  const hasNoTags = tags?.length === 0;

  return (
    <Section title={hasNoTags ? 'Tag it to find it later' : 'Recent tags'}>
      <View className="flex-row flex-wrap gap-2 pb-2">
        {hasNoTags && <Pill label="Create your first tag" icon={Plus} onPress={onCreateFirstTag} />}
        {recentTags.map((tag) => (
          <TagChip
            key={tag.id}
            role="checkbox"
            tag={tag}
            isChecked={getCheckedState(tag)}
            onPress={() => toggleTag(tag)}
          />
        ))}
      </View>
    </Section>
  );
}
