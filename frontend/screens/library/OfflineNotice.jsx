import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';

import { Icon } from '../../components/Icon.jsx';
import { Text } from '../../components/Text.jsx';
import { useIsOnline } from '../../hooks/useIsOnline.js';

export function OfflineNotice() {
  if (useIsOnline()) return null;
  return (
    <View className="flex-row items-center gap-2 px-4 pb-1">
      <Icon icon={WifiOff} tone="muted" size={14} />
      <Text variant="caption" tone="muted" className="shrink">
        You&apos;re offline. Titles fill in when you reconnect.
      </Text>
    </View>
  );
}
