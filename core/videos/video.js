import { z } from 'zod';

import { getFallbackTitle } from '../links/index.js';
import { getInstantThumbnailUrl } from '../platforms/index.js';
import { countCharacters, normalizeLine, normalizeParagraphs } from '../text/userText.js';

/**
 * @typedef {object} Video
 * @property {string} id
 * @property {string} url The link as it was shared.
 * @property {string} canonicalUrl The video's identity.
 * @property {string} platform One of `PLATFORM_IDS`.
 * @property {string} title The title on screen: edited, else fetched, else host plus path.
 * @property {boolean} titleEdited
 * @property {string | null} fetchedTitle
 * @property {string | null} thumbnailUrl
 * @property {string | null} authorName
 * @property {string} note
 * @property {string | null} language
 * @property {string | null} contentType
 * @property {'pending' | 'ok' | 'failed'} metaStatus
 * @property {number} createdAt Epoch milliseconds.
 * @property {number} updatedAt When the user last changed the title, note or tags.
 */

export const MAX_NOTE_LENGTH = 500;
const MAX_EDITED_TITLE_LENGTH = 500;

export const noteSchema = z
  .string()
  .overwrite(normalizeParagraphs)
  .refine(
    (note) => countCharacters(note) <= MAX_NOTE_LENGTH,
    `A note can have up to ${MAX_NOTE_LENGTH} characters`,
  );

export const editedTitleSchema = z
  .string()
  .overwrite(normalizeLine)
  .refine(
    (title) => countCharacters(title) <= MAX_EDITED_TITLE_LENGTH,
    `A title can have up to ${MAX_EDITED_TITLE_LENGTH} characters`,
  );

/** @returns {Video} A video for `link` whose metadata has not been fetched. */
export function createPendingVideo({ url, canonicalUrl, platform }, { id, createdAt }) {
  return {
    id,
    url,
    canonicalUrl,
    platform,
    title: getFallbackTitle(url),
    titleEdited: false,
    fetchedTitle: null,
    thumbnailUrl: getInstantThumbnailUrl(canonicalUrl),
    authorName: null,
    note: '',
    language: null,
    contentType: null,
    metaStatus: 'pending',
    createdAt,
    updatedAt: createdAt,
  };
}

/** Returns the title that shows unless the user writes one. */
export function getAutomaticTitle(video) {
  return video.fetchedTitle || getFallbackTitle(video.url);
}

/** Returns the title that the user wrote, or '' when there is none. */
export function getEditedTitle(video) {
  return video.titleEdited ? video.title : '';
}

/** Returns a copy of `video` with `editedTitle`. An empty one restores the fetched title. */
export function applyEditedTitle(video, editedTitle) {
  return {
    ...video,
    title: editedTitle || getAutomaticTitle(video),
    titleEdited: editedTitle !== '',
  };
}

/** Returns a copy of `video` after a successful lookup. An edited title is kept. */
export function applyMetadata(video, { title, thumbnailUrl, authorName }) {
  return {
    ...video,
    title: video.titleEdited ? video.title : title,
    fetchedTitle: title,
    thumbnailUrl: thumbnailUrl ?? video.thumbnailUrl,
    authorName: authorName ?? video.authorName,
    metaStatus: 'ok',
  };
}
