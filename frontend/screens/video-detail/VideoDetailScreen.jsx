import { useIsFocused } from '@react-navigation/native';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useEffect } from 'react';
import { KeyboardAvoidingView } from 'react-native';

import { Button } from '../../components/Button.jsx';
import { IconButton } from '../../components/IconButton.jsx';
import { QueryStatus } from '../../components/QueryStatus.jsx';
import { Screen } from '../../components/Screen.jsx';
import { ScreenHeader } from '../../components/ScreenHeader.jsx';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useResolvedVideoId } from '../../hooks/useResolvedVideoId.js';
import { useReturnToSourceApp } from '../../hooks/useReturnToSourceApp.js';
import { useVideo } from '../../hooks/useVideos.js';
import { countMergesInto, useMergedVideoStore } from '../../store/mergedVideoStore.js';
import { VideoDetails } from './VideoDetails.jsx';

export function VideoDetailScreen({ route, navigation }) {
  const videoQuery = useVideo(useResolvedVideoId(route.params.videoId));
  const video = videoQuery.data;
  // A merge changes the note, so it must also reset the drafts.
  const mergeCount = useMergedVideoStore((replacementIds) =>
    countMergesInto(replacementIds, video?.id),
  );
  const returnToSourceApp = useReturnToSourceApp();
  const openLink = useOpenLink();

  const shouldClose = useIsFocused() && video === null;
  useEffect(() => {
    if (shouldClose) navigation.goBack();
  }, [shouldClose, navigation]);

  function finishShare() {
    navigation.goBack();
    returnToSourceApp();
  }

  return (
    <Screen>
      <ScreenHeader onBack={() => navigation.goBack()}>
        {video && (
          <IconButton
            label="Open original"
            icon={ExternalLink}
            onPress={() => openLink(video.url)}
          />
        )}
        {route.params.isFromShare && <Button label="Done" variant="text" onPress={finishShare} />}
      </ScreenHeader>
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        {video && <VideoDetails key={`${video.id}/${mergeCount}`} video={video} />}
        {video === undefined && (
          <QueryStatus query={videoQuery} errorTitle="Can't open this video" />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}
