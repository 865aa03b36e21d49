import VideoOff from 'lucide-react-native/icons/video-off';
import { View } from 'react-native';

import { Button } from '../../../components/Button.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { Text } from '../../../components/Text.jsx';
import { useAnnouncement } from '../../../components/useAnnouncement.js';
import { OpenExternallyButton } from './OpenExternallyButton.jsx';

const TITLE = "Can't play here";

const FAILURES = {
  removed: { message: 'This video was removed or made private.' },
  unembeddable: { message: "This video can't be played inside other apps." },
  offline: { message: "You're offline. Reconnect to watch this video.", canRetry: true },
  timeout: { message: 'The player took too long to load.', canRetry: true },
  'load-error': { message: "The player couldn't load this video.", canRetry: true },
};

export function PlaybackFailure({ failure, url, onRetry }) {
  const { message, canRetry } = FAILURES[failure];
  useAnnouncement(`${TITLE}. ${message}`);

  return (
    <View className="min-h-[220px] items-center justify-center gap-1 bg-panel p-4">
      <Icon icon={VideoOff} tone="muted" size={28} />
      <View role="alert" className="gap-0.5 py-1">
        <Text variant="strong" className="text-center">
          {TITLE}
        </Text>
        <Text variant="detail" tone="muted" className="text-center">
          {message}
        </Text>
      </View>
      <View className="mt-1 flex-row flex-wrap justify-center gap-1">
        <OpenExternallyButton url={url} />
        {canRetry && <Button label="Try again" variant="text" onPress={onRetry} />}
      </View>
    </View>
  );
}
