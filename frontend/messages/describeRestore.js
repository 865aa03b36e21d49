import { MAX_TAG_COUNT, MAX_TAGS_PER_VIDEO } from '@tuckreel/core/tags/tag.js';

import { formatCount } from './format.js';

/** Returns the restore summary, one sentence per line. */
export function describeRestore(summary) {
  const { updatedVideoCount, replacedTextCount, videosOverTagLimitCount } = summary;
  const sentences = [
    `${formatCount(summary.addedVideoCount, 'video')} and ${formatCount(summary.addedTagCount, 'tag')} restored.`,
    updatedVideoCount > 0 && `${formatCount(updatedVideoCount, 'video')} updated.`,
    replacedTextCount > 0 &&
      `${formatCount(replacedTextCount, 'text')} that you wrote replaced by a newer title or note.`,
    `Your library now has ${formatCount(summary.videoCount, 'video')}.`,
    summary.isOverTagLimit &&
      `You have more than ${MAX_TAG_COUNT} tags. All are kept, but you can't add more.`,
    videosOverTagLimitCount > 0 &&
      `There are more than ${MAX_TAGS_PER_VIDEO} tags on ${formatCount(videosOverTagLimitCount, 'video')}. All are kept.`,
  ];
  return sentences.filter(Boolean).join('\n');
}
