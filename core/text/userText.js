// Control characters and unpaired surrogates do not survive SQLite's UTF-8 bindings.
const UNSTORABLE_CHARACTERS = /[\u0000-\u0008\u000e-\u001f\u007f\ud800-\udfff]/gu;

/** Returns multi-line user input in NFC with LF line ends and no outer whitespace. */
export function normalizeParagraphs(text) {
  return text.replace(UNSTORABLE_CHARACTERS, '').replace(/\r\n?/g, '\n').normalize('NFC').trim();
}

/** Returns single-line user input in NFC with each run of whitespace collapsed to one space. */
export function normalizeLine(text) {
  return normalizeParagraphs(text).replace(/\s+/g, ' ');
}

/** Returns the length that every text limit uses: code points after NFC. */
export function countCharacters(text) {
  return Array.from(text.normalize('NFC')).length;
}
