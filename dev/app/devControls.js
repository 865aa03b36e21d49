import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const DEV_CONTROLS_STORAGE_KEY = 'devControls';

/** The dev panel's switches. They stand for the world outside the app, so they survive a reload. */
export const useDevControls = create(
  persist(
    () => ({
      isAirplaneMode: false,
      isDiskFull: false,
      /** @type {'free' | 'premium' | 'lapsed' | 'unreachable'} */
      storeState: 'free',
      /** @type {'success' | 'cancel' | 'failure'} */
      purchaseResult: 'success',
    }),
    { name: DEV_CONTROLS_STORAGE_KEY, storage: createJSONStorage(() => AsyncStorage) },
  ),
);

export async function waitForDevControls() {
  if (!useDevControls.persist.hasHydrated()) await useDevControls.persist.rehydrate();
}
