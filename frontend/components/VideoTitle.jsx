import { useState } from 'react';

import { FadeView } from './FadeView.jsx';
import { Text } from './Text.jsx';

/**
 * Up to two lines of a video's title. A title that arrives while the video is on screen fades in,
 * within `reservedHeight` so that nothing below it moves.
 */
export function VideoTitle({ video, variant, reservedHeight }) {
  const isWaiting = video.metaStatus === 'pending' && !video.fetchedTitle && !video.titleEdited;
  // Holds an id instead of a flag because the grid recycles this component for other videos.
  const [waitingVideoId, setWaitingVideoId] = useState(null);
  if (isWaiting && waitingVideoId !== video.id) setWaitingVideoId(video.id);
  const hasWaited = waitingVideoId === video.id;

  const title = (
    <Text
      variant={variant}
      tone={isWaiting ? 'muted' : 'ink'}
      numberOfLines={2}
      style={hasWaited ? { minHeight: reservedHeight } : undefined}
    >
      {video.title}
    </Text>
  );
  return hasWaited && !isWaiting ? <FadeView initialOpacity={0.3}>{title}</FadeView> : title;
}
