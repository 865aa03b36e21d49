import { create } from 'zustand';

/** The open sheets and dialogs as `{ id, close }`, topmost last. */
export const useOverlayStore = create(() => ({ overlays: [] }));

/** Registers an overlay and returns the function that unregisters it. */
export function registerOverlay(overlay) {
  useOverlayStore.setState(({ overlays }) => ({ overlays: [...overlays, overlay] }));
  return () =>
    useOverlayStore.setState(({ overlays }) => ({
      overlays: overlays.filter((other) => other !== overlay),
    }));
}

export function closeAllOverlays() {
  for (const overlay of useOverlayStore.getState().overlays) overlay.close();
}
