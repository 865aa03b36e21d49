import { describeWithEachUrlImplementation } from '../../test/support/urlImplementations.js';
import { identifyLink } from './identifyLink.js';

/** For each platform, canonical URLs and their other spellings, all without `https://`. */
const SPELLINGS = {
  youtube: {
    'www.youtube.com/watch?v=Pasta10min_': [
      'youtu.be/Pasta10min_?si=abc&t=42',
      'youtu.be/Pasta10min_&feature=share',
      'youtube.com/shorts/Pasta10min_/',
      'youtube.com/live/Pasta10min_',
      'youtube.com/v/Pasta10min_',
      'youtube.com/watch/Pasta10min_',
      'youtube.com./watch/?v=Pasta10min%5F',
      'youtube.com/watch?v=Pasta10min_?si=abc',
      'youtube.com/watch?app=desktop&amp;v=Pasta10min_',
      'M.YouTube.com/#/watch?v=Pasta10min_',
      'music.youtube.com/watch?v=Pasta10min_&list=RDabc',
      'www.youtube-nocookie.com/embed/Pasta10min_?start=5',
      'youtube.com/attribution_link?a=1&u=%2Fwatch%3Fv%3DPasta10min_',
      'consent.youtube.com/m?continue=https%3A%2F%2Fyoutu.be%2FPasta10min_',
      'youtube.com/watch%3Fv%3DPasta10min_',
      'www.google.com/search?q=pasta#fpstate=ive&vld=cid:0a1b,vid:Pasta10min_,st:0',
      'yewtu.be/watch?v=Pasta10min_',
      'www.youtube.com/watch?v=Pasta10min_&utm_source=mail',
    ],
    'www.youtube.com/watch?v=pasta10min_': [],
    'www.youtube.com/playlist?list=PLdinner': [
      'youtube.com/embed/videoseries?list=PLdinner',
      'm.youtube.com/watch?list=PLdinner',
    ],
    'www.youtube.com/embed/live_stream?channel=UCabc': [],
    'www.youtube.com/clip/UgkxAbc': ['youtube.com/clip/UgkxAbc?si=abc'],
    'www.youtube.com/@smallkitchen': ['m.youtube.com/@SmallKitchen/?feature=shared'],
    'www.youtube.com/results?search_query=noodles': [],
    'youtu.be/Pasta': [],
  },
  tiktok: {
    'www.tiktok.com/@_/video/7300000000000000001': [
      'www.tiktok.com/@small.kitchen/video/7300000000000000001?_r=1',
      'tiktok.com/%40renamed/photo/7300000000000000001/',
      'm.tiktok.com/v/7300000000000000001.html',
      'www.tiktok.com/player/v1/7300000000000000001',
      'www.tiktokv.com/share/video/7300000000000000001/',
      't.tiktok.com/i18n/share/video/7300000000000000001',
      'www.tiktok.com/foryou?item_id=7300000000000000001',
      'vxtiktok.com/@small.kitchen/video/7300000000000000001',
    ],
    'www.tiktok.com/@_/video/7300000000000000002': [],
    'vm.tiktok.com/ZMabc123/': ['vm.tiktok.com/ZMabc123?k=1'],
    'www.tiktok.com/@small.kitchen': ['tiktok.com/@Small.Kitchen?_t=abc&_r=1'],
    'www.tiktok.com/search?q=noodles': ['www.tiktok.com/search?q=noodles&t=1700000000'],
  },
  instagram: {
    'www.instagram.com/p/Cnoodle_5-/': [
      'instagram.com/reel/Cnoodle_5-?igsh=abc==',
      'instagram.com/small.kitchen/reel/Cnoodle_5-/',
      'instagram.com/reels/videos/Cnoodle_5-/',
      'instagr.am/tv/Cnoodle_5-',
      'instagram.com/p/Cnoodle_5-/embed/captioned/',
      'instagram.com/accounts/login/?next=%2Freel%2FCnoodle_5-%2F',
      'ddinstagram.com/reels/Cnoodle_5-/',
    ],
    'www.instagram.com/share/p/Cnoodle_5-/': [],
    'www.instagram.com/reels/audio/123456/': [],
    'www.instagram.com/stories/smallkitchen/123456/': [
      'instagram.com/stories/smallkitchen/123456?igsh=abc',
    ],
    'www.instagram.com/smallkitchen/': ['instagram.com/_u/SmallKitchen?hl=de'],
  },
  x: {
    'x.com/i/status/1800000000000000001': [
      'x.com/smallkitchen/status/1800000000000000001/video/1?s=46&t=abc',
      'mobile.twitter.com/i/web/status/1800000000000000001',
      'twitter.com/smallkitchen/statuses/1800000000000000001',
      'twitter.com/#!/smallkitchen/status/1800000000000000001',
      'x.com/i/bookmarks?post_id=1800000000000000001',
      'platform.twitter.com/embed/Tweet.html?id=1800000000000000001',
      'd.fxtwitter.com/smallkitchen/status/1800000000000000001.mp4',
    ],
    'x.com/i/broadcasts/1AbC': ['twitter.com/i/broadcasts/1AbC?s=20'],
    'x.com/smallkitchen': ['twitter.com/SmallKitchen?s=21'],
    'help.x.com/smallkitchen': [],
  },
  facebook: {
    'www.facebook.com/watch/?v=1020304050': [
      'm.facebook.com/reel/1020304050/?s=abc',
      'fb.com/smallkitchen/videos/1020304050',
      'de-de.facebook.com/smallkitchen/videos/vb.99/1020304050/?type=2',
      'facebook.com/smallkitchen/videos/2024/1020304050/',
      'facebook.com/video/embed?video_id=1020304050',
      'facebook.com/photo.php?v=1020304050',
      'facebook.com/plugins/video.php?href=https%3A%2F%2Fwww.facebook.com%2Freel%2F1020304050',
      'm.facebook.com/login/?next=https%3A%2F%2Fm.facebook.com%2Fwatch%2F%3Fv%3D1020304050',
    ],
    'www.facebook.com/story.php?story_fbid=pfbid0Ab&id=99': [
      'facebook.com/permalink.php?id=99&story_fbid=pfbid0Ab&rdid=x',
      'facebook.com/99/posts/pfbid0Ab/',
    ],
    'www.facebook.com/smallkitchen/posts/77': [
      'm.facebook.com/SmallKitchen/posts/noodle-night/77/?__cft__[0]=a',
    ],
    'www.facebook.com/groups/cooks/posts/77/': [
      'facebook.com/groups/cooks/permalink/77',
      'facebook.com/groups/cooks/posts/0a1b/77/',
      'facebook.com/groups/cooks/?multi_permalinks=77',
    ],
    'www.facebook.com/photo/?fbid=77': ['facebook.com/photo.php?fbid=77&set=a.1'],
    'www.facebook.com/share/v/1Abc/': ['m.facebook.com/share/v/1Abc?mibextid=x'],
    'www.facebook.com/profile.php?id=99': ['m.facebook.com/profile.php?id=99&sfnsn=mo'],
  },
  vimeo: {
    'vimeo.com/12345678': [
      'player.vimeo.com/video/12345678?badge=0',
      'vimeo.com/channels/99/12345678',
      'vimeo.com/album/99/video/12345678',
      'vimeo.com/showcase/99?video=12345678',
      'vimeo.com/manage/videos/12345678',
      'vimeo.com/ondemand/noodles/12345678',
      'vimeo.com/12345678/description#t=5s',
      'vimeopro.com/smallkitchen/reel/video/12345678',
    ],
    'vimeo.com/87654321/0a1b2c3d4e': [
      'player.vimeo.com/video/87654321?h=0a1b2c3d4e',
      'vimeo.com/manage/videos/87654321/0a1b2c3d4e',
    ],
    'vimeo.com/showcase/12345678': ['vimeo.com/showcase/12345678?share=copy'],
    'vimeo.com/event/12345678': [],
    'vimeo.com/smallkitchen/review/12345678/0a1b2c3d4e': [],
    'help.vimeo.com/12345678': [],
  },
  twitch: {
    'www.twitch.tv/videos/123456': [
      'm.twitch.tv/smallkitchen/v/123456?sr=a',
      'twitch.tv/smallkitchen/video/123456',
      'player.twitch.tv/?video=v123456&parent=example.org',
      'twitch.tv/smallkitchen/schedule?vodID=123456',
    ],
    'clips.twitch.tv/TastyNoodle-a_B': [
      'm.twitch.tv/clip/TastyNoodle-a_B',
      'twitch.tv/smallkitchen/clip/TastyNoodle-a_B?range=7d',
      'clips.twitch.tv/embed?clip=TastyNoodle-a_B',
      'clips.twitch.tv/TastyNoodle-a_B/edit',
      'clips.twitch.tv/smallkitchen/TastyNoodle-a_B',
    ],
    'www.twitch.tv/smallkitchen': [
      'm.twitch.tv/SmallKitchen/home',
      'player.twitch.tv/?channel=smallkitchen',
    ],
    'www.twitch.tv/collections/AbC': [],
  },
  other: {
    'example.org/Clip?v=1&t=2&s=3': [
      'EXAMPLE.org:443/Clip?v=1&UTM_Source=a&t=2&si=b&s=3&fbclid=c',
      'chef:secret@example.org/Clip?v=1&t=2&s=3',
    ],
    'example.org/clip': [
      'example.org/clip?',
      'example.org/clip?fb_action_ids=1&fb_source=a&__twitter_impression=true',
      'example.org/clip#t=30',
      'example.org/clip#:~:text=noodles',
    ],
    'example.org/clip#/video/1': ['example.org/clip#/video/1?utm_source=a'],
    'example.org/#/watch?id=1': ['example.org/#/watch?fbclid=a&id=1'],
    'example.org/clip#video-2': [],
    'example.org/clip?signature=a%20b+c': [],
    'example.org/caf%C3%A9': ['example.org/café', 'example.org/caf%c3%a9'],
    'example.org/watch?v=Pasta10min_': ['youtube.com@example.org/watch?v=Pasta10min_'],
    'example.org/url?q=https://vimeo.com/12345678': [],
    'notyoutube.com/watch?v=Pasta10min_': [],
    'www.google.com/url?q=javascript:alert': [],
    'www.dailymotion.com/video/x8abc': [
      'dai.ly/x8abc',
      'dailymotion.com/video/x8abc_noodle-night?start=5',
      'www.dailymotion.com/embed/video/x8abc',
    ],
    'www.reddit.com/r/cooking/comments/1abc/': [
      'old.reddit.com/r/cooking/comments/1abc/noodle_night/?share_id=a',
      'reddit.com/r/cooking/comments/1abc',
    ],
    'www.reddit.com/r/cooking/comments/1abc/comment/k2/': [],
    'www.reddit.com/r/cooking/s/Abc': ['reddit.com/r/cooking/s/Abc/'],
    'www.nicovideo.jp/watch/sm123': ['sp.nicovideo.jp/watch/sm123?ref=share&from=5'],
    'www.threads.com/@smallkitchen/post/Abc': ['threads.net/@smallkitchen/post/Abc?xmt=a'],
    'drive.google.com/file/d/Abc/view?resourcekey=k': [
      'drive.google.com/file/d/Abc/view?usp=sharing&resourcekey=k',
    ],
    'example.org/clip?usp=1&share_id=2': [],
    'live.bilibili.com/123': [],
    't.co/Abc': ['t.co/Abc?amp=1'],
    'b23.tv/Abc?p=2': ['b23.tv/Abc?share_medium=android&p=2&ts=1'],
    'bit.ly/Abc': ['www.bit.ly/Abc/'],
    'www.bilibili.com/video/BV1abc?p=2': [
      'www.bilibili.com/video/BV1abc?p=2&vd_source=a&spm_id_from=b',
      'm.bilibili.com/video/BV1abc/?p=2&t=5',
    ],
    'yewtu.be/preferences': [],
  },
};

