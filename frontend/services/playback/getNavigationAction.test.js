import { PAGE_BASE_URL } from './buildPlayerPage.js';
import { getNavigationAction } from './getNavigationAction.js';

const NON_WEB_URLS = [
  'intent://watch?v=1#Intent;scheme=https;end',
  'vnd.youtube://kY0t0_3dAys',
  'itms-apps://apps.example/app',
  'tel:5550100',
  'javascript:alert(1)//https://',
  'data:text/html,https://a.example',
  'file:///library.db',
  'about:blank.example',
  '',
];

test('loads the player page in the top frame', () => {
  expect(getNavigationAction({ url: PAGE_BASE_URL, target: 'top-frame' })).toBe('load');
});

test('blocks the player page in a new window', () => {
  expect(getNavigationAction({ url: PAGE_BASE_URL, target: 'new-window' })).toBe('block');
});

test.each([
  'https://www.youtube.com/embed/kY0t0_3dAys',
  'https://consent.example/frame',
  'about:blank',
  'about:srcdoc',
])('loads %s in a subframe', (url) => {
  expect(getNavigationAction({ url, target: 'subframe' })).toBe('load');
});

test.each(['http://plain.example/', ...NON_WEB_URLS])('blocks "%s" in a subframe', (url) => {
  expect(getNavigationAction({ url, target: 'subframe' })).toBe('block');
});

describe.each(['top-frame', 'new-window'])('in a %s', (target) => {
  test.each([
    'https://www.youtube.com/watch?v=kY0t0_3dAys',
    'HTTP://plain.example/',
    'https://com.tuckreel.app.other.example/',
  ])('opens %s externally', (url) => {
    expect(getNavigationAction({ url, target })).toBe('open-externally');
  });

  test.each(['about:blank', ...NON_WEB_URLS])('blocks "%s"', (url) => {
    expect(getNavigationAction({ url, target })).toBe('block');
  });
});
