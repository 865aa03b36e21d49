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
import { useDevice } from '../../hooks/useServices.js';
import { useVideo } from '../../hooks/useVideos.js';
import { VideoDetails } from './VideoDetails.jsx';

export function VideoDetailScreen({ route, navigation }) {
  const videoQuery = useVideo(useResolvedVideoId(route.params.videoId));
  const video = videoQuery.data;
  const { shareSource } = useDevice();
  const openLink = useOpenLink();

  const shouldClose = useIsFocused() && video === null;
  useEffect(() => {
    if (shouldClose) navigation.goBack();
  }, [shouldClose, navigation]);

  function finishShare() {
    navigation.goBack();
    shareSource.returnToSourceApp();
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
        {video && <VideoDetails key={video.id} video={video} />}
        {video === undefined && (
          <QueryStatus query={videoQuery} errorTitle="Can't open this video" />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}
