import { describeWithEachUrlImplementation } from '../../test/support/urlImplementations.js';
import { getFallbackTitle } from './index.js';

describeWithEachUrlImplementation(() => {
  test.each([
    ['https://www.example.org/clips/42/?utm_source=mail#top', 'example.org/clips/42'],
    ['https://example.org/', 'example.org'],
    ['https://example.org/caf%C3%A9%0Atour', 'example.org/café tour'],
    ['https://example.org/caf%E9', 'example.org/caf%E9'],
    ['https://chef:secret@example.org/clip', 'example.org/clip'],
    ['https://www.google.com/url?q=https%3A%2F%2Fvimeo.com%2F123456', 'vimeo.com/123456'],
  ])('the fallback title of %s is %s', (url, expectedTitle) => {
    expect(getFallbackTitle(url)).toBe(expectedTitle);
  });
});
