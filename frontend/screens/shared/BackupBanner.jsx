import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import X from 'lucide-react-native/icons/x';
import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';

import { Icon } from '../../components/Icon.jsx';
import { IconButton } from '../../components/IconButton.jsx';
import { Text } from '../../components/Text.jsx';
import { useAnnouncement } from '../../components/useAnnouncement.js';
import { useDismissBackupError } from '../../hooks/useBackup.js';
import { useSettings } from '../../hooks/useSettings.js';
import { describeError } from '../../messages/describeError.js';

/** Reports a lasting backup failure, until the user dismisses it or a backup succeeds. */
export function BackupBanner() {
  const { backupErrorCode, autoBackup } = useSettings();
  const dismissError = useDismissBackupError();
  const message = useIsFocused() && backupErrorCode && describeError({ code: backupErrorCode });
  useAnnouncement(message);
  if (!message) return null;

  return (
    <View
      role="alert"
      className="mx-4 mb-3 flex-row items-center gap-3 rounded-2xl border border-danger bg-panel py-3 pl-4"
    >
      <Icon icon={CloudAlert} tone="danger" />
      <View className="flex-1">
        <Text variant="cardTitle">
          {autoBackup ? 'Backup stopped.' : 'Backup stopped. Auto-backup is off.'}
        </Text>
        <Text variant="detail" tone="muted">
          {message}
        </Text>
      </View>
      <IconButton label="Dismiss" icon={X} size={18} onPress={() => dismissError.mutate()} />
    </View>
  );
}
