import { useSyncExternalStore } from 'react';

import { useDevice } from './useServices.js';

export function useIsOnline() {
  const { network } = useDevice();
  return useSyncExternalStore(network.subscribe, network.isOnline);
}
