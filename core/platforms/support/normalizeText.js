// Zero-width joiners (U+200C, U+200D) are not listed: emoji and Persian spelling need them.
const INVISIBLE_CHARACTER_PATTERN = /[\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const WHITESPACE_PATTERN = /[\s\x00-\x1f\x7f-\x9f]+/g;

/** Returns `text` on one trimmed line, without control characters or direction marks. */
export function normalizeText(text) {
  return text.replace(INVISIBLE_CHARACTER_PATTERN, '').replace(WHITESPACE_PATTERN, ' ').trim();
}
