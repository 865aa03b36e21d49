import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

/** Applies `theme` to what the system draws: pickers, menus and the window behind the app. */
export function applyNativeTheme({ isDark, colors }, { followsSystem }) {
  const colorScheme = isDark ? 'dark' : 'light';
  Appearance.setColorScheme(followsSystem ? 'unspecified' : colorScheme);
  setBackgroundColorAsync(colors.canvas);
}
