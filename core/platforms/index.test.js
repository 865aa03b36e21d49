import { describeWithEachUrlImplementation } from '../../test/support/urlImplementations.js';
import { readSharedLink } from '../links/index.js';
import {
  getEmbed,
  getInstantThumbnailUrl,
  getPlatformName,
  isExpiringThumbnail,
  PLATFORM_IDS,
} from './index.js';

const EMBED_OPTIONS = { parentHost: 'app.example' };

function getEmbedForUrl(url) {
  return getEmbed(readSharedLink(url), EMBED_OPTIONS);
}

test('lists the platforms in display order', () => {
  expect(PLATFORM_IDS.map(getPlatformName).join()).toBe(
    'YouTube,TikTok,Instagram,X,Facebook,Vimeo,Twitch,Other',
  );
});

describe('getInstantThumbnailUrl', () => {
  test('returns the image of a YouTube video', () => {
    expect(getInstantThumbnailUrl('https://www.youtube.com/watch?v=Pasta10min_')).toBe(
      'https://i.ytimg.com/vi/Pasta10min_/hqdefault.jpg',
    );
  });

  test.each(['https://www.youtube.com/playlist?list=PLdinner', 'https://vimeo.com/123456'])(
    'returns null for %s',
    (url) => {
      expect(getInstantThumbnailUrl(url)).toBeNull();
    },
  );
});

test.each([
  ['tiktok', 'https://cdn.example/a.jpg', true],
  ['instagram', 'https://cdn.example/a.jpg', true],
  ['facebook', 'https://cdn.example/a.jpg', true],
  ['other', 'https://cdn.example/a.jpg?X-Amz-Expires=3600', true],
  ['other', 'https://cdn.example/a.jpg?shoe=1', false],
  ['youtube', 'https://cdn.example/a.jpg', false],
  ['tiktok', null, false],
])('isExpiringThumbnail on %s for %s is %s', (platform, thumbnailUrl, expected) => {
  expect(isExpiringThumbnail({ platform, thumbnailUrl })).toBe(expected);
});

describeWithEachUrlImplementation(() => {
  describe('getEmbed', () => {
    test.each([
      ['youtu.be/Pasta10min_', 'www.youtube.com/embed/Pasta10min_'],
      ['youtube.com/playlist?list=PLdinner', 'www.youtube.com/embed/videoseries?list=PLdinner'],
      ['tiktok.com/@smallkitchen/video/123', 'www.tiktok.com/player/v1/123'],
      ['instagram.com/reel/Cnoodle/', 'www.instagram.com/p/Cnoodle/embed'],
      [
        'x.com/smallkitchen/status/123?t=5',
        'platform.twitter.com/embed/Tweet.html?id=123&dnt=true',
      ],
      [
        'facebook.com/reel/123',
        'www.facebook.com/plugins/video.php?href=https%3A%2F%2Fwww.facebook.com%2Fwatch%2F%3Fv%3D123',
      ],
      ['vimeo.com/123/0a1b2c3d4e#t=1m5s', 'player.vimeo.com/video/123?h=0a1b2c3d4e#t=65s'],
      [
        'twitch.tv/videos/123?t=3725s',
        'player.twitch.tv/?video=123&parent=app.example&time=1h2m5s',
      ],
      ['twitch.tv/smallkitchen', 'player.twitch.tv/?channel=smallkitchen&parent=app.example'],
      ['clips.twitch.tv/Tasty', 'clips.twitch.tv/embed?clip=Tasty&parent=app.example'],
    ])('embeds %s', (address, expectedAddress) => {
      expect(getEmbedForUrl(`https://${address}`).src).toBe(`https://${expectedAddress}`);
    });

    test.each(['?t=90', '?t=90s', '?t=90.5', '?t=1m30s', '?start=90', '#t=1:30'])(
      'starts at the time in %s',
      (suffix) => {
        expect(getEmbedForUrl(`https://youtu.be/Pasta10min_${suffix}`).src).toMatch(/\?start=90$/);
      },
    );

    test('reads the start time inside a redirect wrapper', () => {
      const target = encodeURIComponent('https://youtu.be/Pasta10min_?t=90');
      expect(getEmbedForUrl(`https://www.google.com/url?q=${target}`).src).toMatch(/\?start=90$/);
    });

    test('copies no text from the link into src', () => {
      const url = 'https://www.youtube.com/watch?v=Pasta10min_%22%3E&t=1%22onload=';
      expect(getEmbedForUrl(url).src).toBe('https://www.youtube.com/embed/Pasta10min_');
    });

    test.each([
      ['https://youtube.com/shorts/Pasta10min_', true],
      ['https://facebook.com/reel/123', true],
      ['https://tiktok.com/@smallkitchen/video/123', true],
      ['https://youtu.be/Pasta10min_', false],
    ])('isVertical for %s is %s', (url, expected) => {
      expect(getEmbedForUrl(url).isVertical).toBe(expected);
    });

    test.each([
      'https://example.org/clip',
      'https://vm.tiktok.com/ZMabc123/',
      'https://youtube.com/@smallkitchen',
      'https://twitch.tv/directory',
    ])('returns null for %s', (url) => {
      expect(getEmbedForUrl(url)).toBeNull();
    });
  });
});
