import { isShortLink } from './index.js';

test.each([
  'https://vm.tiktok.com/ZMabc123/',
  'https://vt.tiktok.com/ZSabc123-Xy9/',
  'https://www.tiktok.com/t/ZTabc123/',
  'https://fb.watch/a_b-123/',
  'https://www.facebook.com/share/r/1Abc/',
  'https://www.facebook.com/share/1Abc/',
  'https://www.instagram.com/share/reel/BAabc/',
  'https://pic.x.com/Abc123',
  'https://t.co/Abc123',
  'https://bit.ly/Abc123',
  'https://www.reddit.com/r/cooking/s/Abc123',
])('%s is a short link', (url) => {
  expect(isShortLink(url)).toBe(true);
});

test.each([
  'https://youtu.be/Pasta10min_',
  'https://bit.ly/',
  'https://rabbit.ly/Abc123',
  'not a link',
])('%s is not a short link', (url) => {
  expect(isShortLink(url)).toBe(false);
});
