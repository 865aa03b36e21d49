import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../theme/ThemeContext.js';
import { ThemeWash } from './ThemeWash.jsx';

/** A screen's background and safe area. On a tab, the tab bar covers the bottom inset. */
export function Screen({ isTab = false, children }) {
  const { washes = [] } = useTheme();
  const insets = useSafeAreaInsets();
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isTab ? 0 : insets.bottom,
  };
  return (
    <View className="flex-1 bg-canvas" style={safeAreaStyle}>
      {washes.map((wash) => (
        <ThemeWash key={wash.color} {...wash} />
      ))}
      {children}
    </View>
  );
}
