import { memo } from 'react';
import { View } from 'react-native';

import { Thumbnail } from '../../../components/Thumbnail.jsx';
import { useVideo } from '../../../hooks/useVideos.js';
import { useCardHeights } from './useCardHeights.js';
import { VideoCard } from './VideoCard.jsx';

/** One grid cell. It has a card's height while its video loads, so the grid does not shift. */
export const VideoCell = memo(function VideoCell({ videoId }) {
  const { data: video } = useVideo(videoId);
  const { detailsHeight } = useCardHeights();
  return (
    <View className="p-2">
      {video ? (
        <VideoCard video={video} />
      ) : (
        <View style={{ paddingBottom: detailsHeight }}>
          <Thumbnail className="rounded-xl" />
        </View>
      )}
    </View>
  );
});
