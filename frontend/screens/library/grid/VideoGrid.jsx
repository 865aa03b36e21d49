import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '../../../components/Button.jsx';
import { EmptyState } from '../../../components/EmptyState.jsx';
import { QueryStatus } from '../../../components/QueryStatus.jsx';
import { useVideoIds } from '../../../hooks/useVideos.js';
import { clearFilter, useFilterStore } from '../../../store/filterStore.js';
import { getGridLayout, GRID_GAP } from './gridLayout.js';
import { VideoCell } from './VideoCell.jsx';

// The bottom padding keeps the last row clear of the Add button.
const CONTENT_STYLE = { paddingHorizontal: GRID_GAP / 2, paddingBottom: 80 };
// Left on, it would keep a newly saved video above the viewport.
const SCROLL_ANCHORING = { disabled: true };

const getCellKey = (videoId) => videoId;

export function VideoGrid() {
  const filter = useFilterStore();
  const videoIdsQuery = useVideoIds(filter);
  const { data: videoIds, hasNextPage, fetchNextPage } = videoIdsQuery;
  const { fontScale } = useWindowDimensions();
  const [gridWidth, setGridWidth] = useState(0);
  const layout = useMemo(() => getGridLayout(gridWidth, fontScale), [gridWidth, fontScale]);
  const renderCell = useCallback(
    ({ item: videoId }) => <VideoCell videoId={videoId} layout={layout} />,
    [layout],
  );

  const listRef = useRef(null);
  useScrollToTop(listRef);
  // A save resets the filter too, so this also reveals the new video.
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [filter]);

  return (
    <View
      testID="video-grid-frame"
      className="flex-1"
      onLayout={(event) => setGridWidth(event.nativeEvent.layout.width || gridWidth)}
    >
      {gridWidth > 0 && videoIds && (
        <FlashList
          ref={listRef}
          testID="video-grid"
          data={videoIds}
          renderItem={renderCell}
          keyExtractor={getCellKey}
          numColumns={layout.columnCount}
          contentContainerStyle={CONTENT_STYLE}
          maintainVisibleContentPosition={SCROLL_ANCHORING}
          onEndReached={() => hasNextPage && fetchNextPage({ cancelRefetch: false })}
          onEndReachedThreshold={3}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
        />
      )}
      {!videoIds && <QueryStatus query={videoIdsQuery} errorTitle="Can't load your videos" />}
      {videoIds?.length === 0 && (
        <View className="absolute inset-0">
          <EmptyState icon={SearchX} title="No matches">
            <Button label="Clear filters" variant="secondary" onPress={clearFilter} />
          </EmptyState>
        </View>
      )}
    </View>
  );
}
