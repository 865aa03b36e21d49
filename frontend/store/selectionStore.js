import { create } from 'zustand';

/** Multi-select is active while `selectedIds` is not empty. */
export const useSelectionStore = create(() => ({ selectedIds: new Set() }));

export const selectIsSelecting = (state) => state.selectedIds.size > 0;

export function setSelection(videoIds) {
  useSelectionStore.setState({ selectedIds: new Set(videoIds) });
}

export function clearSelection() {
  setSelection([]);
}

export function toggleSelection(videoId) {
  const selectedIds = new Set(useSelectionStore.getState().selectedIds);
  if (!selectedIds.delete(videoId)) selectedIds.add(videoId);
  useSelectionStore.setState({ selectedIds });
}

export function deselectVideos(videoIds) {
  const selectedIds = new Set(useSelectionStore.getState().selectedIds);
  for (const videoId of videoIds) selectedIds.delete(videoId);
  useSelectionStore.setState({ selectedIds });
}
