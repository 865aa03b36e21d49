import { useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { setThemeId, useThemeStore } from '../store/themeStore.js';
import { isThemeLocked, resolveTheme, SYSTEM_THEME_ID } from '../theme/themes.js';
import { useSettingsQuery } from './useSettings.js';

/** Returns the theme to draw, and reverts a premium choice to System when premium has lapsed. */
export function useActiveTheme() {
  const themeId = useThemeStore((state) => state.themeId);
  const systemScheme = useColorScheme();
  const { data: settings } = useSettingsQuery();

  const hasLapsed = settings !== undefined && isThemeLocked(themeId, settings.isPremium);
  useEffect(() => {
    if (hasLapsed) setThemeId(SYSTEM_THEME_ID);
  }, [hasLapsed]);

  return resolveTheme({ themeId, isPremium: settings?.isPremium, systemScheme });
}
