import { identifyLink } from '../platforms/identifyLink.js';
import { PLATFORMS } from '../platforms/registry.js';
import { normalizeText } from '../platforms/support/normalizeText.js';
import { escapeLinkBoundaries, findLinkEndIndex } from './linkBoundary.js';

/**
 * @typedef {{ url: string, canonicalUrl: string, platform: string }
 *   | { error: 'no-link' | 'too-long' }} LinkResult
 */

export const MAX_URL_LENGTH = 2048;

const PLATFORM_DOMAINS = PLATFORMS.flatMap(({ domains }) => domains)
  .join('|')
  .replaceAll('.', '\\.');
// A doubled scheme, from pasting after a typed "https://", matches at the second one.
const SCHEME_START = '(https?://)(?!https?:|[\\s/.])';
// The lookbehind excludes mail addresses and the middle of another host, path or query.
const SCHEMELESS_START = `(?<![\\w@/=-]|\\w\\.)(?:[a-z-]{1,10}\\.)?(?:${PLATFORM_DOMAINS})/[\\w@?#-]`;
const LINK_START_PATTERN = new RegExp(`${SCHEME_START}|${SCHEMELESS_START}`, 'gi');

// A character that no video id or short link contains, or the start of a second link.
const ADJACENT_TEXT_PATTERN = /[^\w./?&=%#@:;+~-]|\.{2}|(?!^)https?:\/\//i;
const LONE_ADDRESS_PATTERN =
  /^(?:[^\s./:@?#]{1,63}\.){1,10}[^\s\d./:@?#][^\s./:@?#]{1,62}(?::\d+)?(?:[/?#]\S*)?$/;

function isVideoLink(link) {
  return ['video', 'post', 'short-link'].includes(link?.type);
}

/**
 * Removes text that follows a video link without a space, as is usual in Chinese, Japanese and
 * Thai. Any other link keeps it, since such text can be part of a path.
 */
function removeAdjacentText(url) {
  const textIndex = url.search(ADJACENT_TEXT_PATTERN);
  if (textIndex === -1 || textIndex > MAX_URL_LENGTH) return url;

  // A later path segment means that the text is a title slug inside the link.
  const isSlug = /^[^?#:]*\/\d{6}/.test(url.slice(textIndex));
  const prefix = url.slice(0, findLinkEndIndex(url.slice(0, textIndex), 0));
  // Text in the middle of a query belongs to a parameter, and a start time may follow it.
  const isParameterValue = prefix.includes('?') && /&\w{1,30}=/.test(url.slice(textIndex));
  return !isSlug && !isParameterValue && isVideoLink(identifyLink(prefix)) ? prefix : url;
}

/** Yields each substring of `text` that looks like a link, in one pass. */
function* findCandidates(text) {
  const pattern = new RegExp(LINK_START_PATTERN);
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    const endIndex = findLinkEndIndex(text, match.index);
    const hasScheme = match[1] !== undefined;
    const url = (hasScheme ? '' : 'https://') + text.slice(match.index, endIndex);
    yield { url: removeAdjacentText(url), hasScheme };
    pattern.lastIndex = endIndex;
  }
}

function buildResult(url, link) {
  const canonicalUrl = escapeLinkBoundaries(link.canonicalUrl);
  if (canonicalUrl.length > MAX_URL_LENGTH) return { error: 'too-long' };
  return { url, canonicalUrl, platform: link.platform.id };
}

/**
 * Finds the first link in shared text. `url` is the link as written; `canonicalUrl` is the same
 * for every spelling of one video.
 *
 * @param {string | null | undefined} text
 * @returns {LinkResult}
 */
export function readSharedLink(text) {
  let fallbackResult = null;
  for (const { url, hasScheme } of findCandidates(text ?? '')) {
    if (url.length > MAX_URL_LENGTH) return { error: 'too-long' };
    const link = identifyLink(url);
    if (!link) continue;
    if (hasScheme || isVideoLink(link)) return buildResult(url, link);
    // "Follow instagram.com/name" in a caption must not displace the shared link after it.
    fallbackResult ??= buildResult(url, link);
  }
  return fallbackResult ?? { error: 'no-link' };
}

/**
 * Like `readSharedLink`, for a URL field: a lone `example.com/clip` also gains `https://`.
 *
 * @param {string} text
 * @returns {LinkResult}
 */
export function readTypedLink(text) {
  const address = normalizeText(text);
  return readSharedLink(LONE_ADDRESS_PATTERN.test(address) ? `https://${address}` : text);
}
