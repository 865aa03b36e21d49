import { View } from 'react-native';

import { getTagTint } from '../../../components/tags/getTagTint.js';
import { TagDot } from '../../../components/tags/TagDot.jsx';
import { Text } from '../../../components/Text.jsx';
import { useTagsById } from '../../../hooks/useTags.js';

const MAX_CHIP_COUNT = 3;

export function CardTags({ tagIds }) {
  const tags = useTagsById(tagIds);
  return (
    <View className="flex-row items-center gap-[3px]">
      {tags.slice(0, MAX_CHIP_COUNT).map((tag) => (
        <View
          key={tag.id}
          className="min-w-[40px] shrink flex-row items-center gap-[3px] rounded-full px-[5px] py-0.5"
          style={{ backgroundColor: getTagTint(tag.color) }}
        >
          <TagDot color={tag.color} size={6} />
          <Text variant="smallChip" numberOfLines={1} className="shrink">
            {tag.name}
          </Text>
        </View>
      ))}
      {tags.length > MAX_CHIP_COUNT && (
        <Text variant="smallChip" tone="muted">
          +{tags.length - MAX_CHIP_COUNT}
        </Text>
      )}
    </View>
  );
}
