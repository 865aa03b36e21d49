import { View } from 'react-native';

import { Button } from '../../components/Button.jsx';
import { Text } from '../../components/Text.jsx';

export function RestoreProgress({ progress, onCancel }) {
  const percent = Math.round(progress * 100);
  return (
    <View className="flex-1 items-center justify-center gap-4 px-10 pb-20">
      <Text variant="title">Restoring your library…</Text>
      <View
        accessible
        role="progressbar"
        aria-label="Restore progress"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="h-2 w-full max-w-[360px] overflow-hidden rounded-full bg-line"
      >
        <View className="h-full rounded-full bg-accent" style={{ width: `${percent}%` }} />
      </View>
      <Text tone="muted">{percent}%</Text>
      <View className="min-h-12">
        {onCancel && <Button label="Cancel" variant="text" onPress={onCancel} />}
      </View>
    </View>
  );
}
