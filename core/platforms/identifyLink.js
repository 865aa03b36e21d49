import { other } from './other.js';
import { getPlatformByUrl, PLATFORMS } from './registry.js';
import { findDomain, getHostname, parseHttpUrl } from './support/urls.js';

// `URL` also accepts hosts such as `!` or `(`, which no resolver does.
const HOSTNAME_PATTERN = /^(?!\.)[\w.\u00c0-\u1fff\u3040-\ud7ff-]+$|^\[[\da-f:]+\]$/;

/** Applies RFC 3986 normalization: unreserved characters decoded, other escapes in upper case. */
function normalizePercentEncoding(text) {
  return text.replace(/%(?:[\da-f]{2})?/gi, (escape) => {
    // A stray `%` is escaped, because a decoded digit after it could complete a new escape.
    if (escape === '%') return '%25';
    const character = String.fromCharCode(parseInt(escape.slice(1), 16));
    return /[\w.~-]/.test(character) ? character : escape.toUpperCase();
  });
}

function parseLink(text, base) {
  // A link copied from HTML source separates its parameters with `&amp;`.
  const url = parseHttpUrl(normalizePercentEncoding(text).replace(/&(?:amp;)+/g, '&'), base);
  return url && HOSTNAME_PATTERN.test(url.hostname) ? url : null;
}

/** Follows nested redirect wrappers. Each target is part of its wrapper, so recursion ends. */
function unwrapRedirects(url) {
  const target = getPlatformByUrl(url).getRedirectTarget?.(url) ?? '';
  // YouTube's wrapper omits the scheme when the description's author did.
  const reference = /^[\w-]+(?:\.[\w-]+)+\//.test(target) ? `https://${target}` : target;
  const targetUrl = /^(?:https?:|\/)/i.test(reference) && parseLink(reference, url.origin);
  return targetUrl ? unwrapRedirects(targetUrl) : url;
}

function isContentHost(url, platform) {
  const domain = findDomain(url, platform.domains);
  if (!domain) return false;
  const subdomain = getHostname(url).slice(0, -domain.length - 1);
  return subdomain === '' || platform.contentSubdomainPattern.test(subdomain);
}

/** Returns the platform and resource behind a mirror's URL, or null for the mirror's own pages. */
function identifyMirroredResource(url) {
  const platform = PLATFORMS.find(({ mirrorDomains = [] }) => findDomain(url, mirrorDomains));
  const resource = platform?.identifyResource(url);
  return resource && resource.type !== 'page' ? { platform, ...resource } : null;
}

function identifyResource(url) {
  const platform = getPlatformByUrl(url);
  const rules = isContentHost(url, platform) ? platform : other;
  return { platform, ...rules.identifyResource(url) };
}

/**
 * Identifies what a URL points to, without a network request.
 *
 * @param {string} href
 * @returns {import('./registry.js').Link | null} Null unless `href` is a valid http(s) URL.
 *   `targetUrl` is `href` without its redirect wrappers.
 */
export function identifyLink(href) {
  const url = parseLink(href);
  if (!url) return null;
  const targetUrl = unwrapRedirects(url);
  return { targetUrl, ...(identifyMirroredResource(targetUrl) ?? identifyResource(targetUrl)) };
}
