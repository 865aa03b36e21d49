import { buildPage, streamBytes } from '../../test/support/htmlPages.js';
import { readPage } from './index.js';

const YOUTUBE_URL = 'https://www.youtube.com/watch?v=Pasta10min_';
const TIKTOK_URL = 'https://www.tiktok.com/@_/video/123';
const INSTAGRAM_URL = 'https://www.instagram.com/p/Cnoodle/';
const FACEBOOK_URL = 'https://www.facebook.com/watch/?v=123';
const SITE_URL = 'https://www.cliphouse.example/clips/42';

const IMAGE = { 'og:image': 'https://cdn.example/image.jpg' };
const PASSWORD_FORM = '<form><input name="user"><input type="password"></form>';
const SCRIPT = '<script src="/app.js"></script>';

function readBuiltPage(url, page) {
  return readPage(streamBytes(buildPage(page)), { url, contentType: 'text/html' });
}

test.each([
  ['an empty YouTube title', YOUTUBE_URL, { title: ' - YouTube' }],
  [
    'an empty YouTube title in Open Graph',
    YOUTUBE_URL,
    { meta: { 'og:title': ' - YouTube', 'og:type': 'video.other', ...IMAGE } },
  ],
  ['a platform page without sharing tags', YOUTUBE_URL, { title: 'Ennen kuin jatkat' }],
  [
    'a consent host',
    'https://consent.example.org/collect',
    { meta: { 'og:title': 'Ihre Daten', ...IMAGE } },
  ],
  ['a sign-in path', 'https://example.org/ja/users/sign_in', { title: 'ログイン' }],
  ['a bare platform name', INSTAGRAM_URL, { meta: { 'og:title': 'Instagram', ...IMAGE } }],
  ['a platform slogan', TIKTOK_URL, { meta: { 'og:title': 'TikTok - Alegra tu día', ...IMAGE } }],
  [
    'a deleted TikTok video',
    TIKTOK_URL,
    { meta: { 'og:title': 'Visit TikTok to discover videos!', ...IMAGE } },
  ],
  [
    'an Instagram sign-in title',
    INSTAGRAM_URL,
    { meta: { 'og:title': 'Вход • Instagram', ...IMAGE } },
  ],
  [
    'a branded title with the logo',
    FACEBOOK_URL,
    {
      meta: {
        'og:title': 'Bei Facebook anmelden',
        'og:image': 'https://static.xx.fbcdn.net/rsrc.php/logo.png',
      },
    },
  ],
  [
    'a page that declares a sign-in URL',
    FACEBOOK_URL,
    { meta: { 'og:title': 'Giriş yap', 'og:url': 'https://www.facebook.com/login/', ...IMAGE } },
  ],
  ['a bare site name', SITE_URL, { title: 'Clip House' }],
  [
    'the declared site name',
    SITE_URL,
    { meta: { 'og:title': 'CH Video', 'og:site_name': 'CH Video', ...IMAGE } },
  ],
  ['a password form', SITE_URL, { title: '로그인', body: PASSWORD_FORM }],
  [
    'a CAPTCHA',
    SITE_URL,
    { title: 'Ой!', body: '<iframe src="https://captcha.example/check"></iframe>' },
  ],
  [
    'a short unindexed page',
    SITE_URL,
    { title: 'Un instant…', meta: { robots: 'noindex,nofollow' } },
  ],
  [
    'a self-refreshing page',
    SITE_URL,
    { title: '请稍候', head: '<meta http-equiv="refresh" content="5">' },
  ],
  ['an empty app shell', SITE_URL, { title: 'Clip House – Vidéos pour tous', head: SCRIPT }],
  ['a well-known challenge title', SITE_URL, { title: 'Just a moment...' }],
  ['a soft 404', SITE_URL, { title: 'Page not found | Clip House' }],
])('rejects %s', async (_name, url, page) => {
  expect(await readBuiltPage(url, page)).toBeNull();
});

test.each([
  ['a video named like a challenge', SITE_URL, { meta: { 'og:title': 'Just a Moment', ...IMAGE } }],
  ['a title that starts like an error', SITE_URL, { title: 'Error handling in ten minutes' }],
  [
    'a video about the platform',
    YOUTUBE_URL,
    { meta: { 'og:title': 'YouTube - a history', 'og:type': 'video.other' } },
  ],
  ['a post without an image', TIKTOK_URL, { meta: { 'og:title': 'Small Kitchen on TikTok' } }],
  [
    'an article with a sign-in box',
    SITE_URL,
    { title: 'Noodles', body: PASSWORD_FORM + '<p>Boil the water.</p>'.repeat(200) },
  ],
  [
    'an unlisted page with a player',
    SITE_URL,
    { title: 'Noodles', meta: { robots: 'noindex' }, body: '<video></video>' },
  ],
  ['an app shell with a specific title', SITE_URL, { title: 'Noodles | Clip House', head: SCRIPT }],
  [
    'a video about signing in',
    'https://example.org/tutorials/login',
    { title: 'Build a sign-in form' },
  ],
  [
    'a film on its own subdomain',
    'https://noodles.example.org/watch',
    { meta: { 'og:title': 'Noodles', ...IMAGE } },
  ],
])('accepts %s', async (_name, url, page) => {
  expect((await readBuiltPage(url, page)).title).toBe(page.title ?? page.meta['og:title']);
});
