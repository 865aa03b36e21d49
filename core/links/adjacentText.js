import { identifyLink } from '../platforms/identifyLink.js';
import { MAX_URL_LENGTH } from './limits.js';
import { findLinkEndIndex } from './linkBoundary.js';

// A character that no video id or short link contains, or the start of a second link.
const ADJACENT_TEXT_PATTERN = /[^\w./?&=%#@:;+~-]|\.{2}|(?!^)https?:\/\//i;
// Thai, kana and Chinese characters: the scripts that have no spaces between words.
const UNSPACED_LETTER_PATTERN = /[\u0e00-\u0e7f\u3040-\u30ff\u4e00-\u9fff]/;
// The first word of the next sentence, an emoticon or tildes.
const ID_SUFFIX_PATTERN = /(?:\.[A-Z][a-z]{0,20}|[:;]-?[DPp]|~{1,10})$/;

/**
 * Removes text that follows a recognized link without a space, as is usual in Chinese, Japanese and
 * Thai. Any other link keeps it, since such text can be part of a path.
 */
export function removeAdjacentText(url) {
  const textIndex = url.search(ADJACENT_TEXT_PATTERN);
  if (textIndex === -1 || textIndex > MAX_URL_LENGTH) return url;

  // It is part of the link if a video id follows it (a title slug) or another parameter does.
  if (/^[^?#:]*\/(?:\d{6}|pfbid)|^[^:]*&\w{1,30}=/.test(url.slice(textIndex))) return url;

  const prefix = url.slice(0, findLinkEndIndex(url.slice(0, textIndex), 0));
  const link = identifyLink(prefix);
  if (link?.hasVideoPath) {
    // On these sites a title slug can follow the id, and more path segments can follow the slug.
    const isSlug = url.includes('/', textIndex) || identifyLink(url)?.hasVideoPath;
    return isSlug ? url : prefix;
  }
  return link && link.type !== 'page' ? prefix : url;
}

/**
 * Ends a link that starts in the middle of an unspaced sentence where that sentence resumes. Text
 * that begins a path segment or a value, or has more of the URL after it, is part of the link.
 */
function removeSentenceRemainder(url) {
  const textIndex = url.search(UNSPACED_LETTER_PATTERN);
  if (textIndex === -1) return url;
  const isSentence =
    /[a-z\d]/i.test(url[textIndex - 1]) && !/[-/?&=.]\w/.test(url.slice(textIndex));
  return isSentence ? url.slice(0, textIndex) : url;
}

/** Removes text that is valid in a URL but would corrupt the video id that it directly follows. */
function removeIdSuffix(url) {
  const prefix = url.replace(ID_SUFFIX_PATTERN, '');
  if (prefix === url || prefix.length > MAX_URL_LENGTH) return url;
  const id = identifyLink(prefix)?.id;
  return id && prefix.replace(/\/$/, '').endsWith(id) ? prefix : url;
}

/** Returns the candidate `url` without any text that follows the link with no space between. */
export function trimCandidate(url, precedingCharacter) {
  const isMidSentence = UNSPACED_LETTER_PATTERN.test(precedingCharacter);
  return removeIdSuffix(removeAdjacentText(isMidSentence ? removeSentenceRemainder(url) : url));
}
