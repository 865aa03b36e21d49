import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { removeShareOutcome, useShareStore } from '../../store/shareStore.js';

/** Shows the Library behind a new video, and opens the existing video for a duplicate. */
export function useShareNavigation() {
  const navigation = useNavigation();
  const outcome = useShareStore((state) => state.latestOutcome);
  useEffect(() => {
    if (outcome?.status === 'saved' && navigation.getCurrentRoute().name !== 'Library') {
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Library' }));
    }
    if (outcome?.status === 'duplicate') {
      navigation.navigate('VideoDetail', {
        videoId: outcome.videoId,
        isFromShare: Boolean(outcome.share),
      });
      removeShareOutcome(outcome);
    }
  }, [navigation, outcome]);
}
