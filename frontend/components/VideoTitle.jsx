import { useState } from 'react';

import { FadeView } from './FadeView.jsx';
import { Text } from './Text.jsx';

/** Two lines of a video's title. A title that arrives while the video is on screen fades in. */
export function VideoTitle({ video, variant }) {
  const isWaiting = video.metaStatus === 'pending' && !video.fetchedTitle && !video.titleEdited;
  // Holds an id instead of a flag because the grid recycles this component for other videos.
  const [waitingVideoId, setWaitingVideoId] = useState(null);
  if (isWaiting && waitingVideoId !== video.id) setWaitingVideoId(video.id);

  const title = (
    <Text variant={variant} tone={isWaiting ? 'muted' : 'ink'} numberOfLines={2}>
      {video.title}
    </Text>
  );
  return !isWaiting && waitingVideoId === video.id ? (
    <FadeView initialOpacity={0.3}>{title}</FadeView>
  ) : (
    title
  );
}
