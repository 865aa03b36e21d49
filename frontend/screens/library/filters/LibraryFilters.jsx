import { View } from 'react-native';

import { LibrarySearchField } from './LibrarySearchField.jsx';
import { PlatformFilterRow } from './PlatformFilterRow.jsx';
import { TagFilterRow } from './TagFilterRow.jsx';

export function LibraryFilters() {
  return (
    <View className="pb-1.5">
      <LibrarySearchField />
      <PlatformFilterRow />
      <TagFilterRow />
    </View>
  );
}
