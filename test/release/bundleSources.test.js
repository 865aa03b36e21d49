import { findForbiddenSources, measurePackages } from './bundleSources.js';

test.each([
  '/dev/fakeApi/index.js',
  '/test/support/postgres.js',
  '/backend/config.js',
  '/frontend/device/PlayerView.test.jsx',
  '/node_modules/expo-dev-client/build/DevClient.js',
])('rejects %s', (source) => {
  expect(findForbiddenSources([source])).toEqual([source]);
});

test.each([
  '/frontend/device/PlayerView.jsx',
  '/core/links/index.js',
  '/node_modules/library/dev/warnings.js',
])('accepts %s', (source) => {
  expect(findForbiddenSources([source])).toEqual([]);
});

test('sums source bytes by innermost package, largest first', () => {
  const sourceMap = {
    sources: [
      '/core/a.js',
      '/node_modules/@scope/name/a.js',
      '/node_modules/outer/node_modules/@scope/name/b.js',
    ],
    sourcesContent: ['123', '12', '12'],
  };

  expect(measurePackages(sourceMap)).toEqual([
    ['@scope/name', 4],
    ['core', 3],
  ]);
});
