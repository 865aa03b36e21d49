import { buildPage, createEndlessStream, streamBytes } from '../../test/support/htmlPages.js';
import { readPage } from './index.js';
import { MAX_PAGE_BYTES } from './readTags.js';

const RESPONSE = { url: 'https://example.org/clips/42', contentType: 'text/html' };
const OPEN_GRAPH = { 'og:title': 'Noodles', 'og:image': 'https://cdn.example/noodles.jpg' };

function readBuiltPage(page) {
  return readPage(streamBytes(buildPage(page)), RESPONSE);
}

function buildJsonLd(value) {
  return `<script type="application/ld+json">${JSON.stringify(value)}</script>`;
}

describe('title', () => {
  const head = buildJsonLd({ '@type': 'VideoObject', name: 'JSON-LD' });

  test.each([
    [
      'Open Graph',
      { title: 'Document', head, meta: { 'twitter:title': 'Card', 'og:title': 'Open Graph' } },
    ],
    ['Card', { title: 'Document', head, meta: { 'twitter:title': 'Card', 'og:title': ' ' } }],
    ['JSON-LD', { title: 'Document', head }],
    ['Document', { title: 'Document', meta: { 'og:title': 'undefined' } }],
  ])('is %j when no better source has one', async (expectedTitle, page) => {
    expect((await readBuiltPage(page)).title).toBe(expectedTitle);
  });

  test.each([
    ['Salt &amp; pepper &#x1F35C;', 'Salt & pepper 🍜'],
    ['Chef&amp;#39;s table', "Chef's table"],
    ['\r\n  Ten-minute\r\n\tnoodles\u200e ', 'Ten-minute noodles'],
    ['&lt;b&gt;Noodles', '<b>Noodles'],
  ])('%j becomes %j', async (title, expectedTitle) => {
    expect((await readBuiltPage({ title })).title).toBe(expectedTitle);
  });

  test.each([
    ['an icon', '<svg><title>Menu</title></svg>'],
    ['a comment', '<!-- <meta property="og:title" content="Old"> -->'],
    ['a script', '<script>write(\'<meta property="og:title" content="Old">\')</script>'],
    ['invalid JSON-LD', '<script type="application/ld+json">{"@type":"VideoObject",</script>'],
    [
      'a related video',
      buildJsonLd({ itemListElement: [{ '@type': 'VideoObject', name: 'Other' }] }),
    ],
    ['a truncated page', '<title>Ten-minute noo'],
  ])('is not taken from %s', async (_name, html) => {
    expect(await readPage(streamBytes(html), RESPONSE)).toBeNull();
  });

  test('is read from upper-case, unquoted markup', async () => {
    const page = await readPage(streamBytes('<META CONTENT=Noodles NAME=OG:TITLE>'), RESPONSE);
    expect(page.title).toBe('Noodles');
  });
});

describe('thumbnailUrl', () => {
  test.each([
    ['a.jpg', '', 'https://example.org/clips/a.jpg'],
    ['//cdn.example/a.jpg?w=1&h=2', '', 'https://cdn.example/a.jpg?w=1&h=2'],
    ['a.jpg', '<base href="/media/">', 'https://example.org/media/a.jpg'],
    ['/loading-a-kiln.jpg', '', 'https://example.org/loading-a-kiln.jpg'],
    ['/loading.gif', '<link rel="image_src" href="/b.jpg">', 'https://example.org/b.jpg'],
  ])('resolves %s with the head %j', async (image, head, expectedUrl) => {
    const page = await readBuiltPage({ title: 'Noodles', head, meta: { 'og:image': image } });
    expect(page.thumbnailUrl).toBe(expectedUrl);
  });

  test.each([
    '/loading.gif',
    '/img/ajax-loader.gif?v=2',
    '/spinner@2x.svg',
    'data:image/gif;base64,R0lG',
    'javascript:alert(1)',
    'null',
  ])('is null when the only image is %s', async (image) => {
    const page = await readBuiltPage({
      title: 'Noodles',
      meta: { 'og:image': image },
      body: `<img src="${image}">`,
    });
    expect(page.thumbnailUrl).toBeNull();
  });

  test("falls back to a video's poster", async () => {
    const page = await readBuiltPage({ title: 'Noodles', body: '<video poster="/a.jpg"></video>' });
    expect(page.thumbnailUrl).toBe('https://example.org/a.jpg');
  });
});

