import clsx from 'clsx';
import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon.jsx';
import { Thumbnail } from '../../../components/Thumbnail.jsx';
import { Touchable } from '../../../components/Touchable.jsx';
import { usePlayer } from '../../../hooks/usePlayer.js';
import { useThumbnail } from '../../../hooks/useThumbnail.js';
import { ActivePlayer } from './ActivePlayer.jsx';
import { OpenExternallyButton } from './OpenExternallyButton.jsx';
import { PlaybackFailure } from './PlaybackFailure.jsx';

const OVERLAY_CLASS = 'absolute inset-0 items-center justify-center px-4';

/** The video's thumbnail, which a tap replaces with the platform's player. */
export function VideoPlayer({ video }) {
  const player = usePlayer(video);
  const thumbnailProps = useThumbnail(video);

  if (!player.page) {
    return (
      <Thumbnail {...thumbnailProps}>
        <View className={clsx(OVERLAY_CLASS, thumbnailProps.uri ? 'bg-scrim' : 'bg-panel')}>
          <OpenExternallyButton url={video.url} />
        </View>
      </Thumbnail>
    );
  }

  if (player.failure) {
    return (
      <PlaybackFailure failure={player.failure} url={video.url} onRetry={player.startPlayback} />
    );
  }

  if (player.isActive) return <ActivePlayer isLoading={player.isLoading} {...player.viewProps} />;

  return (
    <Touchable aria-label="Play video" onPress={player.startPlayback}>
      <Thumbnail {...thumbnailProps}>
        <View className={clsx(OVERLAY_CLASS, !thumbnailProps.uri && 'bg-panel')}>
          <View className="size-[60px] items-center justify-center rounded-full bg-badge">
            <Icon icon={Play} tone="on-badge" size={26} />
          </View>
        </View>
      </Thumbnail>
    </Touchable>
  );
}
