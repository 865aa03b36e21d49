// NFKD leaves these letters intact, although people type them as plain Latin letters.
const CHARACTER_REPLACEMENTS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
};
const REPLACEABLE_CHARACTERS = new RegExp(`[${Object.keys(CHARACTER_REPLACEMENTS).join('')}]`, 'g');

// Cyrillic й, ў and ї decompose into a base and an accent, but are letters of their own.
const DECOMPOSED_CYRILLIC_LETTERS = /[иу]\u0306|і\u0308/g;

// Latin, Greek and Cyrillic accents, then Hebrew and Arabic vowel points. Japanese voicing marks
// and Indic vowel signs are absent from the list because they make a different letter.
const ACCENT_MARKS = /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u065f\u0670]/g;

// Variation selectors, soft hyphen, Arabic tatweel, zero-width characters and direction marks.
const FORMATTING_CHARACTERS = /[\ufe00-\ufe0f\u00ad\u0640\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;

/** Returns `text` without differences of case, accent, width or spacing, for search and sorting. */
export function foldText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(DECOMPOSED_CYRILLIC_LETTERS, (letter) => letter.normalize('NFC'))
    .replace(ACCENT_MARKS, '')
    .replace(FORMATTING_CHARACTERS, '')
    .replace(REPLACEABLE_CHARACTERS, (character) => CHARACTER_REPLACEMENTS[character])
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');
}

/** Returns the A–Z key of `text`. Leading quotes, brackets and emoji do not affect the order. */
export function getSortKey(text) {
  const foldedText = foldText(text);
  return foldedText.replace(/^[^\p{L}\p{N}]+/u, '') || foldedText;
}
