import { normalizeLine } from '../../text/userText.js';

// Zero-width joiners (U+200C, U+200D) are not listed: emoji and Persian spelling need them.
const INVISIBLE_CHARACTER_PATTERN =
  /[\x80-\x9f\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** Returns `text` on one trimmed line, without control characters or direction marks. */
export function normalizeText(text) {
  return normalizeLine(text.replace(INVISIBLE_CHARACTER_PATTERN, ''));
}
