import { View } from 'react-native';

import { Text } from '../Text.jsx';

export function SheetHeader({ title, children }) {
  return (
    <View className="min-h-9 flex-row items-center justify-between gap-3">
      <Text variant="title" role="heading" numberOfLines={2} className="shrink">
        {title}
      </Text>
      {children}
    </View>
  );
}
