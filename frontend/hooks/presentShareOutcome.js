import { resetFilter } from '../store/filterStore.js';
import { clearSelection } from '../store/selectionStore.js';
import { addShareOutcome } from '../store/shareStore.js';
import { hideToast, showToast } from '../store/toastStore.js';

export function showDuplicateToast() {
  showToast('Already in library', 'info');
}

/** @param {import('../services/saving/shareInbox.js').ShareOutcome} outcome */
export function presentShareOutcome(outcome, { triggerHaptic }) {
  if (outcome.status === 'saved') {
    showToast('Saved');
    triggerHaptic();
    resetFilter();
    clearSelection();
  } else if (outcome.status === 'duplicate') {
    showDuplicateToast();
  } else {
    // The previous share's "Saved" must not show above a share that was not saved.
    hideToast();
  }
  addShareOutcome(outcome);
}
