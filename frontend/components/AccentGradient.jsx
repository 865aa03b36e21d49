import clsx from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/ThemeContext.js';

const START_POINT = { x: 0, y: 0 };
const END_POINT = { x: 1, y: 1 };
const BACKGROUND_STYLE = [StyleSheet.absoluteFill, { zIndex: -1 }];

/** A view whose background is the theme's accent gradient. */
export function AccentGradient({ className, children }) {
  const { colors } = useTheme();
  return (
    <View className={clsx('overflow-hidden', className)}>
      <LinearGradient
        colors={[colors.accent, colors['accent-end']]}
        start={START_POINT}
        end={END_POINT}
        style={BACKGROUND_STYLE}
      />
      {children}
    </View>
  );
}
