import {
  createFakeSendRequest,
  createJsonResponse,
  createPageResponse,
  createRedirectResponse,
} from '../../test/support/fakeSendRequest.js';
import { createEndlessStream, streamBytes } from '../../test/support/htmlPages.js';
import { fetchMetadata } from './index.js';
import { MAX_REQUEST_COUNT } from './lookupClient.js';

const YOUTUBE_URL = 'https://www.youtube.com/watch?v=Pasta10min_';
const OEMBED_URL = 'https://www.youtube.com/oembed';
const PAGE_URL = 'https://example.org/clips/42';
const SHORT_URL = 'https://bit.ly/Abc123';
const TIKTOK_SHORT_URL = 'https://vm.tiktok.com/ZMabc123/';
const IMAGE_URL = 'https://cdn.example/noodles.jpg';

const OEMBED = createJsonResponse({
  title: 'From oEmbed',
  thumbnail_url: IMAGE_URL,
  author_name: 'Small Kitchen',
});
const PAGE = createPageResponse({ meta: { 'og:title': 'From the page', 'og:image': IMAGE_URL } });
const NO_METADATA = { title: null, thumbnailUrl: null, authorName: null, resolvedUrl: null };

function lookUp(url, routes) {
  return fetchMetadata(url, createFakeSendRequest(routes));
}

async function listRequests(url, routes) {
  const { sendRequest, requests } = createFakeSendRequest(routes);
  await fetchMetadata(url, { sendRequest });
  return requests;
}

describe('oEmbed', () => {
  test('describes a mobile YouTube link whose page has no tags', async () => {
    const routes = {
      [OEMBED_URL]: OEMBED,
      'https://': createPageResponse({ title: ' - YouTube' }),
    };
    expect(await lookUp('https://m.youtube.com/watch?v=Pasta10min_', routes)).toEqual({
      title: 'From oEmbed',
      thumbnailUrl: IMAGE_URL,
      authorName: 'Small Kitchen',
      resolvedUrl: null,
    });
  });

  test.each([
    [YOUTUBE_URL, OEMBED_URL],
    ['https://www.tiktok.com/@_/video/123', 'https://www.tiktok.com/oembed'],
    ['https://vimeo.com/123/0a1b2c3d4e', 'https://vimeo.com/api/oembed.json'],
    ['https://www.dailymotion.com/video/x8abc', 'https://www.dailymotion.com/services/oembed'],
  ])('is the only request for %s', async (url, endpoint) => {
    const requests = await listRequests(url, { [endpoint]: OEMBED });
    expect(requests).toMatchObject([
      { url: expect.stringContaining(`${endpoint}?url=${encodeURIComponent(url)}`) },
    ]);
  });

  test.each([
    ['a 401', { status: 401, text: 'Unauthorized' }],
    ['invalid JSON', { contentType: 'application/json', text: '{"title":' }],
    ['JSON null', createJsonResponse(null)],
    ['a title that is no string', createJsonResponse({ title: {} })],
    [
      'an author and an image but no title',
      createJsonResponse({ author_name: 'Small Kitchen', thumbnail_url: IMAGE_URL }),
    ],
    ['an endless body', { contentType: 'application/json', body: createEndlessStream('[', '1,') }],
    ['a network error', new Error('ECONNRESET')],
  ])('falls back to the page after %s', async (_name, response) => {
    const metadata = await lookUp(YOUTUBE_URL, { [OEMBED_URL]: response, [YOUTUBE_URL]: PAGE });
    expect(metadata.title).toBe('From the page');
  });

  test('ignores a thumbnail that is not an http(s) URL', async () => {
    const response = createJsonResponse({ title: 'Noodles', thumbnail_url: 'file:///photo.jpg' });
    expect((await lookUp(YOUTUBE_URL, { [OEMBED_URL]: response })).thumbnailUrl).toBeNull();
  });
});

