import * as phoneImplementation from 'whatwg-url-minimum';

const nodeImplementation = { URL, URLSearchParams };

function installImplementation(implementation) {
  globalThis.URL = implementation.URL;
  globalThis.URLSearchParams = implementation.URLSearchParams;
}

/** Runs `defineTests` once with Node's `URL` and once with the one that Expo installs on phones. */
export function describeWithEachUrlImplementation(defineTests) {
  describe.each([
    ['Node', nodeImplementation],
    ['phone', phoneImplementation],
  ])('with the %s URL implementation', (_name, implementation) => {
    beforeAll(() => installImplementation(implementation));
    afterAll(() => installImplementation(nodeImplementation));
    defineTests();
  });
}
