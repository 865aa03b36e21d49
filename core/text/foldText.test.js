import { foldText, getSortKey } from './foldText.js';

test.each([
  ['PASTA', 'pasta'],
  ['Crème Brûlée', 'creme brulee'],
  ['Cre\u0300me', 'creme'],
  ['Straße', 'STRASSE'],
  ['GROẞ', 'gross'],
  ['Smørrebrød', 'smorrebrod'],
  ['Łódź', 'lodz'],
  ['İstanbul', 'istanbul'],
  ['ılık', 'ILIK'],
  ['Phở Đà Nẵng', 'pho da nang'],
  ['ΟΔΌΣ', 'οδοσ'],
  ['Ёлка', 'елка'],
  ['ＡＢＣ１２３', 'abc123'],
  ['ｶﾞｲﾄﾞ', 'ガイド'],
  ['𝐁𝐎𝐋𝐃', 'bold'],
  ['مُحَمَّد', 'محمد'],
  ['שָׁלוֹם', 'שלום'],
  ['don’t', "don't"],
  ['❤️', '❤'],
  ['  two \u00a0 words\n', 'two words'],
])('folds %j and %j to the same text', (left, right) => {
  expect(foldText(left)).toBe(foldText(right));
});

test.each([
  ['ガス', 'カス'],
  ['パン', 'バン'],
  ['किल', 'कल'],
  ['мой', 'мои'],
  ['กิน', 'กน'],
])('keeps %j distinct from %j', (left, right) => {
  expect(foldText(left)).not.toBe(foldText(right));
});

test('does not find an unvoiced kana inside its voiced form', () => {
  expect(foldText('が')).not.toContain(foldText('か'));
});

test.each([
  ['“Éclair”', 'eclair”'],
  ['🔴 Live', 'live'],
  ['🔴', '🔴'],
])('sorts %j under %j', (text, expectedKey) => {
  expect(getSortKey(text)).toBe(foldText(expectedKey));
});
