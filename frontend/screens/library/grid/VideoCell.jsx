import { memo } from 'react';
import { View } from 'react-native';

import { Thumbnail } from '../../../components/Thumbnail.jsx';
import { useVideo } from '../../../hooks/useVideos.js';
import { VideoCard } from './VideoCard.jsx';

/** One grid cell. It has a card's height while its video loads, so the grid does not shift. */
export const VideoCell = memo(function VideoCell({ videoId, layout }) {
  const { data: video } = useVideo(videoId);
  return (
    <View className="p-2">
      {video ? (
        <VideoCard video={video} layout={layout} />
      ) : (
        <View style={{ paddingBottom: layout.detailsHeight }}>
          <Thumbnail className="rounded-xl" />
        </View>
      )}
    </View>
  );
});
