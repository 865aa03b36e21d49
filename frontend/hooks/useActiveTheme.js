import { useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { setThemeId, useThemeStore } from '../store/themeStore.js';
import { isThemeLocked, SYSTEM_THEME_ID, THEMES } from '../theme/themes.js';
import { useDevice } from './useServices.js';
import { useSettingsQuery } from './useSettings.js';

/** Returns the theme to draw, and reverts a premium choice to System when premium has lapsed. */
export function useActiveTheme() {
  const themeId = useThemeStore((state) => state.themeId);
  const { data: settings } = useSettingsQuery();
  const isLocked = isThemeLocked(themeId, settings?.isPremium);

  // A stale entitlement is not a lapse: the store has not answered yet.
  const hasLapsed = isLocked && settings?.isEntitlementStale === false;
  useEffect(() => {
    if (hasLapsed) setThemeId(SYSTEM_THEME_ID);
  }, [hasLapsed]);

  const followsSystem = isLocked || !(themeId in THEMES);
  const systemTheme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
  const theme = followsSystem ? systemTheme : THEMES[themeId];

  const { applyNativeTheme } = useDevice();
  useEffect(() => {
    applyNativeTheme(theme, { followsSystem });
  }, [applyNativeTheme, theme, followsSystem]);

  return theme;
}
