import { jest } from '@jest/globals';
import fc from 'fast-check';

import { createAdversarialTexts } from '../../test/support/adversarialTexts.js';
import { describeWithEachUrlImplementation } from '../../test/support/urlImplementations.js';
import { PLATFORMS } from '../platforms/registry.js';
import { findUnsupportedScheme, readSharedLink, readTypedLink } from './index.js';

const RUN_OPTIONS = { seed: 20270108, numRuns: 5000 };
const MEGABYTE = 1_000_000;

const HOSTS = [
  ...PLATFORMS.flatMap(({ domains }) => domains),
  'example.org',
  'google.com',
  'href.li',
  't.co',
  'fixupx.com',
];
const SUBDOMAINS = ['', '', 'www.', 'm.', 'l.', 'vm.', 'clips.', 'player.', 'help.'];
const URL_TOKENS =
  `/ / / ? & = # #! . .. , ; : ! ' ( ) [ ] { } | \\ ^ * _ ~ @ % %2E %2f %25 %29 %26 amp;
  é 動 watch shorts embed video videos reel p share status posts groups clip url l.php story.php
  Pasta10min_ 1234567890 abcdef0123 ?v= ?u= ?q= ?h= ?list= ?story_fbid= &id= si=1 utm_source=a t=5
  :~: https://example.com/ https://youtu.be/`.split(/\s+/);

const linkArbitrary = fc
  .tuple(
    fc.constantFrom(...SUBDOMAINS),
    fc.constantFrom(...HOSTS),
    fc.array(fc.constantFrom(...URL_TOKENS), { maxLength: 12 }),
  )
  .map(([subdomain, host, tokens]) => `https://${subdomain}${host}/${tokens.join('')}`);
const codeUnitsArbitrary = fc.string({
  unit: fc.nat(0xffff).map((code) => String.fromCharCode(code)),
});
const textArbitrary = fc
  .array(fc.oneof(linkArbitrary, codeUnitsArbitrary, fc.string(), fc.constant('https://')), {
    maxLength: 4,
  })
  .map((parts) => parts.join(''));

/** Returns how many characters `readSharedLink` passes to the URL parser for `text`. */
function countParsedCharacters(text) {
  const OriginalUrl = URL;
  const spy = jest
    .spyOn(globalThis, 'URL')
    .mockImplementation((...values) => new OriginalUrl(...values));
  readSharedLink(text);
  const characterCount = spy.mock.calls.reduce((sum, [href]) => sum + href.length, 0);
  spy.mockRestore();
  return characterCount;
}

describeWithEachUrlImplementation(() => {
  test('any text gives a link or a known error, and never throws', () => {
    const property = fc.property(textArbitrary, (text) => {
      const { canonicalUrl, error } = readSharedLink(text);
      expect(error ?? canonicalUrl).toMatch(/^(?:no-link$|too-long$|https?:\/\/)/);
    });
    fc.assert(property, RUN_OPTIONS);
  });

  test.each([
    ['platform links', linkArbitrary],
    ['web URLs', fc.webUrl({ withQueryParameters: true, withFragments: true })],
    ['mixed text', textArbitrary],
  ])('canonicalUrl maps to itself for %s', (_name, arbitrary) => {
    const property = fc.property(arbitrary, (text) => {
      const { canonicalUrl, platform, error } = readSharedLink(text);
      fc.pre(!error);
      expect(readSharedLink(canonicalUrl)).toMatchObject({ canonicalUrl, platform });
    });
    fc.assert(property, RUN_OPTIONS);
  });

  test.each([
    ['https://youtu.be/', /^[\w-]{11}$/],
    ['https://www.instagram.com/reel/', /^[\w-]{11}$/],
    ['https://www.tiktok.com/@smallkitchen/video/', /^\d{19}$/],
    ['https://x.com/smallkitchen/status/', /^\d{19}$/],
    ['https://www.facebook.com/reel/', /^\d{17}$/],
    ['https://vimeo.com/', /^\d{6,10}$/],
    ['https://clips.twitch.tv/', /^[\w-]{20,40}$/],
  ])('canonicalUrl keeps the whole id after %s', (prefix, idPattern) => {
    const property = fc.property(fc.stringMatching(idPattern), (id) => {
      expect(readSharedLink(`See ${prefix}${id}.`).canonicalUrl).toContain(id);
    });
    fc.assert(property, { ...RUN_OPTIONS, numRuns: 500 });
  });
});

describe.each(Object.entries(createAdversarialTexts(MEGABYTE)))('1 MB of %s', (_name, text) => {
  test('passes fewer characters to the URL parser than the text has', () => {
    expect(countParsedCharacters(text)).toBeLessThan(text.length);
  });

  // In the next two tests, a quadratic pattern would need about 10^12 steps and never return.
  test('is read as a typed link', () => {
    expect(readTypedLink(text)).toEqual(readSharedLink(text));
  });

  test('is scanned to its end for a scheme', () => {
    expect(findUnsupportedScheme(`${text} ftp://example.org`)).toBe('ftp');
  });
});