describe('pages', () => {
  test.each([403, 404, 429, 500])('takes no title from a %i response', async (status) => {
    expect(await lookUp(PAGE_URL, { [PAGE_URL]: { ...PAGE, status } })).toEqual(NO_METADATA);
  });

  test('takes no title from a 200 response titled " - YouTube"', async () => {
    expect(
      await lookUp(YOUTUBE_URL, { [YOUTUBE_URL]: createPageResponse({ title: ' - YouTube' }) }),
    ).toEqual(NO_METADATA);
  });

  test.each(['video/mp4', null])('never reads a body of type %s', async (contentType) => {
    const body = createEndlessStream('data', 'data');
    await lookUp(PAGE_URL, { [PAGE_URL]: { contentType, body } });
    expect(body.byteCount).toBe(0);
  });

  test("ignores a canonical link to the site's root", async () => {
    const response = createPageResponse({
      head: '<link rel="canonical" href="https://example.org/">',
      meta: { 'og:title': 'Noodles', 'og:url': 'https://example.org/' },
    });
    expect(await lookUp(PAGE_URL, { [PAGE_URL]: response })).toMatchObject({
      title: 'Noodles',
      resolvedUrl: null,
    });
  });

  test('upgrades a cleartext image on an https page', async () => {
    const response = createPageResponse({
      title: 'Noodles',
      meta: { 'og:image': 'http://cdn.example/noodles.jpg' },
    });
    expect((await lookUp(PAGE_URL, { [PAGE_URL]: response })).thumbnailUrl).toBe(IMAGE_URL);
  });
});

describe('redirects', () => {
  test.each(['/watch/noodles', '/?p=42'])(
    'follows one to %s without changing the identity',
    async (location) => {
      const routes = { [PAGE_URL]: createRedirectResponse(location), 'https://': PAGE };
      expect(await lookUp(PAGE_URL, routes)).toMatchObject({
        title: 'From the page',
        resolvedUrl: null,
      });
    },
  );

  test("uses oEmbed when one leads to a platform's video", async () => {
    const routes = { [PAGE_URL]: createRedirectResponse(YOUTUBE_URL), [OEMBED_URL]: OEMBED };
    expect(await lookUp(PAGE_URL, routes)).toMatchObject({
      title: 'From oEmbed',
      resolvedUrl: null,
    });
  });

  test.each([
    '/',
    '/en/',
    '/login',
    '/anmelden?weiter=%2Fclips%2F42',
    'ftp://example.org/clip',
    'http://[',
  ])('takes no title from one to %s', async (location) => {
    expect(
      await lookUp(PAGE_URL, { [PAGE_URL]: createRedirectResponse(location), '': PAGE }),
    ).toEqual(NO_METADATA);
  });

  test('takes no title from a consent page', async () => {
    const consentUrl = `https://consent.youtube.com/m?continue=${encodeURIComponent(YOUTUBE_URL)}`;
    expect(
      await lookUp(YOUTUBE_URL, {
        [YOUTUBE_URL]: createRedirectResponse(consentUrl),
        [consentUrl]: PAGE,
      }),
    ).toEqual(NO_METADATA);
  });

  test.each([
    [PAGE_URL, 'https://example.org/loop'],
    [SHORT_URL, 'https://t.co/Loop'],
  ])('stops a loop between %s and %s', async (firstUrl, secondUrl) => {
    const routes = {
      [firstUrl]: createRedirectResponse(secondUrl),
      [secondUrl]: createRedirectResponse(firstUrl),
    };
    expect(await listRequests(firstUrl, routes)).toHaveLength(MAX_REQUEST_COUNT);
  });

  test('cancels every response', async () => {
    const requests = await listRequests(SHORT_URL, {
      [SHORT_URL]: createRedirectResponse(YOUTUBE_URL),
      [YOUTUBE_URL]: PAGE,
    });
    expect(requests.map(({ isCanceled }) => isCanceled)).toEqual([true, true, true]);
  });
});

