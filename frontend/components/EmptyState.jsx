import { View } from 'react-native';

import { Icon } from './Icon.jsx';
import { ScreenScrollView } from './ScreenScrollView.jsx';
import { Text } from './Text.jsx';

/** Fills the space of missing content with a message. `children` are the actions. */
export function EmptyState({ icon, title, description, children }) {
  return (
    <ScreenScrollView className="items-center justify-center px-10">
      <View className="items-center gap-5 pb-20 pt-6">
        <View className="h-24 w-24 items-center justify-center rounded-full bg-panel">
          <Icon icon={icon} tone="accent" size={40} />
        </View>
        <View className="gap-2">
          <Text variant={description ? 'title' : 'label'} className="text-center">
            {title}
          </Text>
          {description && (
            <Text tone="muted" className="text-center">
              {description}
            </Text>
          )}
        </View>
        {children}
      </View>
    </ScreenScrollView>
  );
}
