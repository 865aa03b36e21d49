import { hideToast } from '../store/toastStore.js';
import { useDevice } from './useServices.js';

export function useReturnToSourceApp() {
  const { shareSource } = useDevice();
  return function returnToSourceApp() {
    // Android pauses the toast's timer, so it would still show at the next launch.
    hideToast();
    shareSource.returnToSourceApp();
  };
}
