import { loadConfig } from './config.js';

const DATABASE_URL = 'postgres://tuckreel@localhost/tuckreel';

test('needs only DATABASE_URL', () => {
  expect(loadConfig({ DATABASE_URL })).toMatchObject({ DATABASE_URL, PORT: 3000 });
});

test('treats a blank variable as unset', () => {
  expect(loadConfig({ DATABASE_URL, PORT: ' ' }).PORT).toBe(3000);
});

test('parses TRUST_PROXY as a list of addresses and ranges', () => {
  const config = loadConfig({ DATABASE_URL, TRUST_PROXY: '10.0.0.0/8, ::1' });

  expect(config.TRUST_PROXY).toEqual(['10.0.0.0/8', '::1']);
});

test('names every invalid variable', () => {
  expect(() => loadConfig({ PORT: 'http', TRUST_PROXY: 'true' })).toThrow(
    /DATABASE_URL.*PORT.*TRUST_PROXY/s,
  );
});

test('rejects a hop count in TRUST_PROXY', () => {
  expect(() => loadConfig({ DATABASE_URL, TRUST_PROXY: '1' })).toThrow('TRUST_PROXY');
});

test('does not print the value of an invalid variable', () => {
  expect(() => loadConfig({ DATABASE_URL: 'mysql://user:secret@host' })).toThrow(
    /^Invalid configuration:(?!.*secret)/s,
  );
});
