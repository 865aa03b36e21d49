import { describeWithEachUrlImplementation } from '../../test/support/urlImplementations.js';
import { MAX_URL_LENGTH, readSharedLink, readTypedLink } from './index.js';

const VIDEO_URL = 'https://youtu.be/Pasta10min_';
const PAGE_URL = 'https://example.org/clips/42';

describeWithEachUrlImplementation(() => {
  describe('readSharedLink', () => {
    test('returns the link as written, its canonical URL and its platform', () => {
      expect(readSharedLink(`Dinner ${VIDEO_URL}?si=abc&t=42`)).toEqual({
        url: `${VIDEO_URL}?si=abc&t=42`,
        canonicalUrl: 'https://www.youtube.com/watch?v=Pasta10min_',
        platform: 'youtube',
      });
    });

    describe.each([VIDEO_URL, PAGE_URL])('finds %s', (url) => {
      test.each([
        'Noodles\r\nURL\r\nSent from my phone',
        '\ufeffURL\u00a0now',
        'Seen URL?!',
        'Hmm URL…',
        'URL—so good',
        "'URL'",
        '«URL»',
        '„URL“',
        '(see URL).',
        '{URL}',
        '[URL](https://example.com/other)',
        '<a href="URL">clip</a>',
        '[url]URL[/url]',
        '`URL`',
        '**URL**',
        '_URL_',
        '~URL~',
        '~~URL~~',
        '__URL__',
        '_*URL*_',
        '_URL._',
        'これURLを見て',
        '"Noodles pic.x.com/Abc123" URL',
        '||URL||',
        '【新作】URL、見て',
        '（URL）',
        '🍜URL🍜',
        'URL❤️',
        '\u2066URL\u2069',
        'URL\u200b',
        'شاهد URL، الآن',
        'देखो URL।',
        'Watch:URL',
        'watchURL',
        'URL,https://example.com/other',
        'https://URL',
        'https:// then URL',
        'http://[ then URL',
        'ftp://example.com/a then URL',
        'Follow instagram.com/smallkitchen URL',
      ])('in %j', (template) => {
        expect(readSharedLink(template.replace('URL', url)).url).toBe(url);
      });
    });

    test.each([
      '見てね',
      '이거 봐',
      'ดูนี่',
      "'s ending",
      ',wow',
      '(new)',
      '...wow',
      '|label',
      '.Then cook',
      ':D',
      '~~',
      VIDEO_URL,
    ])('separates a video link from the adjacent text %j', (text) => {
      expect(readSharedLink(VIDEO_URL + text).url).toBe(VIDEO_URL);
    });

    test.each([
      ['https://www.bilibili.com/video/BV1abc', '快看'],
      ['https://www.nicovideo.jp/watch/sm123', 'です'],
      ['https://www.dailymotion.com/video/x8abc', '에서'],
    ])('separates the other-site video %s from the adjacent text %j', (url, text) => {
      expect(readSharedLink(url + text).url).toBe(url);
    });

    test('separates a short link from adjacent text', () => {
      expect(readSharedLink('https://vm.tiktok.com/ZMabc123/快看').url).toBe(
        'https://vm.tiktok.com/ZMabc123/',
      );
    });

    test.each([
      'https://example.org/wiki/Noodles_(film)',
      'https://example.org/動画/2020年',
      'https://www.reddit.com/r/kochen/comments/1abc/käse_spätzle/',
      'https://www.reddit.com/r/kochen/comments/1abc/käse_spätzle/k2/',
      'https://www.dailymotion.com/video/x8abc_crème',
      'https://example.org/clips/Dr.No',
      'https://www.youtube.com/watch?v=Pasta10min_&ab_channel=Small.Kitchen',
      'https://пример.рф/видео',
      'https://example.org/watch/面条。第一集-176232',
      'https://example.org/می\u200cپزم',
      "https://example.org/chef's-table,part-2!/play",
      'https://example.org/play?ids[]=1&ids[]=2',
      'https://example.org/play?token=YQ==',
      'https://archive.example.org/2020/https://example.com/clip',
      'http://[2001:db8::1]:8080/clip',
      'https://www.facebook.com/smallkitchen/videos/10分で/1234567890/',
      'https://www.youtube.com/watch?v=Pasta10min_&ab_channel=Café&t=42',
    ])('keeps all of %s', (url) => {
      expect(readSharedLink(`See ${url} today`).url).toBe(url);
    });

    test.each([
      'youtu.be/Pasta10min_',
      'M.YouTube.com/watch?v=Pasta10min_',
      'fb.watch/abc123/',
      'twitch.tv/smallkitchen',
    ])('adds https:// to the platform link %s', (address) => {
      expect(readSharedLink(`Look...${address}.`).url).toBe(`https://${address}`);
    });

    test.each([
      'https://example.org/wiki/面条',
      'https://example.org/search?q=面条',
      'https://example.org/2020年/clip',
    ])('keeps all of %s after unspaced text', (url) => {
      expect(readSharedLink(`请看${url}`).url).toBe(url);
    });

    test("takes a post's attachment link when the text has no other", () => {
      expect(readSharedLink('Noodles pic.x.com/Abc123').url).toBe('https://pic.x.com/Abc123');
    });

    test('takes a video link without a scheme when it comes first', () => {
      expect(readSharedLink(`youtu.be/Pasta10min_ via ${PAGE_URL}`).url).toBe(VIDEO_URL);
    });

    test.each([
      null,
      undefined,
      '',
      'https://',
      'https://...',
      'https://!',
      'http://example.org:port/',
      'Node.js/Deno in 5 min',
      'I saw it on youtube.com',
      'chef@x.com/a',
      'netflix.com/watch/1',
      'example.org/youtu.be/Pasta10min_',
      'ftp://www.youtube.com/watch?v=Pasta10min_',
      'javascript:alert(1)',
    ])('finds no link in %j', (text) => {
      expect(readSharedLink(text)).toEqual({ error: 'no-link' });
    });

    test('accepts a link of MAX_URL_LENGTH inside a longer text', () => {
      const url = PAGE_URL.padEnd(MAX_URL_LENGTH, '0');
      expect(readSharedLink(`See ${url}.`).url).toBe(url);
    });

    test('rejects a link longer than MAX_URL_LENGTH', () => {
      expect(readSharedLink(PAGE_URL.padEnd(MAX_URL_LENGTH + 1, '0'))).toEqual({
        error: 'too-long',
      });
    });

    test('rejects a link that exceeds MAX_URL_LENGTH once percent-encoded', () => {
      expect(readSharedLink(PAGE_URL + '動'.repeat(300))).toEqual({ error: 'too-long' });
    });
  });

  describe('readTypedLink', () => {
    test.each([
      ['example.org/clips/42', PAGE_URL],
      [' \u200eexample.org/clips/42\n', PAGE_URL],
      ['example.org', 'https://example.org'],
      ['example.org:8443/clip', 'https://example.org:8443/clip'],
      ['http://example.org/clip', 'http://example.org/clip'],
      [`Dinner ${VIDEO_URL}`, VIDEO_URL],
    ])('reads %j as %s', (text, expectedUrl) => {
      expect(readTypedLink(text).url).toBe(expectedUrl);
    });

    test.each([
      'noodles',
      '5.30',
      'chef@example.org',
      'ftp://example.org/clip',
      'see example.org/clip',
    ])('finds no link in %j', (text) => {
      expect(readTypedLink(text)).toEqual({ error: 'no-link' });
    });
  });
});
