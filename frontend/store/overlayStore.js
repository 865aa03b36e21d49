import { create } from 'zustand';

/** The ids of the open sheets and dialogs, topmost last. */
export const useOverlayStore = create(() => ({ overlayIds: [] }));

/** Registers an overlay and returns the function that unregisters it. */
export function registerOverlay(overlayId) {
  useOverlayStore.setState(({ overlayIds }) => ({ overlayIds: [...overlayIds, overlayId] }));
  return () =>
    useOverlayStore.setState(({ overlayIds }) => ({
      overlayIds: overlayIds.filter((id) => id !== overlayId),
    }));
}
