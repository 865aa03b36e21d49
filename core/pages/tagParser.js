import { Parser } from 'htmlparser2';

import { parseVideoObject } from './jsonLd.js';

/**
 * @typedef {object} PageTags
 * @property {Map<string, string[]>} meta Non-empty `<meta>` contents by lower-case name.
 * @property {ReturnType<typeof parseVideoObject>} [videoObject]
 * @property {string} [documentTitle]
 * @property {string} [baseHref]
 * @property {string} [imageHref] From `<link rel="image_src">`.
 * @property {string} [posterHref] From `<video poster>`.
 * @property {string} [microdataAuthorName]
 * @property {boolean} [hasPlayer]
 * @property {boolean} [hasChallenge] A password field or a CAPTCHA.
 * @property {boolean} [hasScript]
 * @property {number} textLength Characters of visible text.
 */

// Once the title and image are known, the author and description are at most this far behind.
const LOOKAHEAD_LENGTH = 12 * 1024;
const NON_VISIBLE_ELEMENTS = new Set(['script', 'style', 'title', 'svg', 'noscript', 'template']);
const CAPTCHA_PATTERN = /captcha|challenge-platform|turnstile|_Incapsula_|awswaf/i;

/**
 * Creates a streaming parser that collects the tags of one HTML document.
 *
 * @returns {{ tags: PageTags, write(html: string): void, isComplete(): boolean }}
 */
export function createTagParser() {
  const tags = { meta: new Map(), textLength: 0 };
  let stopIndex = Infinity;
  let writtenLength = 0;
  let nonVisibleDepth = 0;
  let capturedText = null;
  let isInAuthorScope = false;

  function addMeta({ property, name, itemprop, 'http-equiv': httpEquiv, content, value }) {
    const text = (content ?? value)?.trim();
    if (!text) return;
    for (const attribute of [property, name, itemprop, httpEquiv].filter(Boolean)) {
      const key = attribute.trim().toLowerCase();
      if (!tags.meta.has(key)) tags.meta.set(key, []);
      tags.meta.get(key).push(text);
    }
    if (stopIndex === Infinity && tags.meta.has('og:title') && tags.meta.has('og:image')) {
      stopIndex = parser.endIndex + LOOKAHEAD_LENGTH;
    }
  }

  function addMicrodata({ itemprop, content }) {
    if (itemprop === 'name' && isInAuthorScope) tags.microdataAuthorName ??= content;
    isInAuthorScope = itemprop === 'author' || (isInAuthorScope && itemprop === 'url');
  }

  function handleOpenTag(name, attributes) {
    if (name === 'body' && stopIndex !== Infinity) stopIndex = 0;
    if (parser.endIndex > stopIndex) {
      parser.pause();
      return;
    }
    const type = attributes.type?.toLowerCase();
    if (attributes.itemprop) addMicrodata(attributes);

    if (name === 'meta') addMeta(attributes);
    else if (name === 'base') tags.baseHref ??= attributes.href;
    else if (name === 'link' && attributes.rel === 'image_src') tags.imageHref ??= attributes.href;
    else if (name === 'input' && type === 'password') tags.hasChallenge = true;
    // A `<title>` inside `<svg>` labels an icon.
    else if (name === 'title' && nonVisibleDepth === 0) capturedText = '';
    else if (name === 'video') {
      tags.hasPlayer = true;
      tags.posterHref ??= attributes.poster;
    } else if (name === 'iframe') {
      tags.hasPlayer ||= 'allowfullscreen' in attributes;
      tags.hasChallenge ||= CAPTCHA_PATTERN.test(attributes.src ?? '');
    } else if (name === 'script') {
      tags.hasScript = true;
      tags.hasChallenge ||= CAPTCHA_PATTERN.test(attributes.src ?? '');
      if (type === 'application/ld+json' && !tags.videoObject) capturedText = '';
    }
    if (NON_VISIBLE_ELEMENTS.has(name)) nonVisibleDepth += 1;
  }

  function handleText(text) {
    if (capturedText !== null) capturedText += text;
    else if (nonVisibleDepth === 0) tags.textLength += text.replace(/\s+/g, '').length;
  }

  function handleCloseTag(name) {
    if (!NON_VISIBLE_ELEMENTS.has(name)) return;
    nonVisibleDepth -= 1;
    if (capturedText === null) return;
    if (name === 'title') tags.documentTitle ||= capturedText.trim();
    else if (capturedText.includes('VideoObject'))
      tags.videoObject = parseVideoObject(capturedText);
    capturedText = null;
  }

  // `parser.end()` is never called: it would close a truncated `<title>` and report half a title.
  const parser = new Parser({
    onopentag: handleOpenTag,
    ontext: handleText,
    onclosetag: handleCloseTag,
  });

  return {
    tags,
    write(html) {
      parser.write(html);
      writtenLength += html.length;
    },
    isComplete: () => writtenLength > stopIndex,
  };
}
