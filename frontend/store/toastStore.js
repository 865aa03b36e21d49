import { create } from 'zustand';

import { describeError } from '../messages/describeError.js';

export const useToastStore = create(() => ({ toast: null }));

/** @param {'success' | 'info' | 'error'} kind */
export function showToast(message, kind = 'success') {
  useToastStore.setState({ toast: { message, kind } });
}

export function showErrorToast(error) {
  showToast(describeError(error), 'error');
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}
