import {
  findUnsupportedScheme,
  readSharedLink,
  readTypedLink,
} from '@tuckreel/core/links/index.js';
import { createPendingVideo } from '@tuckreel/core/videos/video.js';
import { createNanoEvents } from 'nanoevents';

import { enqueueMetadataJobs } from '../database/repositories/metadataJobs.js';
import { getSettings, updateSettings } from '../database/repositories/settings.js';
import { findVideoIdByUrl, insertVideos } from '../database/repositories/videos.js';
import { ServiceError } from '../ServiceError.js';

/** @typedef {{ status: 'saved' | 'duplicate', videoId: string } | { status: 'replayed' }} SaveResult */

function parseLink(text, readLink) {
  const link = readLink(text);
  if (!link.error) return link;
  if (link.error === 'too-long') throw new ServiceError('link_too_long');
  const scheme = findUnsupportedScheme(text);
  throw new ServiceError(scheme ? 'unsupported_scheme' : 'no_link', { details: { scheme } });
}

/** Records `url` as the latest cold-start share. Returns true when the previous one was equal. */
async function recordColdStartUrl(transaction, url) {
  const { lastColdStartUrl } = await getSettings(transaction);
  await updateSettings(transaction, { lastColdStartUrl: url });
  return lastColdStartUrl === url;
}

/** Saves links. A save resolves once the row is committed and never waits for the network. */
export function createSaveService({ database, clock, crypto }) {
  const events = createNanoEvents();
  let lastCreatedAt = 0;

  async function insertPendingVideo(transaction, link) {
    // Shares within one millisecond keep their order in the grid.
    lastCreatedAt = Math.max(clock.getTime(), lastCreatedAt + 1);
    const video = createPendingVideo(link, { id: crypto.generateId(), createdAt: lastCreatedAt });
    await insertVideos(transaction, [video]);
    await enqueueMetadataJobs(transaction, [video.id]);
    return video.id;
  }

  /** @returns {Promise<SaveResult>} */
  function saveLink(link, { mayBeReplay = false } = {}) {
    return database.write(async (transaction) => {
      const isReplay = mayBeReplay && (await recordColdStartUrl(transaction, link.url));
      const existingVideoId = await findVideoIdByUrl(transaction, link.canonicalUrl);
      if (isReplay && !existingVideoId) return { status: 'replayed' };

      const videoId = existingVideoId ?? (await insertPendingVideo(transaction, link));
      events.emit('save', videoId);
      return { status: existingVideoId ? 'duplicate' : 'saved', videoId };
    });
  }

  return {
    saveSharedText: async (text, options) => saveLink(parseLink(text, readSharedLink), options),
    saveTypedText: async (text) => saveLink(parseLink(text, readTypedLink)),

    /** Calls `listener(videoId)` within each save, duplicates included, before any later write. */
    onSave: (listener) => events.on('save', listener),
  };
}
