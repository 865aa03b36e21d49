import { applyEditedTitle, getEditedTitle } from './video.js';

const FETCHED_FIELDS = ['fetchedTitle', 'thumbnailUrl', 'authorName', 'language', 'contentType'];

function joinTexts(first, second, separator) {
  if (first.includes(second)) return first;
  if (second.includes(first)) return second;
  return `${first}${separator}${second}`;
}

/** Returns the two videos, most recently updated first. `target` wins a tie. */
function orderByUpdate(target, source) {
  return source.updatedAt > target.updatedAt ? [source, target] : [target, source];
}

function mergeFields(target, source, { editedTitle, note }) {
  const [newer, older] = orderByUpdate(target, source);
  const mergedVideo = {
    ...target,
    ...Object.fromEntries(FETCHED_FIELDS.map((field) => [field, newer[field] ?? older[field]])),
    note,
    metaStatus: source.metaStatus === 'ok' ? 'ok' : target.metaStatus,
    createdAt: Math.min(target.createdAt, source.createdAt),
    updatedAt: newer.updatedAt,
  };
  return applyEditedTitle(mergedVideo, editedTitle);
}

/** Merges two separate saves of one video into `target`, keeping the text of both. */
export function mergeDuplicateVideos(target, source) {
  return mergeFields(target, source, {
    editedTitle: joinTexts(getEditedTitle(target), getEditedTitle(source), ' · '),
    note: joinTexts(target.note, source.note, '\n\n'),
  });
}

/**
 * Merges two versions of one video into `target`. The newer version's text wins, except that an
 * empty note or a fetched title never replaces a written one.
 */
export function mergeVideoVersions(target, source) {
  const [newer, older] = orderByUpdate(target, source);
  return mergeFields(target, source, {
    editedTitle: getEditedTitle(newer) || getEditedTitle(older),
    note: newer.note || older.note,
  });
}

/** Returns how many of the user's texts in `before` have another value in `after`. */
export function countReplacedTexts(before, after) {
  const isTitleReplaced = before.titleEdited && before.title !== after.title;
  const isNoteReplaced = before.note !== '' && before.note !== after.note;
  return Number(isTitleReplaced) + Number(isNoteReplaced);
}
