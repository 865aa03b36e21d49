import { FlashList } from '@shopify/flash-list';
import { memo, useCallback, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { getGridLayout, GRID_GAP } from './gridLayout.js';
import { VideoCell } from './VideoCell.jsx';

// The bottom padding keeps the last row clear of the Add button.
const CONTENT_STYLE = { paddingHorizontal: GRID_GAP / 2, paddingBottom: 80 };
// Left on, it would keep a newly saved video above the viewport.
const SCROLL_ANCHORING = { disabled: true };
// Each search renders every mounted card. FlashList's buffer is twice this: about one row.
const DRAW_DISTANCE = 100;

const getCellKey = (videoId) => videoId;

/** Memoized, because each render of FlashList measures every mounted cell. */
export const VideoList = memo(function VideoList({ ref, videoIds, width, onEndReached }) {
  const { fontScale } = useWindowDimensions();
  const layout = useMemo(() => getGridLayout(width, fontScale), [width, fontScale]);
  const renderCell = useCallback(
    ({ item: videoId }) => <VideoCell videoId={videoId} layout={layout} />,
    [layout],
  );
  return (
    <FlashList
      ref={ref}
      testID="video-grid"
      data={videoIds}
      renderItem={renderCell}
      keyExtractor={getCellKey}
      numColumns={layout.columnCount}
      drawDistance={DRAW_DISTANCE}
      contentContainerStyle={CONTENT_STYLE}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onEndReached={onEndReached}
      onEndReachedThreshold={3}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
});
