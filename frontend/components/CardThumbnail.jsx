import { getPlatformName } from '@tuckreel/core/platforms/index.js';
import { View } from 'react-native';

import { useTheme } from '../theme/ThemeContext.js';
import { Text } from './Text.jsx';
import { Thumbnail } from './Thumbnail.jsx';

/** A rounded `Thumbnail` with its platform badge and the theme's glow. */
export function CardThumbnail({ platform, children, ...thumbnailProps }) {
  const { glowStyle } = useTheme();
  return (
    <View className="rounded-xl" style={glowStyle}>
      <Thumbnail className="rounded-xl" {...thumbnailProps}>
        <View className="absolute left-2 top-2 rounded bg-badge px-1.5 py-0.5">
          <Text variant="badge" tone="on-badge" maxFontSizeMultiplier={1.5}>
            {getPlatformName(platform)}
          </Text>
        </View>
        {children}
      </Thumbnail>
    </View>
  );
}