describe('short links', () => {
  test('resolves to the link as found, with its start time', async () => {
    const resolvedUrl = 'https://youtu.be/Pasta10min_?t=42';
    const routes = { [SHORT_URL]: createRedirectResponse(resolvedUrl), [OEMBED_URL]: OEMBED };
    expect(await lookUp(SHORT_URL, routes)).toMatchObject({ title: 'From oEmbed', resolvedUrl });
  });

  test('follows a meta refresh to another shortener', async () => {
    const head = `<noscript><meta http-equiv="refresh" content="0;URL='${SHORT_URL}'"></noscript>`;
    const routes = {
      'https://t.co/': createPageResponse({ title: SHORT_URL, head }),
      [SHORT_URL]: createRedirectResponse(PAGE_URL),
      [PAGE_URL]: PAGE,
    };
    expect(await lookUp('https://t.co/Abc123', routes)).toMatchObject({
      title: 'From the page',
      resolvedUrl: PAGE_URL,
    });
  });

  test('returns resolvedUrl when the later requests fail', async () => {
    const routes = { [SHORT_URL]: createRedirectResponse(YOUTUBE_URL), '': new Error('ETIMEDOUT') };
    expect(await lookUp(SHORT_URL, routes)).toEqual({ ...NO_METADATA, resolvedUrl: YOUTUBE_URL });
  });

  test('resolves to the video inside a sign-in URL', async () => {
    const shortUrl = 'https://www.instagram.com/share/BAabc/';
    const routes = {
      [shortUrl]: createRedirectResponse('/accounts/login/?next=%2Freel%2FCnoodle%2F'),
    };
    expect((await lookUp(shortUrl, routes)).resolvedUrl).toBe(
      'https://www.instagram.com/reel/Cnoodle/',
    );
  });

  test("keeps the shortener's target when that redirects to a page shared by many videos", async () => {
    const routes = {
      [SHORT_URL]: createRedirectResponse(PAGE_URL),
      [PAGE_URL]: createRedirectResponse('/unavailable-here'),
    };
    expect((await lookUp(SHORT_URL, routes)).resolvedUrl).toBe(PAGE_URL);
  });

  test.each([
    [TIKTOK_SHORT_URL, 'https://www.tiktok.com/?_r=1'],
    [TIKTOK_SHORT_URL, 'https://www.tiktok.com/in/about'],
    [TIKTOK_SHORT_URL, 'https://apps.example/app/tiktok'],
    [
      'https://fb.watch/abc123/',
      'https://www.facebook.com/login/?next=https%3A%2F%2Ffb.watch%2Fabc123%2F',
    ],
    [SHORT_URL, 'https://bit.ly/blocked.html'],
    [SHORT_URL, 'https://example.org/signin'],
  ])('does not resolve %s to %s', async (shortUrl, location) => {
    const routes = { [shortUrl]: createRedirectResponse(location), '': PAGE };
    expect((await lookUp(shortUrl, routes)).resolvedUrl).toBeNull();
  });

  test('reads the tags of a short link that does not redirect', async () => {
    expect(await lookUp('https://www.facebook.com/share/v/1Abc/', { '': PAGE })).toMatchObject({
      title: 'From the page',
      resolvedUrl: null,
    });
  });
});

describe('errors', () => {
  test('rejects with the network error when no host responds', async () => {
    const error = new Error('ENOTFOUND');
    await expect(lookUp(YOUTUBE_URL, { '': error })).rejects.toBe(error);
  });

  test('rejects with a fatal error even after a response', async () => {
    const error = Object.assign(new Error('Refused address'), { isFatal: true });
    await expect(
      lookUp(SHORT_URL, { [SHORT_URL]: createRedirectResponse(PAGE_URL), [PAGE_URL]: error }),
    ).rejects.toBe(error);
  });

  test('rejects with the reason of a signal that is already aborted', async () => {
    const signal = AbortSignal.abort();
    const { sendRequest } = createFakeSendRequest({ '': PAGE });
    await expect(fetchMetadata(PAGE_URL, { sendRequest, signal })).rejects.toBe(signal.reason);
  });

  test('keeps the tags read before the body fails', async () => {
    async function* streamThenFail() {
      yield* streamBytes('<meta property="og:title" content="Noodles">');
      throw new Error('ECONNRESET');
    }
    const metadata = await lookUp(PAGE_URL, {
      [PAGE_URL]: { contentType: 'text/html', body: streamThenFail() },
    });
    expect(metadata.title).toBe('Noodles');
  });
});
