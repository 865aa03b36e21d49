import { create } from 'zustand';

/** What the share receiver shows. Each outcome is a `ShareOutcome`. */
export const useShareStore = create(() => ({
  latestOutcome: null,
  /** Kept apart from `latestOutcome`, so that a later share cannot hide an unsaved link. */
  failedOutcomes: [],
  /** Links saved since the receiver opened. */
  savedCount: 0,
}));

export function addShareOutcome(outcome) {
  useShareStore.setState(({ failedOutcomes, savedCount }) =>
    outcome.status === 'failed'
      ? { failedOutcomes: [...failedOutcomes, outcome] }
      : { latestOutcome: outcome, savedCount: savedCount + Number(outcome.status === 'saved') },
  );
}

export function removeShareOutcome(outcome) {
  useShareStore.setState(({ latestOutcome, failedOutcomes }) =>
    outcome === latestOutcome
      ? { latestOutcome: null, savedCount: 0 }
      : { failedOutcomes: failedOutcomes.filter((failedOutcome) => failedOutcome !== outcome) },
  );
}
