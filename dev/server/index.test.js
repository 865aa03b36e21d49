import { setTimeout as sleep } from 'node:timers/promises';

import { readSharedLink } from '@tuckreel/core/links/index.js';
import { isExpiringThumbnail, PLATFORM_IDS } from '@tuckreel/core/platforms/index.js';
import sharp from 'sharp';

import { startHttpServer } from '../../test/support/httpServer.js';
import { postControl } from '../../test/support/postControl.js';
import { createTestDatabase } from '../../test/support/postgres.js';
import { SAMPLES } from '../samples/index.js';
import { startDevServers } from './index.js';

let database;
let servers;

beforeAll(async () => {
  database = await createTestDatabase();
  servers = await startDevServers({
    databaseUrl: database.databaseUrl,
    environment: { METADATA_TIMEOUT_MS: '50000' },
  });
});

afterAll(async () => {
  await servers.stop();
  await database.drop();
});

async function postJson(url, body) {
  const headers = { 'content-type': 'application/json' };
  return (await fetch(url, { method: 'POST', headers, body: JSON.stringify(body) })).json();
}

const getMetadata = (text) =>
  postJson(`${servers.apiUrl}/metadata`, { url: readSharedLink(text).canonicalUrl });
const controlLink = (action, body) => postControl(servers.fakesUrl, `links/${action}`, body);
const fetchRelayed = (route, url, { fakesUrl } = servers) =>
  fetch(`${fakesUrl}/relay/${route}?${new URLSearchParams({ url })}`);
const getSample = (id) => SAMPLES.find((sample) => sample.id === id);

describe('samples', () => {
  test('cover every platform', () => {
    const platforms = SAMPLES.map((sample) => readSharedLink(sample.shareText).platform);

    expect(new Set(platforms)).toEqual(new Set(PLATFORM_IDS));
  });

  test.each(SAMPLES)('$id has its title and author', async ({ shareText, title, authorName }) => {
    expect(await getMetadata(shareText)).toMatchObject({ title, authorName });
  });

  test.each(SAMPLES.filter((sample) => sample.artwork))(
    '$id has a thumbnail in the orientation of its platform',
    async ({ url }) => {
      const response = await fetchRelayed('image', (await getMetadata(url)).thumbnailUrl);
      const { width, height } = await sharp(Buffer.from(await response.arrayBuffer())).metadata();

      expect(height > width).toBe(['tiktok', 'instagram'].includes(readSharedLink(url).platform));
    },
  );

  test.each(['tiktok', 'instagram', 'facebook'])('%s has an expiring thumbnail', async (id) => {
    const { thumbnailUrl } = await getMetadata(getSample(id).url);

    expect(isExpiringThumbnail({ platform: id, thumbnailUrl })).toBe(true);
  });

  test('the short link resolves to the TikTok sample', async () => {
    const { resolvedUrl } = await getMetadata(getSample('short-link').url);

    expect(readSharedLink(resolvedUrl).canonicalUrl).toBe(
      readSharedLink(getSample('tiktok').url).canonicalUrl,
    );
  });
});

test.each([
  'https://youtu.be/generated01',
  'https://www.tiktok.com/@anyone/video/7000000000000000001',
  'https://www.instagram.com/reel/Generated01/',
  'https://x.com/anyone/status/1700000000000000001',
  'https://www.facebook.com/reel/100000000000001',
  'https://vimeo.com/100000001',
  'https://clips.twitch.tv/GeneratedClipSlug',
  'https://fieldnotes.example/videos/generated',
])('generates the same video on each request for %s', async (url) => {
  const metadata = await getMetadata(url);
  const { title, authorName } = await controlLink('inspect', { url });

  expect(metadata).toMatchObject({ title, authorName, thumbnailUrl: expect.any(String) });
});

