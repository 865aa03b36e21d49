import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { filterTagsByName, sortTagsByUse } from '@tuckreel/core/tags/tagLists.js';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton.jsx';
import { SearchField } from '../../components/SearchField.jsx';
import { TagRow } from '../../components/tags/TagRow.jsx';
import { Text } from '../../components/Text.jsx';
import { filterByTag } from '../../store/filterStore.js';

// FlashList's buffer is twice this: about four rows.
const DRAW_DISTANCE = 110;

const getTagId = (tag) => tag.id;

export function TagList({ tags, sortOrder, onOpenMenu }) {
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const matchingTags = filterTagsByName(tags, query);

  function showTaggedVideos(tag) {
    filterByTag(tag.id);
    navigation.navigate('Library');
  }

  function renderTag({ item: tag }) {
    return (
      <View className="flex-row items-center border-b border-line pr-1.5">
        <TagRow tag={tag} onPress={() => showTaggedVideos(tag)} className="flex-1 pl-4" />
        <IconButton
          label={`Options for ${tag.name}`}
          icon={EllipsisVertical}
          tone="muted"
          size={20}
          onPress={() => onOpenMenu(tag)}
        />
      </View>
    );
  }

  return (
    <View className="flex-1">
      <View className="px-4 pb-2">
        <SearchField label="Find a tag" value={query} onChangeText={setQuery} />
      </View>
      <FlashList
        key={sortOrder}
        data={sortOrder === 'use' ? sortTagsByUse(matchingTags) : matchingTags}
        renderItem={renderTag}
        keyExtractor={getTagId}
        drawDistance={DRAW_DISTANCE}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <Text tone="muted" className="p-8 text-center">
            No matching tags
          </Text>
        }
      />
    </View>
  );
}
