import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';

import { buildPlayerPage } from '../services/playback/buildPlayerPage.js';
import { getNavigationAction } from '../services/playback/getNavigationAction.js';
import { parsePlayerEvent } from '../services/playback/parsePlayerEvent.js';
import { useIsOnline } from './useIsOnline.js';
import { useOpenLink } from './useOpenLink.js';

export const PLAYER_TIMEOUT_MS = 15_000;

const isActiveStatus = (status) => status === 'loading' || status === 'ready';

/**
 * Runs one video's embedded player. `PlayerView` takes `viewProps`, and is mounted only while
 * `isActive`, so playback stops whenever the status leaves 'loading' and 'ready'.
 *
 * `page` is null when the video's site has no player. `failure` is null, 'offline', 'timeout',
 * 'removed', 'unembeddable' or 'load-error'.
 */
export function usePlayer({ url, canonicalUrl, platform }) {
  const isOnline = useIsOnline();
  const openLink = useOpenLink();
  const page = useMemo(
    () => buildPlayerPage({ url, canonicalUrl, platform }),
    [url, canonicalUrl, platform],
  );
  const [status, setStatus] = useState('idle');
  const isActive = isActiveStatus(status);

  useEffect(() => {
    if (status !== 'loading') return undefined;
    const timer = setTimeout(() => setStatus('timeout'), PLAYER_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  // A web view keeps playing sound under another screen and, on Android, in the background.
  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'background') setStatus('idle');
      });
      return () => {
        subscription.remove();
        setStatus('idle');
      };
    }, []),
  );

  // An event that arrives just after a failure or a stop must not restart the player.
  function applyPlayerEvent(event) {
    if (event)
      setStatus((currentStatus) => (isActiveStatus(currentStatus) ? event : currentStatus));
  }

  function handleNavigation(navigation) {
    const action = getNavigationAction(navigation);
    if (action === 'open-externally') openLink(navigation.url);
    return action === 'load';
  }

  return {
    page,
    isActive,
    isLoading: status === 'loading',
    failure: isActive || status === 'idle' ? null : status,
    startPlayback: () => setStatus(isOnline ? 'loading' : 'offline'),
    viewProps: {
      page,
      onMessage: (messageText) => applyPlayerEvent(parsePlayerEvent(messageText, platform)),
      onNavigate: handleNavigation,
      onError: () => applyPlayerEvent('load-error'),
    },
  };
}
