import { ActivityIndicator } from 'react-native';

import { useTheme } from '../theme/ThemeContext.js';

export function Spinner({ tone = 'accent' }) {
  const { colors } = useTheme();
  return <ActivityIndicator color={colors[tone]} accessible accessibilityLabel="Loading" />;
}
