import { other } from '../platforms/other.js';
import { getPlatformByUrl } from '../platforms/registry.js';
import { findCapture, getHostname, getPath, parseHttpUrl } from '../platforms/support/urls.js';

// An interstitial is any page served in place of the requested one: sign-in, consent, bot
// challenge, soft 404 or empty app shell. Its wording depends on the language, so the rules below
// rely on the URL and on the page's structure; the title list only adds well-known cases.

const INTERSTITIAL_HOST_PATTERN =
  /^(?:consent|guce|myprivacy|accounts?|login|signin|auth|sso|passport|captcha)\.[^.]+\./;
const INTERSTITIAL_PATH_PATTERN =
  /^(?:\/(?:[a-z]{2}(?:-[a-z]{2})?|accounts?|users?|auth|sessions?|members?))*\/(?:(?:wp-)?log[_-]?in|sign[_-]?(?:in|up)|authwall|(?:cookie-?)?consent|(?:show)?captcha|over18|age[_-]?gate|404|not[_-]?found|error)(?:\.\w+)?$/i;
const INTERSTITIAL_TITLE_PATTERN =
  /^(?:just a moment|one moment, please|please wait(?: for verification)?|loading|redirecting|untitled(?: document)?|attention required|access denied|access to this page has been denied|pardon our interruption|(?:vercel )?security check(?:point| required)?|client challenge|checking your browser|ddos-guard|(?:human|bot) verification|verify you are human|are you a (?:robot|human)|robot check|blocked|(?:403 )?forbidden|(?:404 )?(?:page |video )?not found|(?:error )?404|error|(?:video|service) unavailable|(?:log|sign) ?in|before you continue(?: to \w+)?)[.…!?]*$/i;
// A post's title names the platform too, but beside an author or a quoted caption.
const BYLINE_PATTERN = / on \w+$|: ["“„«]|\(@[\w.]+\)| \| By | · /;
// Captures `example` in `video.example.com` and in `example.co.uk`.
const DOMAIN_LABEL_PATTERN = /([^.]+)\.(?:(?:com?|org|net|ne|or)\.[a-z]{2}|[^.]+)$/;
const TITLE_SEPARATOR_PATTERN = /(?:^| )[-–—|•](?: |$)/;

// In non-whitespace characters. An article with a sign-in box or a comment CAPTCHA has more.
const MAX_INTERSTITIAL_TEXT_LENGTH = 1500;
const MAX_APP_SHELL_TEXT_LENGTH = 100;

/** Returns whether `url` is the address of a sign-in, consent, challenge or error page. */
export function isInterstitialUrl(url) {
  const path = getPath(url);
  return (
    INTERSTITIAL_HOST_PATTERN.test(getHostname(url)) ||
    INTERSTITIAL_PATH_PATTERN.test(path) ||
    Boolean(getPlatformByUrl(url).interstitialPathPattern?.test(path))
  );
}

function isSiteName(text, { url, platform }) {
  const hostname = getHostname(url).replace(/^www\./, '');
  const siteName =
    platform === other ? findCapture(hostname, DOMAIN_LABEL_PATTERN) : platform.name.toLowerCase();
  return [hostname, siteName].includes(text.toLowerCase().replaceAll(' ', ''));
}

function declaresVideo({ meta, videoObject }) {
  return Boolean(videoObject) || meta.has('og:video') || /^video/.test(meta.get('og:type')?.[0]);
}

/** The platforms give every public video sharing tags, and their own pages a branded title. */
function isPlatformInterstitial(page) {
  const { platform, tags, title, titleSegments, hasSharingTitle, hasOwnImage } = page;
  const declaredUrl = parseHttpUrl(tags.meta.get('og:url')?.[0]);
  if (!hasSharingTitle || (declaredUrl && isInterstitialUrl(declaredUrl))) return true;
  if (isSiteName(titleSegments[0], page)) return true;

  const isBranded = title.split(/\W+/).includes(platform.name) && !BYLINE_PATTERN.test(title);
  return !hasOwnImage && (isBranded || tags.hasChallenge);
}

/** Any other site may have only a `<title>`, so a page needs a positive sign to be rejected. */
function isGenericInterstitial(page) {
  const { tags, hasSharingTitle, hasOwnImage, titleSegments } = page;
  if ((hasSharingTitle && hasOwnImage) || tags.hasPlayer) return false;
  if (tags.textLength > MAX_INTERSTITIAL_TEXT_LENGTH) return false;
  if (tags.hasChallenge) return true;

  const isUnindexed = /noindex/i.test(tags.meta.get('robots')?.join());
  const isAppShell =
    tags.hasScript &&
    tags.textLength <= MAX_APP_SHELL_TEXT_LENGTH &&
    isSiteName(titleSegments[0], page);
  return !hasSharingTitle && (isUnindexed || isAppShell || tags.meta.has('refresh'));
}

/**
 * Returns whether a page is an interstitial.
 *
 * @param {object} page
 * @param {URL} page.url
 * @param {import('./pageTags.js').PageTags} page.tags
 * @param {string} page.title
 * @param {boolean} page.hasSharingTitle Whether `title` is from a tag other than `<title>`.
 * @param {string | null} page.thumbnailUrl
 */
export function isInterstitialPage({ url, tags, title, hasSharingTitle, thumbnailUrl }) {
  const platform = getPlatformByUrl(url);
  const titleSegments = title.split(TITLE_SEPARATOR_PATTERN).filter(Boolean);
  const hasOwnImage =
    thumbnailUrl !== null && !platform.placeholderImagePattern?.test(thumbnailUrl);
  const page = { url, platform, tags, title, titleSegments, hasSharingTitle, hasOwnImage };

  if (isInterstitialUrl(url)) return true;
  if (titleSegments.every((segment) => isSiteName(segment, page))) return true;
  // A declared video may have any title, "Just a Moment" included.
  if (hasSharingTitle && declaresVideo(tags)) return false;
  if (title === tags.meta.get('og:site_name')?.[0]) return true;
  if (platform.interstitialTitlePattern?.test(title)) return true;

  const hasKnownTitle = titleSegments.some((segment) => INTERSTITIAL_TITLE_PATTERN.test(segment));
  if (hasKnownTitle && !(hasSharingTitle && hasOwnImage)) return true;
  return platform === other ? isGenericInterstitial(page) : isPlatformInterstitial(page);
}
