import { normalizeText } from '../platforms/support/normalizeText.js';

/**
 * @typedef {{ title?: string | null, thumbnailUrl?: string | null, authorName?: string | null }}
 *   SourceMetadata What one source (oEmbed or the page) says about a video.
 */

export const MAX_TITLE_LENGTH = 500;
const MAX_AUTHOR_NAME_LENGTH = 100;

/** Truncates to `maxLength` code points, so that a surrogate pair is never split. */
function truncateText(text, maxLength) {
  const characters = Array.from(text);
  if (characters.length <= maxLength) return text;
  return `${characters
    .slice(0, maxLength - 1)
    .join('')
    .trimEnd()}…`;
}

function selectText(values, maxLength) {
  const text = values.map((value) => normalizeText(value ?? '')).find(Boolean);
  return text ? truncateText(text, maxLength) : null;
}

/**
 * Takes each field from the first of `sources` that has it.
 *
 * @param {import('../platforms/registry.js').Link} link
 * @param {(SourceMetadata | null)[]} sources
 */
export function mergeMetadata(link, sources) {
  const getValues = (field) => sources.map((source) => source?.[field]);
  const authorName = selectText(getValues('authorName'), MAX_AUTHOR_NAME_LENGTH);
  const isProfile = link.type === 'page' || link.type === 'channel';
  const authorTitle = authorName && (isProfile ? authorName : `Video by ${authorName}`);
  return {
    title: selectText(getValues('title'), MAX_TITLE_LENGTH) ?? authorTitle,
    thumbnailUrl: getValues('thumbnailUrl').find(Boolean) ?? null,
    authorName,
  };
}
