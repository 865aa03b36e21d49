import { Parser } from 'htmlparser2';

import { parseVideoObject } from './jsonLd.js';
import { createPageTags, recordElement } from './pageTags.js';

// How far past the Open Graph title and image to look for the author and the description.
const LOOKAHEAD_LENGTH = 12 * 1024;
// The parser's cost for each tag grows with the number of open elements.
const MAX_ELEMENT_DEPTH = 512;
const NON_VISIBLE_ELEMENTS = new Set(['script', 'style', 'title', 'svg', 'noscript', 'template']);

/**
 * Creates a streaming parser that collects the tags of one HTML document. The result does not
 * depend on how the document is split across calls to `write`.
 *
 * @returns {{ tags: import('./pageTags.js').PageTags, write(html: string): void,
 *   isComplete(): boolean }}
 */
export function createTagParser() {
  const tags = createPageTags();
  let stopIndex = Infinity;
  let writtenLength = 0;
  let elementDepth = 0;
  let nonVisibleDepth = 0;
  let capturedText = null;
  let isInAuthorScope = false;

  function updateStopIndex(name) {
    const hasOpenGraph = tags.meta.has('og:title') && tags.meta.has('og:image');
    if (elementDepth > MAX_ELEMENT_DEPTH || (hasOpenGraph && name === 'body')) stopIndex = 0;
    else if (hasOpenGraph) stopIndex = Math.min(stopIndex, parser.endIndex + LOOKAHEAD_LENGTH);
  }

  function recordMicrodata({ itemprop, content }) {
    if (itemprop === 'name' && isInAuthorScope) tags.microdataAuthorName ??= content;
    isInAuthorScope = itemprop === 'author' || (isInAuthorScope && itemprop === 'url');
  }

  function handleOpenTag(name, attributes) {
    if (parser.endIndex > stopIndex) {
      parser.pause();
      return;
    }
    recordElement(tags, name, attributes);
    if (attributes.itemprop) recordMicrodata(attributes);

    // A `<title>` inside `<svg>` labels an icon.
    const isDocumentTitle = name === 'title' && nonVisibleDepth === 0;
    const isJsonLd = name === 'script' && attributes.type === 'application/ld+json';
    if (isDocumentTitle || isJsonLd) capturedText = '';

    elementDepth += 1;
    if (NON_VISIBLE_ELEMENTS.has(name)) nonVisibleDepth += 1;
    updateStopIndex(name);
  }

  function handleText(text) {
    if (capturedText !== null) capturedText += text;
    else if (nonVisibleDepth === 0) tags.textLength += text.replace(/\s+/g, '').length;
  }

  function handleCloseTag(name) {
    elementDepth -= 1;
    if (NON_VISIBLE_ELEMENTS.has(name)) nonVisibleDepth -= 1;
    if (name === 'head' && stopIndex !== Infinity) stopIndex = 0;
    if (capturedText === null) return;

    if (name === 'title') tags.documentTitle ||= capturedText.trim();
    else tags.videoObject ??= parseVideoObject(capturedText);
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
