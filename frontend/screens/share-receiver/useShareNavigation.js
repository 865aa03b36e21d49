import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { closeAllOverlays } from '../../store/overlayStore.js';
import { removeShareOutcome, useShareStore } from '../../store/shareStore.js';

/** Pushes a screen for another video, because reusing the open one would drop its drafts. */
function openVideo(navigation, params) {
  const isOpen = navigation.getCurrentRoute().params?.videoId === params.videoId;
  if (isOpen) navigation.navigate('VideoDetail', params);
  else navigation.dispatch(StackActions.push('VideoDetail', params));
}

/** Shows the Library behind a new video, and opens the existing video for a duplicate. */
export function useShareNavigation() {
  const navigation = useNavigation();
  const outcome = useShareStore((state) => state.latestOutcome);
  useEffect(() => {
    if (outcome?.status === 'saved' && navigation.getCurrentRoute().name !== 'Library') {
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Library' }));
    }
    if (outcome?.status === 'duplicate') {
      closeAllOverlays();
      openVideo(navigation, { videoId: outcome.videoId, isFromShare: Boolean(outcome.share) });
      removeShareOutcome(outcome);
    }
  }, [navigation, outcome]);
}