const CASES = Object.entries(SPELLINGS).flatMap(([platform, groups]) =>
  Object.entries(groups).flatMap(([canonical, spellings]) =>
    [canonical, ...spellings].map((spelling) => [spelling, canonical, platform]),
  ),
);

describeWithEachUrlImplementation(() => {
  test.each(CASES)('%s is %s on %s', (spelling, canonical, platform) => {
    expect(identifyLink(`https://${spelling}`)).toMatchObject({
      canonicalUrl: `https://${canonical}`,
      platform: { id: platform },
    });
  });

  test.each([
    'https://www.google.co.uk/url?sa=t&q=&url=',
    'https://news.google.com/url?url=',
    'https://lm.facebook.com/l.php?u=',
    'https://l.instagram.com/?u=',
    'https://l.messenger.com/l.php?u=',
    'https://www.youtube.com/redirect?v=Pasta10min_&q=',
    'https://www.tiktok.com/link/v2?target=',
    'https://eur01.safelinks.protection.outlook.com/?url=',
    'https://out.reddit.com/t3_abc?url=',
    'https://t.me/share/url?url=',
    'https://duckduckgo.com/l/?uddg=',
  ])('unwraps %s', (wrapper) => {
    const link = identifyLink(
      wrapper + encodeURIComponent('https://vimeo.com/12345678?share=copy'),
    );
    expect(link.canonicalUrl).toBe('https://vimeo.com/12345678');
  });

  test('unwraps nested wrappers', () => {
    const innerUrl = 'https://www.youtube.com/redirect?q=vimeo.com%2F12345678';
    const link = identifyLink(`https://www.google.com/url?q=${encodeURIComponent(innerUrl)}`);
    expect(link.canonicalUrl).toBe('https://vimeo.com/12345678');
  });

  test('unwraps the base64 target of a Bing result', () => {
    const encodedUrl = Buffer.from('https://vimeo.com/12345678?share=copy').toString('base64url');
    const link = identifyLink(`https://www.bing.com/ck/a?!&&p=1&u=a1${encodedUrl}`);
    expect(link.canonicalUrl).toBe('https://vimeo.com/12345678');
  });

  test('keeps a Bing result whose target is malformed', () => {
    const url = 'https://www.bing.com/ck/a?u=a1a';
    expect(identifyLink(url).canonicalUrl).toBe(url);
  });

  test('upgrades a short link to https', () => {
    expect(identifyLink('http://bit.ly/Abc').canonicalUrl).toBe('https://bit.ly/Abc');
  });

  test('keeps http for another site, which may not serve https', () => {
    expect(identifyLink('http://example.org/clip').canonicalUrl).toBe('http://example.org/clip');
  });
});
