import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { SYSTEM_THEME_ID } from '../theme/themes.js';

export const useThemeStore = create(
  persist(() => ({ themeId: SYSTEM_THEME_ID, isHydrated: false }), {
    name: 'theme',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ themeId }) => ({ themeId }),
    // Also called when the read fails, so a storage error cannot keep the splash screen up.
    onRehydrateStorage: () => () => useThemeStore.setState({ isHydrated: true }),
  }),
);

export function setThemeId(themeId) {
  useThemeStore.setState({ themeId });
}
