import clsx from 'clsx';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { View } from 'react-native';

import { IconButton } from './IconButton.jsx';
import { Text } from './Text.jsx';

/** `leading` or a back button sits before the title, and `children` are the trailing actions. */
export function ScreenHeader({ title, titleVariant = 'display', leading, onBack, children }) {
  return (
    <View className="min-h-14 flex-row items-center px-1.5">
      {onBack ? <IconButton label="Back" icon={ArrowLeft} onPress={onBack} /> : leading}
      <View className={clsx('flex-1', !onBack && !leading && 'pl-2.5')}>
        {title && (
          <Text variant={titleVariant} role="heading" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
