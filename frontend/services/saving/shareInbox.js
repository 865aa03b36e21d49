import { createNanoEvents } from 'nanoevents';

import { ServiceError } from '../ServiceError.js';

/**
 * @typedef {object} Share
 * @property {string} text
 * @property {boolean} mayBeReplay True for an Android launch intent, which Recents can repeat.
 * @property {() => void} acknowledge Lets the share source discard its copy of the share.
 *
 * @typedef {object} ShareOutcome
 * @property {'saved' | 'duplicate' | 'replayed' | 'invalid' | 'failed'} status
 * @property {Share} [share] Absent for a link entered in Add Link.
 * @property {string} [videoId] Set for 'saved' and 'duplicate'.
 * @property {Error} [error] Set for 'invalid' and 'failed'.
 */

/** Saves every incoming share, whether or not a screen is mounted. */
export function createShareInbox({ shareSource, saving }) {
  const events = createNanoEvents();

  async function getOutcome({ text, mayBeReplay }) {
    try {
      return await saving.saveSharedText(text, { mayBeReplay });
    } catch (error) {
      return { status: error instanceof ServiceError ? 'invalid' : 'failed', error };
    }
  }

  /** @param {Share} share */
  async function receiveShare(share) {
    const outcome = await getOutcome(share);
    if (outcome.status !== 'failed') share.acknowledge();
    events.emit('outcome', { ...outcome, share });
  }

  return {
    receiveShare,
    start: () => shareSource.subscribe(receiveShare),
    onOutcome: (listener) => events.on('outcome', listener),
  };
}
