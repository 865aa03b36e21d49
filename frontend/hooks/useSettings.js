import { useMutation, useQuery } from '@tanstack/react-query';

import { setThemeId } from '../store/themeStore.js';
import { showToast } from '../store/toastStore.js';
import { SYSTEM_THEME_ID } from '../theme/themes.js';
import { queryKeys } from './queryKeys.js';
import { useServices } from './useServices.js';

export function useSettingsQuery() {
  const { settings } = useServices();
  return useQuery({ queryKey: queryKeys.settings, queryFn: settings.getSettings });
}

/** Returns the settings record. The root mounts no screen until it has loaded. */
export function useSettings() {
  return useSettingsQuery().data;
}

export function useEraseAllData() {
  const { erase } = useServices();
  return useMutation({
    mutationFn: erase.eraseAllData,
    onSuccess() {
      setThemeId(SYSTEM_THEME_ID);
      showToast('All data erased');
    },
  });
}
