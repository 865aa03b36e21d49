import { useMappingHelper } from '@shopify/flash-list';
import clsx from 'clsx';
import { View } from 'react-native';

import { getTagTint } from '../../../components/tags/getTagTint.js';
import { TagDot } from '../../../components/tags/TagDot.jsx';
import { Text } from '../../../components/Text.jsx';
import { useTagsById } from '../../../hooks/useTags.js';

// An ellipsis would save no room on names this short, so only the longer ones shrink.
const SHORT_NAME_PATTERN = /^[ -~]{1,5}$/;

export function CardTags({ tagIds, maxChipCount }) {
  const tags = useTagsById(tagIds);
  // Lets a recycled card update its chips instead of mounting new ones.
  const { getMappingKey } = useMappingHelper();
  return (
    <View className="flex-row items-center gap-0.5">
      <View className="shrink flex-row gap-[3px] overflow-hidden rounded-full">
        {tags.slice(0, maxChipCount).map((tag, index) => (
          <View
            key={getMappingKey(tag.id, index)}
            className={clsx(
              'flex-row items-center gap-[3px] rounded-full py-0.5 pl-1 pr-[5px]',
              !SHORT_NAME_PATTERN.test(tag.name) && 'min-w-[44px] shrink',
            )}
            style={{ backgroundColor: getTagTint(tag.color) }}
          >
            <TagDot color={tag.color} size={6} />
            <Text variant="smallChip" numberOfLines={1} className="shrink">
              {tag.name}
            </Text>
          </View>
        ))}
      </View>
      {tags.length > maxChipCount && (
        <Text variant="smallChip" tone="muted">
          +{tags.length - maxChipCount}
        </Text>
      )}
    </View>
  );
}
