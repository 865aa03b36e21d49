import { Switch } from 'react-native';

import { useTheme } from '../theme/ThemeContext.js';

export function Toggle({ label, value, onChange }) {
  const { colors } = useTheme();
  return (
    <Switch
      accessibilityLabel={label}
      style={{ alignSelf: 'center' }}
      value={value}
      onValueChange={onChange}
      trackColor={{ false: colors.muted, true: colors.accent }}
      thumbColor={colors['on-badge']}
      activeThumbColor={colors['on-badge']}
    />
  );
}
