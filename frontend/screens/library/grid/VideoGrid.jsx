import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../../components/Button.jsx';
import { QueryStatus } from '../../../components/QueryStatus.jsx';
import { Text } from '../../../components/Text.jsx';
import { useVideoIds } from '../../../hooks/useVideos.js';
import { clearFilter, useFilterStore } from '../../../store/filterStore.js';
import { usePagination } from './usePagination.js';
import { VideoList } from './VideoList.jsx';

export function VideoGrid() {
  const filter = useFilterStore();
  const videoIdsQuery = useVideoIds(filter);
  const videoIds = videoIdsQuery.data;
  const loadNextPage = usePagination(videoIdsQuery);
  const [width, setWidth] = useState(0);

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
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && videoIds && (
        <VideoList ref={listRef} videoIds={videoIds} width={width} onEndReached={loadNextPage} />
      )}
      {!videoIds && <QueryStatus query={videoIdsQuery} errorTitle="Can't load your videos" />}
      {videoIds?.length === 0 && (
        // At the top, where the search keyboard cannot cover it.
        <View className="absolute left-0 right-0 top-0 items-center gap-4 p-8">
          <Text variant="title">No matches</Text>
          <Button label="Clear filters" variant="secondary" onPress={clearFilter} />
        </View>
      )}
    </View>
  );
}
