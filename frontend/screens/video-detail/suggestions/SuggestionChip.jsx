import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { IconButton } from '../../../components/IconButton.jsx';
import { Text } from '../../../components/Text.jsx';

export function SuggestionChip({ tagName, onAccept, onReject }) {
  return (
    <View className="max-w-full flex-row items-center rounded-full border border-dashed border-accent pl-4">
      <Text variant="chip" numberOfLines={1} className="shrink">
        {tagName}
      </Text>
      <IconButton
        label={`Accept ${tagName}`}
        icon={Check}
        tone="accent"
        size={18}
        onPress={onAccept}
      />
      <IconButton label={`Reject ${tagName}`} icon={X} size={18} onPress={onReject} />
    </View>
  );
}
