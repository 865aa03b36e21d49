import { Sheet } from '../../components/overlays/Sheet.jsx';
import { useReturnToSourceApp } from '../../hooks/useReturnToSourceApp.js';
import { removeShareOutcome, useShareStore } from '../../store/shareStore.js';
import { SavedShare } from './SavedShare.jsx';
import { UnsavedShare } from './UnsavedShare.jsx';
import { useShareNavigation } from './useShareNavigation.js';

/** Shows the outcome of the latest share over any screen. Failed saves come first. */
export function ShareReceiver() {
  const outcome = useShareStore((state) => state.failedOutcomes[0] ?? state.latestOutcome);
  const returnToSourceApp = useReturnToSourceApp();
  useShareNavigation();

  function dismissOutcome() {
    if (outcome) removeShareOutcome(outcome);
  }

  function finishShare() {
    dismissOutcome();
    if (outcome.share) returnToSourceApp();
  }

  function renderOutcome() {
    if (!outcome || outcome.status === 'duplicate') return null;
    if (outcome.status === 'saved')
      return <SavedShare savedVideoId={outcome.videoId} onDone={finishShare} />;
    return <UnsavedShare outcome={outcome} onDismiss={dismissOutcome} onDone={finishShare} />;
  }

  // Only "Discard" drops a link that could not be saved.
  return (
    <Sheet label="Shared link" onClose={outcome?.status === 'failed' ? undefined : dismissOutcome}>
      {renderOutcome()}
    </Sheet>
  );
}
