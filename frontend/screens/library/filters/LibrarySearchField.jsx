import { View } from 'react-native';

import { SearchField } from '../../../components/SearchField.jsx';
import { useVideoCount } from '../../../hooks/useVideos.js';
import { formatCount } from '../../../messages/format.js';
import { updateFilter, useFilterStore } from '../../../store/filterStore.js';

export function LibrarySearchField() {
  const searchText = useFilterStore((state) => state.searchText);
  const { data: videoCount = 0 } = useVideoCount();
  return (
    <View className="px-4 pb-2">
      <SearchField
        label={`Search ${formatCount(videoCount, 'video')}`}
        value={searchText}
        onChangeText={(text) => updateFilter({ searchText: text })}
      />
    </View>
  );
}
