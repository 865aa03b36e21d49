import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { CardThumbnail } from '../../../components/CardThumbnail.jsx';
import { CheckMark } from '../../../components/CheckMark.jsx';
import { Text } from '../../../components/Text.jsx';
import { VideoTitle } from '../../../components/VideoTitle.jsx';
import { useDevice } from '../../../hooks/useServices.js';
import { useThumbnail } from '../../../hooks/useThumbnail.js';
import { capitalizeText, formatDay } from '../../../messages/format.js';
import {
  selectIsSelecting,
  toggleSelection,
  useSelectionStore,
} from '../../../store/selectionStore.js';
import { CardPressable } from './CardPressable.jsx';
import { CardTags } from './CardTags.jsx';

export function VideoCard({ video, layout }) {
  const navigation = useNavigation();
  const { triggerHaptic } = useDevice();
  const thumbnail = useThumbnail(video);
  const isSelecting = useSelectionStore(selectIsSelecting);
  const isSelected = useSelectionStore((state) => state.selectedIds.has(video.id));

  function handlePress() {
    if (isSelecting) toggleSelection(video.id);
    else navigation.navigate('VideoDetail', { videoId: video.id });
  }

  function handleLongPress() {
    triggerHaptic();
    toggleSelection(video.id);
  }

  return (
    <CardPressable
      testID="video-card"
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelecting ? isSelected : undefined}
      onPress={handlePress}
      onLongPress={handleLongPress}
    >
      <CardThumbnail platform={video.platform} {...thumbnail}>
        {isSelected && <View className="absolute inset-0 rounded-xl border-[3px] border-accent" />}
        {isSelecting && (
          <View className="absolute right-2 top-2">
            <CheckMark checked={isSelected} />
          </View>
        )}
      </CardThumbnail>
      <View className="gap-1 pt-2" style={{ height: layout.detailsHeight }}>
        <VideoTitle video={video} variant="cardTitle" reservedHeight={layout.titleHeight} />
        {video.tagIds.length > 0 && (
          <CardTags tagIds={video.tagIds} maxChipCount={layout.maxChipCount} />
        )}
        <Text variant="caption" tone="muted">
          {capitalizeText(formatDay(video.createdAt))}
        </Text>
      </View>
    </CardPressable>
  );
}
