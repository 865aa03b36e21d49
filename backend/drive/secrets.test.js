import { createSecretCipher } from './secrets.js';

const cipher = createSecretCipher(Buffer.alloc(32, 1));

test('decrypts a value that release 1.0 stored', () => {
  const stored = Buffer.from(
    '93IvObjH5r2rS9rdQXRttxHJwnGAyeLudSYHlc0XJG1P6fiXJIDCDQNDdg==',
    'base64',
  );
  expect(cipher.decryptValue(stored)).toBe('refresh-token');
});

test('computes the email hash that release 1.0 gave to phones, ignoring case', () => {
  expect(cipher.hashEmail('Collector@example.test')).toBe(
    'fa726448688d80915742316765bf5d34c33d601da452acbb2955bd135d3dd532',
  );
});

test('encrypts equal values differently', () => {
  expect(cipher.encryptValue('a')).not.toEqual(cipher.encryptValue('a'));
});
