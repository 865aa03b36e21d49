import { View } from 'react-native';

import { CardThumbnail } from '../../components/CardThumbnail.jsx';
import { Text } from '../../components/Text.jsx';
import { VideoTitle } from '../../components/VideoTitle.jsx';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useThumbnail } from '../../hooks/useThumbnail.js';
import { useVideo } from '../../hooks/useVideos.js';
import { describeLookup } from '../../messages/describeLookup.js';
import { formatCount } from '../../messages/format.js';
import { useShareStore } from '../../store/shareStore.js';

function PreviewContent({ video }) {
  const thumbnail = useThumbnail(video);
  const isOnline = useIsOnline();
  const earlierCount = useShareStore((state) => state.savedCount - 1);
  return (
    <>
      <View className="w-[136px]">
        <CardThumbnail platform={video.platform} {...thumbnail} />
      </View>
      <View className="flex-1 gap-0.5">
        <VideoTitle video={video} variant="strong" />
        <Text variant="caption" tone="muted" numberOfLines={earlierCount > 0 ? 1 : 2}>
          {describeLookup(video, isOnline) ?? video.authorName}
        </Text>
        {earlierCount > 0 && (
          <Text variant="caption" tone="accent">
            and {formatCount(earlierCount, 'more video')}
          </Text>
        )}
      </View>
    </>
  );
}

/** Its minimum height fits the tallest content, so the chips below stay still as it fills in. */
export function SavedVideoPreview({ videoId }) {
  const { data: video } = useVideo(videoId);
  return (
    <View className="min-h-20 flex-row gap-3">{video && <PreviewContent video={video} />}</View>
  );
}
