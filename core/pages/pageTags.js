/**
 * @typedef {object} PageTags What a page declares, before any of it is selected or validated.
 * @property {Map<string, string[]>} meta Non-empty `<meta>` contents by lower-case name.
 * @property {{ name?: string, thumbnailUrl?: string, authorName?: string } | null} [videoObject]
 * @property {string} [documentTitle]
 * @property {string} [baseHref]
 * @property {string} [imageHref] From `<link rel="image_src">`.
 * @property {string} [posterHref] From `<video poster>`.
 * @property {string} [microdataAuthorName]
 * @property {boolean} hasPlayer
 * @property {boolean} hasChallenge Whether it has a password field or a CAPTCHA.
 * @property {boolean} hasScript
 * @property {number} textLength Non-whitespace characters of visible text.
 */

const CAPTCHA_PATTERN = /captcha|challenge-platform\/h\/|turnstile|_Incapsula_|awswaf/i;

/** @returns {PageTags} */
export function createPageTags() {
  return {
    meta: new Map(),
    hasPlayer: false,
    hasChallenge: false,
    hasScript: false,
    textLength: 0,
  };
}

function recordMeta(tags, { property, name, itemprop, 'http-equiv': httpEquiv, content, value }) {
  const text = (content ?? value)?.trim();
  if (!text) return;
  for (const attribute of [property, name, itemprop, httpEquiv].filter(Boolean)) {
    const key = attribute.trim().toLowerCase();
    if (!tags.meta.has(key)) tags.meta.set(key, []);
    tags.meta.get(key).push(text);
  }
}

/** Adds what a start tag's attributes declare to `tags`. */
export function recordElement(tags, name, attributes) {
  switch (name) {
    case 'meta':
      recordMeta(tags, attributes);
      break;
    case 'base':
      tags.baseHref ??= attributes.href;
      break;
    case 'link':
      if (attributes.rel === 'image_src') tags.imageHref ??= attributes.href;
      break;
    case 'video':
      tags.hasPlayer = true;
      tags.posterHref ??= attributes.poster;
      break;
    case 'input':
      tags.hasChallenge ||= attributes.type?.toLowerCase() === 'password';
      break;
    case 'iframe':
      tags.hasPlayer ||= 'allowfullscreen' in attributes;
      tags.hasChallenge ||= CAPTCHA_PATTERN.test(attributes.src ?? '');
      break;
    case 'script':
      tags.hasScript = true;
      tags.hasChallenge ||= CAPTCHA_PATTERN.test(attributes.src ?? '');
      break;
  }
}
