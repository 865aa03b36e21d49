import { decodeHTMLStrict } from 'entities/decode';

import { normalizeText } from '../platforms/support/normalizeText.js';
import { parseHttpUrl } from '../platforms/support/urls.js';
import { isInterstitialPage } from './interstitials.js';

// Longer than any platform's caption. It bounds the work of the title patterns.
const MAX_TEXT_LENGTH = 5000;
const MAX_IMAGE_URL_LENGTH = 4096;

// The file name has to consist of these words: "loading-a-kiln.jpg" is a real thumbnail.
const LOADING_IMAGE_PATTERN =
  /\/(?:(?:ajax|img|image|page|video|icon)[_-]?)?(?:loading|(?:pre)?loader|spinner|throbber|lazy|placeholder|blank|spacer|transparent|pixel|1x1)(?:[_@-]?(?:load|spinner|anim|animation|icon|image|small|large|dark|light))?(?:[_@-]?\d{1,3}x?)?\.\w+$/i;
// What a template prints for a missing value.
const MISSING_VALUE_PATTERN = /^(?:undefined|null|\{\{.*\}\})$/;

/** Returns the first of `candidates` that has text. Many sites escape entities twice. */
function findText(candidates) {
  const texts = candidates
    .filter(Boolean)
    .map((text) => normalizeText(decodeHTMLStrict(text.slice(0, MAX_TEXT_LENGTH))));
  return texts.find((text) => text !== '' && !MISSING_VALUE_PATTERN.test(text)) ?? null;
}

function getMetaValues(tags, ...names) {
  return names.flatMap((name) => tags.meta.get(name) ?? []);
}

function findThumbnailUrl(tags, pageUrl) {
  const baseUrl = parseHttpUrl(tags.baseHref ?? '', pageUrl.href) ?? pageUrl;
  const references = [
    ...getMetaValues(
      tags,
      'og:image',
      'og:image:secure_url',
      'og:image:url',
      'twitter:image',
      'twitter:image:src',
    ),
    tags.videoObject?.thumbnailUrl,
    ...getMetaValues(tags, 'thumbnailurl'),
    tags.imageHref,
    tags.posterHref,
  ];
  for (const reference of references) {
    if (!reference?.trim() || MISSING_VALUE_PATTERN.test(reference)) continue;
    const url = parseHttpUrl(reference.replaceAll('&amp;', '&'), baseUrl.href);
    if (url && url.href.length <= MAX_IMAGE_URL_LENGTH && !LOADING_IMAGE_PATTERN.test(url.pathname))
      return url.href;
  }
  return null;
}

function findAuthorName(tags) {
  const names = [
    tags.videoObject?.authorName,
    tags.microdataAuthorName,
    ...getMetaValues(tags, 'author', 'article:author'),
  ];
  return findText(names.filter((name) => !/^https?:/.test(name)));
}

/**
 * Selects a page's metadata from its tags: Open Graph, Twitter card, JSON-LD, then `<title>`.
 *
 * @param {import('./pageTags.js').PageTags} tags
 * @param {URL} url The page's URL after redirects.
 * @returns {{ title: string, description: string, thumbnailUrl: string | null,
 *   authorName: string | null } | null} Null for a page with no title and for an interstitial.
 */
export function describePage(tags, url) {
  const sharingTitle = findText([
    ...getMetaValues(tags, 'og:title', 'twitter:title'),
    tags.videoObject?.name,
  ]);
  const title = sharingTitle ?? findText([tags.documentTitle]);
  if (!title) return null;

  const thumbnailUrl = findThumbnailUrl(tags, url);
  if (
    isInterstitialPage({ url, tags, title, hasSharingTitle: sharingTitle !== null, thumbnailUrl })
  )
    return null;

  const description = findText(getMetaValues(tags, 'og:description', 'twitter:description')) ?? '';
  return { title, description, thumbnailUrl, authorName: findAuthorName(tags) };
}
