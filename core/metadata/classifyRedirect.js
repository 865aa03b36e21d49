import { isInterstitialUrl } from '../pages/interstitials.js';
import { identifyLink } from '../platforms/identifyLink.js';
import { other } from '../platforms/other.js';
import { getHostname, getPath } from '../platforms/support/urls.js';

const HOME_PATH_PATTERN =
  /^(?:\/[a-z]{2}(?:[_-][a-z]{2})?)?(?:\/(?:home|explore|foryou|index\.\w+))?$/i;
const CONTENT_PARAMETERS = ['p', 'v', 'id'];

function isHomePage(url) {
  const selectsContent =
    CONTENT_PARAMETERS.some((name) => url.searchParams.has(name)) || url.hash.includes('/');
  return HOME_PATH_PATTERN.test(getPath(url)) && !selectsContent;
}

/** In any language, an interstitial carries the requested path in order to return to it. */
function hasReturnPath(url, requestedUrl) {
  const path = getPath(requestedUrl);
  if (path === '' || path === getPath(url)) return false;
  return Array.from(url.searchParams.values()).some((value) => value.includes(path));
}

/** A dedicated shortener host redirects a deleted or blocked link to a page of its own. */
function isShortenerPage(url, shortUrl) {
  return getHostname(url) === getHostname(shortUrl) && getPath(shortUrl).lastIndexOf('/') === 0;
}

/**
 * Decides what a redirect to `url`, during the lookup of `link`, means.
 *
 * @param {import('../platforms/registry.js').Link} link
 * @param {URL} url
 * @returns {'follow' | 'target' | 'blocked'} `target` is a link with an identity of its own, which
 *   needs its own lookup. `blocked` is a page shared by many links, and so identifies none.
 */
export function classifyRedirect(link, url) {
  const nextLink = identifyLink(url.href);
  if (!nextLink) return 'blocked';
  const isShortLink = link.type === 'short-link';
  const isNewIdentity = nextLink.type !== 'page' && nextLink.canonicalUrl !== link.canonicalUrl;
  // This precedes the interstitial check, because a sign-in URL may wrap the video's.
  if (isNewIdentity && (isShortLink || link.type === 'page')) return 'target';

  if (isInterstitialUrl(url)) return 'blocked';
  if (nextLink.type !== 'page') return 'follow';
  if (hasReturnPath(url, link.targetUrl)) return 'blocked';
  if (isHomePage(nextLink.targetUrl) && !isHomePage(link.targetUrl)) return 'blocked';
  // A platform's expired short link leads to a feed or an error page, which is no identity.
  if (!isShortLink || link.platform !== other) return 'follow';
  return isShortenerPage(url, link.targetUrl) ? 'blocked' : 'target';
}
