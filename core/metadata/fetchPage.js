import { isShortLink } from '../links/index.js';
import { describePage } from '../pages/describePage.js';
import { readTags } from '../pages/readTags.js';
import { getPlatformByUrl } from '../platforms/registry.js';
import { findCapture } from '../platforms/support/urls.js';

const HTML_TYPE_PATTERN = /^\s*(?:text\/html|application\/xhtml\+xml)/i;
const REFRESH_PATTERN = /^[\d.]+\s*[;,]\s*(?:url\s*=\s*)?["']?([^"']+)/i;

async function readPageResponse({ url, contentType, body }) {
  if (!HTML_TYPE_PATTERN.test(contentType)) return {};
  const tags = await readTags(body, contentType);
  // Elsewhere, a refresh usually leads to an "enable JavaScript" page.
  const location =
    isShortLink(url.href) && findCapture(tags.meta.get('refresh')?.[0] ?? '', REFRESH_PATTERN);
  return location ? { location } : { content: describePage(tags, url) };
}

function getUsableThumbnailUrl(thumbnailUrl, pageUrl) {
  if (!thumbnailUrl || getPlatformByUrl(pageUrl).placeholderImagePattern?.test(thumbnailUrl))
    return null;
  // Phones block cleartext images. Browsers make the same upgrade on an https page.
  return pageUrl.protocol === 'https:'
    ? thumbnailUrl.replace(/^http:(?=\/\/[^/:]+\/)/, 'https:')
    : thumbnailUrl;
}

/**
 * Reads a page's metadata, following the redirects that pass `shouldFollow`.
 *
 * @param {URL} startUrl
 * @param {{ client: object, shouldFollow(url: URL): boolean }} options
 * @returns {Promise<{ url: URL, metadata: import('./mergeMetadata.js').SourceMetadata | null }>}
 *   `url` is the last one reached, whether or not it was requested.
 */
export async function fetchPage(startUrl, { client, shouldFollow }) {
  const { url, content: page } = await client.fetchContent(startUrl, {
    accept: 'text/html, application/xhtml+xml, */*;q=0.1',
    shouldFollow,
    readResponse: readPageResponse,
  });
  if (!page) return { url, metadata: null };

  const { title, authorName } = getPlatformByUrl(url).parsePageTitle?.({ ...page, url }) ?? page;
  const thumbnailUrl = getUsableThumbnailUrl(page.thumbnailUrl, url);
  return { url, metadata: { title, thumbnailUrl, authorName: authorName ?? page.authorName } };
}
