import { identifyLink } from '../platforms/identifyLink.js';
import { PLATFORMS } from '../platforms/registry.js';
import { normalizeText } from '../platforms/support/normalizeText.js';
import { removeAdjacentText, trimCandidate } from './adjacentText.js';
import { MAX_URL_LENGTH } from './limits.js';
import { escapeLinkBoundaries, findLinkEndIndex } from './linkBoundary.js';

/**
 * @typedef {{ url: string, canonicalUrl: string, platform: string }
 *   | { error: 'no-link' | 'too-long' }} LinkResult
 */

// Bounds the URL parsing for a text made of malformed links.
const MAX_CANDIDATE_COUNT = 1000;
const VIDEO_LINK_TYPES = ['video', 'post', 'short-link'];
// X appends this link to the text of a post, so a share that quotes the post contains it.
const ATTACHMENT_LINK_PATTERN = /^https:\/\/pic\./i;

const DOMAIN_ALTERNATION = PLATFORMS.flatMap(({ domains, mirrorDomains = [] }) => [
  ...domains,
  ...mirrorDomains,
])
  .join('|')
  .replaceAll('.', '\\.');
// A doubled scheme, from pasting after a typed "https://", matches at the second one.
const SCHEME_START = '(https?://)(?!https?:|[\\s/.])';
// The lookbehind excludes mail addresses and the middle of another host, path or query.
const SCHEMELESS_START = `(?<![\\w@/=-]|\\w\\.)(?:[a-z-]{1,10}\\.)?(?:${DOMAIN_ALTERNATION})/[\\w@?#-]`;
const LINK_START_PATTERN = new RegExp(`${SCHEME_START}|${SCHEMELESS_START}`, 'gi');

const LONE_ADDRESS_PATTERN =
  /^(?:[^\s./:@?#]{1,63}\.){1,10}[^\s\d./:@?#][^\s./:@?#]{1,62}(?::\d+)?(?:[/?#]\S*)?$/;

/** Yields each substring of `text` that looks like a link, in one pass. */
function* findCandidates(text) {
  const pattern = new RegExp(LINK_START_PATTERN);
  for (let candidateCount = 0; candidateCount < MAX_CANDIDATE_COUNT; candidateCount += 1) {
    const match = pattern.exec(text);
    if (!match) return;
    const endIndex = findLinkEndIndex(text, match.index);
    const hasScheme = match[1] !== undefined;
    const url = (hasScheme ? '' : 'https://') + text.slice(match.index, endIndex);
    yield { url: trimCandidate(url, text.charAt(match.index - 1)), hasScheme };
    pattern.lastIndex = endIndex;
  }
}

function buildResult(url, link) {
  const canonicalUrl = escapeLinkBoundaries(link.canonicalUrl);
  if (canonicalUrl.length > MAX_URL_LENGTH) return { error: 'too-long' };

  // Normalization can expose adjacent text, and `canonicalUrl` has to read back as itself.
  const prefix = removeAdjacentText(canonicalUrl);
  if (prefix !== canonicalUrl) return buildResult(url, identifyLink(prefix));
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
    const isVideoLink = VIDEO_LINK_TYPES.includes(link.type) && !ATTACHMENT_LINK_PATTERN.test(url);
    if (hasScheme || isVideoLink) return buildResult(url, link);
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