describe('control routes', () => {
  test('hold delays one link, and no other, until it is released', async () => {
    const url = 'https://youtu.be/heldVideo01';
    const { title } = await controlLink('hold', { url });
    const heldLookup = getMetadata(url);
    while ((await controlLink('inspect', { url })).heldCount === 0) await sleep(10);

    const firstResult = await Promise.race([heldLookup, getMetadata(getSample('vimeo').url)]);
    await controlLink('release', { url });

    expect(firstResult.title).toBe(getSample('vimeo').title);
    expect((await heldLookup).title).toBe(title);
  });

  test('a status applies until it is cleared', async () => {
    const url = 'https://vimeo.com/100000002';
    const { title } = await controlLink('update', { url, status: 503 });
    expect((await getMetadata(url)).title).toBeNull();

    await controlLink('update', { url, status: null });

    expect((await getMetadata(url)).title).toBe(title);
  });

  test('a title keeps its markup characters', async () => {
    const url = 'https://fieldnotes.example/videos/markup';
    await controlLink('update', { url, title: 'Salt & "pepper" <3' });

    expect((await getMetadata(url)).title).toBe('Salt & "pepper" <3');
  });

  test('a short link can be pointed at any video', async () => {
    const link = { url: 'https://bit.ly/3control', redirectUrl: getSample('vimeo').url };
    await controlLink('update', link);

    expect((await getMetadata(link.url)).resolvedUrl).toBe(link.redirectUrl);
  });

  test('an expired thumbnail is refused, and a new lookup gives a working one', async () => {
    const url = 'https://www.tiktok.com/@anyone/video/7000000000000000002';
    const { thumbnailUrl: oldUrl } = await getMetadata(url);

    await controlLink('expire-thumbnail', { url });
    const { thumbnailUrl: newUrl } = await getMetadata(url);

    expect((await fetchRelayed('image', oldUrl)).status).toBe(403);
    expect((await fetchRelayed('image', newUrl)).status).toBe(200);
  });
});

describe('relay', () => {
  test('streams a page with its content type', async () => {
    const response = await fetchRelayed('request', getSample('instagram').url);

    expect(response.headers.get('x-upstream-content-type')).toBe('text/html; charset=utf-8');
    expect(await response.text()).toContain('Six Strings on Instagram:');
  });

  test('reports a redirect without following it', async () => {
    const { url, redirectUrl } = getSample('short-link');

    const { headers } = await fetchRelayed('request', url);

    expect(headers.get('x-upstream-status')).toBe('301');
    expect(headers.get('x-upstream-location')).toBe(redirectUrl);
  });
});

describe.each([
  [true, 'upstream_unreachable'],
  [false, 'private_address'],
])('with isOffline %s, a loopback link', (isOffline, expectedCode) => {
  let upstream;
  let ownServers;

  beforeAll(async () => {
    upstream = await startHttpServer((request, response) => response.end());
    ownServers = await startDevServers({ databaseUrl: database.databaseUrl, isOffline });
  });
  afterAll(() => Promise.all([ownServers.stop(), upstream.close()]));

  test(`fails in the API with ${expectedCode}`, async () => {
    const { code } = await postJson(`${ownServers.apiUrl}/metadata`, { url: upstream.url });

    expect([code, upstream.getConnectionCount()]).toEqual([expectedCode, 0]);
  });

  test.each([
    ['request', 502],
    ['image', 404],
  ])('fails in /relay/%s with %i', async (route, expectedStatus) => {
    const { status } = await fetchRelayed(route, upstream.url, ownServers);

    expect([status, upstream.getConnectionCount()]).toEqual([expectedStatus, 0]);
  });
});

test.each([
  ['http://localhost:8081', 'http://localhost:8081'],
  ['https://other.test', null],
])('the CORS header for origin %s is %s', async (origin, expectedHeader) => {
  for (const url of [`${servers.apiUrl}/health`, `${servers.fakesUrl}/relay/request`]) {
    const { headers } = await fetch(url, { headers: { origin } });

    expect(headers.get('access-control-allow-origin')).toBe(expectedHeader);
  }
});
