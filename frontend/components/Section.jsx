import { View } from 'react-native';

import { Icon } from './Icon.jsx';
import { Text } from './Text.jsx';

export function Section({ title, icon, tone = 'muted', children }) {
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-1.5">
        {icon && <Icon icon={icon} tone={tone} size={15} />}
        <Text variant="section" tone={tone} role="heading" aria-level={2}>
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}