describe('authorName', () => {
  test.each([
    ['a meta tag', '<meta name="author" content="Small Kitchen">'],
    [
      'microdata',
      '<span itemprop="author"><link itemprop="url" href="/k"><link itemprop="name" content="Small Kitchen"></span>',
    ],
    [
      'JSON-LD',
      buildJsonLd({
        '@graph': [{ '@type': ['VideoObject'], author: [{ name: 'Small Kitchen' }] }],
      }),
    ],
  ])('is read from %s', async (_name, head) => {
    expect((await readBuiltPage({ head, meta: OPEN_GRAPH })).authorName).toBe('Small Kitchen');
  });

  test('is never a URL', async () => {
    const page = await readBuiltPage({
      meta: { ...OPEN_GRAPH, 'article:author': 'https://example.org/k' },
    });
    expect(page.authorName).toBeNull();
  });
});

describe('encoding', () => {
  // Each character of these strings stands for one byte.
  const CASES = [
    ['a header charset', 'text/html; charset="windows-1251"', '<title>\xd1\xf3\xef</title>', 'Суп'],
    [
      'a meta charset',
      'text/html',
      '<meta charset=shift_jis><title>\x93\xae\x89\xe6</title>',
      '動画',
    ],
    [
      'an http-equiv charset',
      'text/html',
      '<meta http-equiv="Content-Type" content="text/html; charset=gb2312"><title>\xc3\xe6</title>',
      '面',
    ],
    [
      'a late meta charset',
      'text/html',
      `<title>\xd1\xf3\xef</title>${' '.repeat(2000)}<meta charset=cp1251>`,
      'Суп',
    ],
    ['undeclared windows-1252', 'text/html', '<title>\x93Caf\xe9\x94</title>', '“Café”'],
    ['undeclared UTF-8', null, '<title>Caf\xc3\xa9</title>', 'Café'],
    [
      'UTF-8 with a stale declaration',
      'text/html',
      '<meta charset=cp1251><title>Caf\xc3\xa9</title>',
      'Café',
    ],
    ['an unknown charset', 'text/html; charset=none', '<title>Caf\xc3\xa9</title>', 'Café'],
    ['a UTF-8 BOM', 'text/html; charset=latin1', '\xef\xbb\xbf<title>Caf\xc3\xa9</title>', 'Café'],
    [
      'a UTF-16 BOM',
      'text/html',
      Buffer.from('\ufeff<title>Café</title>', 'utf16le').toString('latin1'),
      'Café',
    ],
  ];

  describe.each([1, 16384])('in chunks of %i bytes', (chunkBytes) => {
    test.each(CASES)('decodes %s', async (_name, contentType, bytes, expectedTitle) => {
      const page = await readPage(streamBytes(Buffer.from(bytes, 'latin1'), chunkBytes), {
        ...RESPONSE,
        contentType,
      });
      expect(page.title).toBe(expectedTitle);
    });
  });

  test('returns null for a charset that has no decoder', async () => {
    const response = { ...RESPONSE, contentType: 'text/html; charset=iso-2022-kr' };
    expect(
      await readPage(streamBytes(Buffer.from('<title>\xff</title>', 'latin1')), response),
    ).toBeNull();
  });
});

describe('streaming', () => {
  test('finds tags that follow the head and 700 KB of script', async () => {
    const body = `<script>${'a<b;'.repeat(175_000)}</script><meta property="og:title" content="Noodles">`;
    expect((await readBuiltPage({ body })).title).toBe('Noodles');
  });

  test('requests no chunk after a head with a title and an image', async () => {
    const html = buildPage({ meta: OPEN_GRAPH });
    const stream = createEndlessStream(html, 'text');
    await readPage(stream, RESPONSE);
    expect(stream.byteCount).toBe(html.length);
  });

  test('stops an endless page at MAX_PAGE_BYTES', async () => {
    const stream = createEndlessStream('', 'text');
    await readPage(stream, RESPONSE);
    expect(stream.byteCount).toBe(MAX_PAGE_BYTES);
  });

  test('keeps the title of an endless page', async () => {
    const page = await readPage(createEndlessStream('<title>Noodles</title>', 'text'), RESPONSE);
    expect(page.title).toBe('Noodles');
  });

  test('stops at endlessly nested elements', async () => {
    const stream = createEndlessStream('', '<div>');
    await readPage(stream, RESPONSE);
    expect(stream.byteCount).toBeLessThan(10_000);
  });
});
