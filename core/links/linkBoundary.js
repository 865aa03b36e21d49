const OPENING_BRACKETS = '([{';
const CLOSING_BRACKETS = ')]}';
const TRAILING_PUNCTUATION = `.,;:!?'*|\\^${OPENING_BRACKETS}`;
const EMPHASIS_MARKS = ['_', '~', '*'];

const TERMINATOR_RANGES = [
  '\\x00-\\x20<>"`\\x7f-\\xbf', // Controls, spaces, markup, Latin-1 punctuation
  '\\u060c\\u061b\\u061c\\u061f\\u06d4\\u0964\\u0965', // Arabic and Indic punctuation
  '\\u2000-\\u2bff', // Direction marks, quotation marks, dashes, arrows, symbols
  '\\u3000-\\u3004\\u3008-\\u303f', // CJK punctuation
  '\\ud800-\\uf8ff', // Surrogates (emoji), private use
  '\\ufe00-\\ufe6f\\ufeff-\\uff0f\\uff1a-\\uff20\\uff3b-\\uff40\\uff5b-\\uff65', // Full-width forms
  '\\uffe0-\\uffff', // Full-width signs, replacement characters
];

// Matches a BBCode closing tag, a terminator, a bracket, or the separator in a list of links.
const BOUNDARY_PATTERN = new RegExp(
  `\\[/[a-z]{1,10}\\]|[${TERMINATOR_RANGES.join('')}()[\\]{}]|[,;|]https?://`,
  'gi',
);

const SLUG_CONTINUATION_PATTERN = /^\u200c|^[^\s:]*?[-/?&=]\w/;
const SLUG_LOOKAHEAD_LENGTH = 40;

/**
 * Returns whether the terminator at `index` is inside an unescaped non-ASCII slug: the URL
 * continues after it, or it is the zero-width non-joiner of Persian spelling.
 */
function isInsideSlug(text, index) {
  const isNonAscii = text.charCodeAt(index - 1) > 0x7f && text.charCodeAt(index) > 0x7f;
  return (
    isNonAscii && SLUG_CONTINUATION_PATTERN.test(text.slice(index, index + SLUG_LOOKAHEAD_LENGTH))
  );
}

/** Returns the index of the first terminator or unmatched closing bracket from `startIndex`. */
function findTerminatorIndex(text, startIndex) {
  let bracketDepth = 0;
  BOUNDARY_PATTERN.lastIndex = startIndex;
  for (let match = BOUNDARY_PATTERN.exec(text); match; match = BOUNDARY_PATTERN.exec(text)) {
    if (OPENING_BRACKETS.includes(match[0])) bracketDepth += 1;
    else if (CLOSING_BRACKETS.includes(match[0]) && bracketDepth > 0) bracketDepth -= 1;
    else if (!isInsideSlug(text, match.index)) return match.index;
  }
  return text.length;
}

function skipTrailingPunctuation(text, endIndex) {
  let index = endIndex;
  while (TRAILING_PUNCTUATION.includes(text[index - 1])) index -= 1;
  return index;
}

/** Returns the exclusive end index of the link at `startIndex`, without sentence punctuation. */
export function findLinkEndIndex(text, startIndex) {
  let endIndex = skipTrailingPunctuation(text, findTerminatorIndex(text, startIndex));

  // An id can end in `_`, so an emphasis mark is dropped only when it also precedes the link.
  for (let markIndex = startIndex - 1; EMPHASIS_MARKS.includes(text[markIndex]); markIndex -= 1) {
    if (text[endIndex - 1] === text[markIndex]) {
      endIndex = skipTrailingPunctuation(text, endIndex - 1);
    }
  }
  return endIndex;
}

function percentEncode(character) {
  return `%${character.charCodeAt(0).toString(16).toUpperCase()}`;
}

/**
 * Returns a spelling of the serialized URL `href` that `findLinkEndIndex` reads whole. Removing a
 * tracker or a wrapper can leave a URL that ends in punctuation or has an unmatched bracket.
 */
export function escapeLinkBoundaries(href) {
  const hasTerminator = findTerminatorIndex(href, 0) < href.length;
  const pathIndex = href.indexOf('/', 'https://'.length);
  const escapedHref = hasTerminator
    ? href.slice(0, pathIndex) +
      href.slice(pathIndex).replace(/[`()[\]{}]|[,;|](?=https?:)/gi, percentEncode)
    : href;
  const lastCharacter = escapedHref.slice(-1);
  return TRAILING_PUNCTUATION.includes(lastCharacter)
    ? escapedHref.slice(0, -1) + percentEncode(lastCharacter)
    : escapedHref;
}
