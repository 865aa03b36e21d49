import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { useMemo } from 'react';
import { View } from 'react-native';

import { ThemeContext } from './ThemeContext.js';

function buildColorVariables(colors) {
  const entries = Object.entries(colors).map(([token, color]) => [`--color-${token}`, color]);
  return vars(Object.fromEntries(entries));
}

/** Applies `theme` to its children, as CSS variables and as context. */
export function ThemedRoot({ theme, children }) {
  const colorVariables = useMemo(() => buildColorVariables(theme.colors), [theme]);
  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <View
        style={colorVariables}
        className="flex-1 overflow-hidden bg-canvas"
        testID="themed-root"
      >
        {children}
      </View>
    </ThemeContext>
  );
}
